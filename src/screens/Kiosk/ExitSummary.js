import { useSelector } from 'react-redux';

import SwitchTargetRow from './SwitchTargetRow';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import IconTile from '../../components/ui/IconTile';
import RowGroup from '../../components/ui/RowGroup';
import SectionLabel from '../../components/ui/SectionLabel';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatCount } from '../../lib/text';
import common from '../../styles/common';

function describeUpload({ unsentCount, hasFailure, isSessionExpired }) {
  if (unsentCount === 0)
    return {
      icon: 'cloud-done-outline',
      tone: 'success',
      title: 'Every visitor is uploaded',
      message: 'They’re in your leads.',
    };
  let nextStep = 'Uploading resumes by itself when Doorbook is open and online.';
  if (hasFailure) nextStep = 'See “Needs attention” in Settings to finish uploading.';
  if (isSessionExpired) nextStep = 'Sign in to your account again to upload.';
  return {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: `${formatCount(unsentCount, 'visitor is', 'visitors are')} only on this device`,
    message: `${nextStep} Until then, don’t delete the app.`,
  };
}

/** What the agent should know before leaving: visitors that are not uploaded, and open houses to switch to. */
export default function ExitSummary({ unsentCount, switchTargets, onSwitch, onExit }) {
  const isSessionExpired = useSelector((state) => state.session.isExpired);
  const hasFailure = useSyncStatus(({ mutations }) =>
    mutations.some(({ type, state }) => state === 'failed' && (type === 'putVisitor' || type === 'putOpenHouse')),
  );
  const { icon, tone, title, message } = describeUpload({ unsentCount, hasFailure, isSessionExpired });

  return (
    <>
      <Card style={common.stack}>
        <IconTile icon={icon} tone={tone} size={48} />
        <AppText variant="header" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </Card>
      {switchTargets.length > 0 && (
        <>
          <SectionLabel label="Another open house is live" />
          <RowGroup>
            {switchTargets.map((openHouse) => (
              <SwitchTargetRow key={openHouse.id} openHouse={openHouse} onPress={() => onSwitch(openHouse)} />
            ))}
          </RowGroup>
        </>
      )}
      <Button label="Leave kiosk" icon="lock-open-outline" onPress={onExit} />
    </>
  );
}
