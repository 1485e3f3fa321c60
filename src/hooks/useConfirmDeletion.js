import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import useFeedback from './useFeedback';
import { useSyncEngine } from './useRuntime';
import { formatCount } from '../lib/text';

/**
 * Returns `confirmDeletion({ noun, openHouseIds })`, which says how many leads go with the record and offers an
 * export first. It resolves to the `visitorCount` to send, which can be 0, or to undefined when nothing is to be deleted.
 */
export default function useConfirmDeletion() {
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const { showDialog } = useFeedback();

  return useCallback(
    async ({ noun, openHouseIds }) => {
      const visitors = await engine.loadView('visitors');
      const deletedIds = new Set(openHouseIds);
      const visitorCount = [...visitors.values()].filter((visitor) => deletedIds.has(visitor.openHouseId)).length;
      const leads = formatCount(visitorCount, 'lead');

      const choice = await showDialog({
        title: `Delete this ${noun}?`,
        icon: 'trash-outline',
        tone: 'danger',
        message:
          visitorCount > 0
            ? `Its ${leads} will be deleted too, with answers, notes and email history. This can’t be undone.`
            : 'It has no leads. Its links and QR codes will stop working. This can’t be undone.',
        actions:
          visitorCount > 0
            ? [
                { label: 'Export leads first', value: 'export', variant: 'solid' },
                { label: `Delete with ${leads}`, value: 'delete', variant: 'danger' },
                { label: 'Cancel' },
              ]
            : [{ label: 'Delete', value: 'delete' }, { label: 'Cancel' }],
      });
      if (choice === 'export') navigation.navigate('Export', { openHouseIds });
      return choice === 'delete' ? visitorCount : undefined;
    },
    [engine, navigation, showDialog],
  );
}
