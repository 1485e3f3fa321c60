import { useEffect } from 'react';

import { useRuntime, useSyncEngine } from './useRuntime';
import { getCollectionKey } from '../sync/collections';
import { updatePhotoCache } from '../sync/photoCache';
import { createRetryLoop } from '../sync/retryLoop';

/** Keeps the photo cache current. It subscribes directly, because a screen in the background does not render. */
export default function usePhotoCache() {
  const { services, clock, queryClient } = useRuntime();
  const engine = useSyncEngine();

  useEffect(() => {
    const loop = createRetryLoop(() => updatePhotoCache({ engine, services, clock }));
    const getView = (collection) => queryClient.getQueryData(getCollectionKey(engine.agentId, collection));
    let lastInputs = [];

    function runIfInputsChanged() {
      const { isOnline, hasSynced } = engine.getStatus();
      const inputs = [getView('photos'), getView('openHouses'), isOnline, hasSynced];
      if (inputs.some((input, index) => input !== lastInputs[index])) loop.requestRun();
      lastInputs = inputs;
    }

    runIfInputsChanged();
    const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => type === 'updated' && runIfInputsChanged());
    return () => {
      unsubscribe();
      loop.stopLoop();
    };
  }, [clock, engine, queryClient, services]);
}
