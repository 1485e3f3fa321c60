import { useCallback } from 'react';

import useFeedback from './useFeedback';
import { useSyncEngine } from './useRuntime';
import { STORAGE_FAILURE_MESSAGE } from '../lib/errorMessages';

/**
 * Returns `write(...writes)`, where each write is `{ type, recordId, body? }` (see sync/mutationTypes.js).
 * It resolves to true once all are durable and visible, or tells the user and resolves to false.
 */
export default function useWrite() {
  const engine = useSyncEngine();
  const { showToast } = useFeedback();

  return useCallback(
    async (...writes) => {
      try {
        await engine.enqueueMutations(writes);
        return true;
      } catch (error) {
        console.warn('Storing a mutation failed', error);
        showToast(STORAGE_FAILURE_MESSAGE, 'danger');
        return false;
      }
    },
    [engine, showToast],
  );
}
