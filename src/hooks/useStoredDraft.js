import { useEffect, useMemo, useState } from 'react';

import { useServices, useSyncEngine } from './useRuntime';
import { getDraftKey } from '../sync/listingDrafts';

const reportFailure = (error) => console.warn('Accessing a listing draft failed', error);

/**
 * Keeps the listing editor's draft across restarts. Returns undefined while it loads, and then
 * `{ restoredDraft, storeDraft(draft), deleteDraft() }`. `listingId` is undefined for a new listing.
 */
export default function useStoredDraft(listingId) {
  const { storage } = useServices();
  const key = getDraftKey(useSyncEngine().agentId, listingId);
  const [loaded, setLoaded] = useState();

  useEffect(() => {
    storage
      .getItem(key)
      .then(JSON.parse)
      .catch(reportFailure)
      .then((draft) => setLoaded({ key, draft }));
  }, [key, storage]);

  return useMemo(() => {
    if (loaded?.key !== key) return undefined;
    return {
      restoredDraft: loaded.draft,
      storeDraft: (draft) => storage.setItem(key, JSON.stringify(draft)).catch(reportFailure),
      deleteDraft: () => storage.removeItem(key).catch(reportFailure),
    };
  }, [key, loaded, storage]);
}
