import { useNavigation } from '@react-navigation/native';

import useFollowUpInput from './useFollowUpInput';
import useConfirmDeletion from '../../hooks/useConfirmDeletion';
import useFeedback from '../../hooks/useFeedback';
import { useClock } from '../../hooks/useRuntime';
import { useIsOnline } from '../../hooks/useSyncStatus';
import useWrite from '../../hooks/useWrite';
import { describeEmailsAtEnd, summarizeFollowUps } from '../../lib/followUpSummary';
import { getAutomaticEndTime } from '../../lib/openHouse';
import { formatDateTime } from '../../lib/time';

/** `endOpenHouse` is undefined until the records that its question counts have loaded. */
export default function useOpenHouseActions(openHouse) {
  const navigation = useNavigation();
  const write = useWrite();
  const clock = useClock();
  const isOnline = useIsOnline();
  const { confirm, showToast } = useFeedback();
  const confirmDeletion = useConfirmDeletion();
  const followUpInput = useFollowUpInput(openHouse);
  const { id: recordId, timeZone } = openHouse;

  const writeOccurrence = (type) => write({ type, recordId, body: { occurredAt: clock.getTimestamp() } });

  async function endOpenHouse() {
    const now = clock.getTime();
    const endedOpenHouse = { ...openHouse, manuallyEndedAt: new Date(now).toISOString() };
    const summary = summarizeFollowUps({ ...followUpInput, openHouse: endedOpenHouse, now });
    const isConfirmed = await confirm({
      title: 'End this open house?',
      message: [
        describeEmailsAtEnd(summary, timeZone, now),
        isOnline ? 'The QR code stops taking sign-ins.' : 'You’re offline, so this takes effect once you reconnect.',
        `You can reopen it until ${formatDateTime(getAutomaticEndTime(openHouse), timeZone, now)}.`,
      ].join(' '),
      icon: 'flag-outline',
      confirmLabel: 'End open house',
      cancelLabel: 'Keep it open',
    });
    if (isConfirmed) await writeOccurrence('endOpenHouse');
  }

  async function reopenOpenHouse() {
    if (await writeOccurrence('reopenOpenHouse')) showToast('Open house reopened');
  }

  async function deleteOpenHouse() {
    const visitorCount = await confirmDeletion({ noun: 'open house', openHouseIds: [recordId] });
    if (visitorCount === undefined) return;
    // Leave first, or this screen shows its "deleted" state during the transition.
    navigation.goBack();
    if (await write({ type: 'deleteOpenHouse', recordId, body: { visitorCount } })) showToast('Open house deleted');
  }

  return { endOpenHouse: followUpInput && endOpenHouse, reopenOpenHouse, deleteOpenHouse };
}
