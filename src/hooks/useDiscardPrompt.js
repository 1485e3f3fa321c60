import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import useFeedback from './useFeedback';

/**
 * Asks before the screen closes while `hasChanges`, and calls `onDiscard` when the user agrees.
 * Returns `allowLeave`, to call after a save and before navigating.
 */
export default function useDiscardPrompt(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLeaveAllowed.current) {
      const isConfirmed = await confirm({
        title: 'Discard your changes?',
        message: 'They haven’t been saved.',
        icon: 'create-outline',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}
