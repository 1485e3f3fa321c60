import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import { useAgent } from '../../hooks/useAgent';
import useFeedback from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import common from '../../styles/common';

/** Takes the place of the plans in a build that cannot sell them. */
export default function SupportCard() {
  const { email } = useAgent();
  const { share, system } = useServices();
  const { showToast } = useFeedback();
  const supportEmail = useSyncStatus((status) => status.serverSettings?.supportEmail);

  async function writeToSupport() {
    const subject = encodeURIComponent('Doorbook Premium');
    const body = encodeURIComponent(`I’d like Premium for my Doorbook account, ${email}.`);
    try {
      await system.openUrl(`mailto:${supportEmail}?subject=${subject}&body=${body}`);
    } catch {
      await share.copyText(supportEmail);
      showToast('No mail app opened, so the address was copied', 'info');
    }
  }

  return (
    <Card style={common.stack}>
      <AppText variant="strong">Purchases aren’t available in this version</AppText>
      <AppText color="textSecondary" selectable>
        {supportEmail
          ? `Write to ${supportEmail} to start or extend Premium.`
          : 'Ask whoever set up Doorbook for you to start or extend Premium.'}
      </AppText>
      {supportEmail ? <Button icon="mail-outline" label="Write to us" onPress={writeToSupport} /> : null}
    </Card>
  );
}
