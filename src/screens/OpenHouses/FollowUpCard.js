import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Figure from './Figure';
import useFollowUpInput from './useFollowUpInput';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Divider from '../../components/ui/Divider';
import IconTile from '../../components/ui/IconTile';
import useFeedback from '../../hooks/useFeedback';
import useNow from '../../hooks/useNow';
import { useIsOnline } from '../../hooks/useSyncStatus';
import useWrite from '../../hooks/useWrite';
import { describeFollowUps, summarizeFollowUps } from '../../lib/followUpSummary';
import { formatCount } from '../../lib/text';
import common from '../../styles/common';

const TILES = {
  done: { icon: 'checkmark-done', tone: 'success' },
  freePlan: { icon: 'lock-closed-outline', tone: 'neutral' },
  noTemplate: { icon: 'mail-outline', tone: 'neutral' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
  noRecipients: { icon: 'mail-outline' },
  notRequested: { icon: 'pause-circle-outline', tone: 'warning' },
  held: { icon: 'pause-circle-outline', tone: 'warning' },
  sending: { icon: 'paper-plane-outline' },
  scheduled: { icon: 'time-outline' },
};
const FAILURE_TILE = { icon: 'alert-circle-outline', tone: 'danger' };

export default function FollowUpCard({ openHouse }) {
  const navigation = useNavigation();
  const write = useWrite();
  const isOnline = useIsOnline();
  const { confirm } = useFeedback();
  const input = useFollowUpInput(openHouse);
  const now = useNow();
  if (!input) return null;

  const recordId = openHouse.id;
  const summary = summarizeFollowUps({ ...input, now });
  const { state, isEnded, canSendNow } = summary;
  const { title, message } = describeFollowUps(summary, openHouse.timeZone, now);
  const isWaitingForNetwork = !isOnline && isEnded && openHouse.syncState === 'pending';
  const setCancelled = (isFollowUpCancelled) =>
    write({ type: 'patchOpenHouse', recordId, body: { isFollowUpCancelled } });

  async function sendFollowUps() {
    const isConfirmed = await confirm({
      title: `Send ${formatCount(summary.unsentCount + summary.failedCount, 'follow-up')} now?`,
      message: 'Nobody gets the same follow-up twice.',
      icon: 'paper-plane-outline',
      confirmLabel: 'Send now',
    });
    if (isConfirmed) await write({ type: 'sendFollowUps', recordId });
  }

  const actions = [
    canSendNow && { label: 'Send follow-up now', icon: 'paper-plane-outline', onPress: sendFollowUps },
    state === 'freePlan' && {
      label: 'See Premium',
      onPress: () => navigation.navigate('Paywall', { reason: 'followUp' }),
    },
    state === 'noTemplate' && {
      label: 'Choose a template',
      onPress: () => navigation.navigate('OpenHouseEditor', { openHouseId: recordId }),
    },
    state === 'scheduled' &&
      isEnded && { label: 'Cancel follow-ups', variant: 'plain', onPress: () => setCancelled(true) },
    state === 'cancelled' &&
      !summary.isDue && { label: 'Resume follow-ups', variant: 'plain', onPress: () => setCancelled(false) },
  ].filter(Boolean);

  return (
    <Card style={common.stack}>
      <View style={common.row} accessible aria-live="polite">
        <IconTile size={44} {...(state === 'done' && summary.failedCount > 0 ? FAILURE_TILE : TILES[state])} />
        <View style={common.grow}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="secondary">
            {isWaitingForNetwork ? 'Your last change takes effect when you’re back online.' : message}
          </AppText>
        </View>
      </View>
      {summary.sentCount > 0 && (
        <>
          <Divider />
          <View style={common.row}>
            <Figure count={summary.sentCount} label="sent" style={styles.figure} />
            <Figure count={summary.openedCount} label="opened" style={styles.figure} />
            <Figure count={summary.bouncedCount} label="bounced" style={styles.figure} />
          </View>
        </>
      )}
      {actions.length > 0 && (
        <View style={common.wrap}>
          {actions.map((action) => (
            <Button key={action.label} variant="tinted" style={styles.action} {...action} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, alignItems: 'center' },
  action: { flexGrow: 1, flexBasis: 200 },
});
