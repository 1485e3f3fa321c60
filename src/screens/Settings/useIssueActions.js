import { useNavigation } from '@react-navigation/native';

import useExclusiveAction from '../../hooks/useExclusiveAction';
import useFeedback from '../../hooks/useFeedback';
import { useSyncEngine } from '../../hooks/useRuntime';
import { STORAGE_FAILURE_MESSAGE } from '../../lib/errorMessages';
import { formatCount } from '../../lib/text';

/** Returns `retryIssue`, `exportVisitors` and `discardIssue` for an issue of classifyMutations. */
export default function useIssueActions(issue) {
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const { confirm, showDialog, showToast } = useFeedback();
  const [, runAction] = useExclusiveAction();

  const exportVisitors = () => navigation.navigate('Export', { openHouseIds: [issue.openHouseId] });

  async function confirmVisitorLoss() {
    const visitorCount = formatCount(issue.visitorIds.length, 'visitor');
    const choice = await showDialog({
      title: 'This device has the only copy',
      message: `If you discard ${issue.subject}, their contact details and answers are gone for good.`,
      icon: 'warning-outline',
      tone: 'warning',
      actions: [
        { label: 'Export first', value: 'export' },
        { label: 'Discard anyway', value: 'discard', variant: 'danger' },
        { label: 'Cancel' },
      ],
    });
    if (choice === 'export') exportVisitors();
    if (choice !== 'discard') return false;
    return confirm({
      title: `Discard ${visitorCount} for good?`,
      message: 'This can’t be undone.',
      icon: 'trash-outline',
      confirmLabel: `Discard ${visitorCount}`,
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
  }

  function confirmChangeLoss() {
    const hasDependents = ['putListing', 'putOpenHouse'].includes(issue.mutations[0].type);
    const visitorNote = hasDependents ? ' Visitors who signed in are kept, so you can move or export them.' : '';
    return confirm({
      title: 'Discard this change?',
      message: `It’s removed from this device, and your account stays as it is.${visitorNote}`,
      icon: 'trash-outline',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
  }

  /** Skips a mutation that was uploaded, retried or corrected since the issue was shown. */
  async function applyToMutations(operation) {
    try {
      for (const mutation of issue.mutations) {
        if (engine.getStatus().mutations.includes(mutation)) await operation(mutation.id);
      }
    } catch (error) {
      console.warn('Updating the outbox failed', error);
      showToast(STORAGE_FAILURE_MESSAGE, 'danger');
    }
  }

  return {
    exportVisitors,
    retryIssue: () =>
      runAction('retry', () => {
        showToast('Trying again', 'info');
        return applyToMutations(engine.retryMutation);
      }),
    discardIssue: () =>
      runAction('discard', async () => {
        if (await (issue.visitorIds ? confirmVisitorLoss() : confirmChangeLoss())) {
          await applyToMutations(engine.discardMutation);
        }
      }),
  };
}
