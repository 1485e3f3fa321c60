import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useRuntime, useServices, useSyncEngine } from './useRuntime';
import { useIsOnline, useSyncStatus } from './useSyncStatus';
import { listRenewals } from '../lib/billing';
import { createPurchaseQueue } from '../sync/purchaseQueue';
import { createRetryLoop } from '../sync/retryLoop';

/** Returns the query key of one of an agent's billing resources, or of all of them without `resource`. */
export const getBillingKey = (agentId, ...resource) => ['billing', agentId, ...resource];

export function usePurchaseQueue() {
  const { api, services, queryClient, store } = useRuntime();
  const engine = useSyncEngine();

  return useMemo(
    () =>
      createPurchaseQueue({
        engine,
        api,
        storage: services.storage,
        isActive: () => store.getState().session.agentId === engine.agentId,
        onChange: () => queryClient.invalidateQueries({ queryKey: getBillingKey(engine.agentId) }),
      }),
    [api, engine, queryClient, services, store],
  );
}

/** Whether the store has charged for a purchase that the server has not answered yet. */
export function useHasPendingPurchase() {
  const { listPurchases } = usePurchaseQueue();
  const { data } = useQuery({ queryKey: getBillingKey(useSyncEngine().agentId, 'pending'), queryFn: listPurchases });
  return data?.length > 0;
}

/** Sends pending purchases and the store's renewals at launch and when back online, with backoff until they arrive. */
export function usePurchaseResend() {
  const { billing } = useServices();
  const engine = useSyncEngine();
  const queue = usePurchaseQueue();
  const isOnline = useIsOnline();
  const hasSynced = useSyncStatus((status) => status.hasSynced);
  const hasPendingPurchase = useHasPendingPurchase();

  useEffect(() => {
    if (!isOnline || !hasPendingPurchase) return undefined;
    const loop = createRetryLoop(queue.flushPurchases);
    loop.requestRun();
    return loop.stopLoop;
  }, [hasPendingPurchase, isOnline, queue]);

  useEffect(() => {
    if (!isOnline || !hasSynced) return undefined;
    async function sendRenewals() {
      try {
        const storeReceipts = await billing.listReceipts();
        await queue.deliverPurchases(listRenewals(engine.getView('agents').get(engine.agentId), storeReceipts));
      } catch (error) {
        console.warn('Reading renewals from the store failed', error);
      }
    }
    sendRenewals();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && sendRenewals());
    return () => subscription.remove();
  }, [billing, engine, hasSynced, isOnline, queue]);
}
