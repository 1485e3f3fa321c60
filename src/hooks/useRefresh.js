import { useCallback, useState } from 'react';

import useFeedback from './useFeedback';
import { useSyncEngine } from './useRuntime';

/** Returns the `refreshing` and `onRefresh` props of a list with pull to refresh. */
export default function useRefresh() {
  const engine = useSyncEngine();
  const { showToast } = useFeedback();
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = useCallback(async () => {
    setRefreshing(true);
    const isSynced = await engine.syncNow();
    setRefreshing(false);
    if (!isSynced) showToast('You’re offline. Changes are saved on this device.', 'warning');
  }, [engine, showToast]);

  return { refreshing, onRefresh };
}
