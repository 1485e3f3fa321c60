import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import useExclusiveAction from './useExclusiveAction';
import { getBillingKey, useHasPendingPurchase, usePurchaseQueue } from './usePurchaseQueue';
import { useApi, useClock, useServices, useSyncEngine } from './useRuntime';
import { useIsOnline } from './useSyncStatus';
import { describePlans } from '../lib/billing';
import { describeError } from '../lib/errorMessages';
import { isPremium } from '../lib/plan';
import { isPurchaseRefused } from '../sync/purchaseQueue';

const NOTICES = {
  cancelled: { tone: 'info', message: 'Purchase cancelled. You weren’t charged.' },
  purchaseFailed: { tone: 'danger', message: 'The store couldn’t complete the purchase. Please try again.' },
  restoreFailed: { tone: 'danger', message: 'The store couldn’t look up your purchases. Please try again.' },
  notStored: { tone: 'danger', message: 'Doorbook couldn’t confirm your purchase. Tap Restore purchases to finish.' },
  nothingToRestore: { tone: 'info', message: 'This store account has no active Doorbook subscription.' },
  restored: { tone: 'success', message: 'Your subscription is restored.' },
  upgraded: { tone: 'success', message: 'You’re on the annual plan now.' },
};

/** The query of the store's plans, as describePlans returns them. */
export function usePlans() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: async () => describePlans(await billing.getPlans()) });
}

/** The query of the receipts that the server has verified, newest first. */
export function useReceipts() {
  const api = useApi();
  return useQuery({
    queryKey: getBillingKey(useSyncEngine().agentId, 'receipts'),
    queryFn: async () => (await api.request('GET', '/billing/receipts')).receipts,
    enabled: useIsOnline(),
  });
}

/** The store's actions. `runningName` is 'purchase' or 'restore' while busy, and `notice` is the last outcome. */
export function usePurchases() {
  const { billing } = useServices();
  const engine = useSyncEngine();
  const clock = useClock();
  const queue = usePurchaseQueue();
  const isOnline = useIsOnline();
  const isPending = useHasPendingPurchase();
  const [runningName, runAction] = useExclusiveAction();
  const [notice, setNotice] = useState();

  /** Resolves to the notice of a failed delivery. A stored purchase has none, because `isPending` reports it. */
  async function describeDeliveryError(error) {
    if (isPurchaseRefused(error)) return { tone: 'danger', message: describeError(error) };
    return (await queue.listPurchases()).length > 0 ? undefined : NOTICES.notStored;
  }

  function runStoreAction(name, failureNotice, action) {
    return runAction(name, async () => {
      setNotice(undefined);
      try {
        setNotice(await action());
      } catch (error) {
        console.warn(`The store action "${name}" failed`, error);
        setNotice(failureNotice);
      }
    });
  }

  function buyProduct(openStore, successNotice) {
    return runStoreAction('purchase', NOTICES.purchaseFailed, async () => {
      const purchase = await openStore();
      if (!purchase) return NOTICES.cancelled;
      const [error] = await queue.deliverPurchases([purchase]);
      return error ? describeDeliveryError(error) : successNotice;
    });
  }

  function restorePurchases() {
    return runStoreAction('restore', NOTICES.restoreFailed, async () => {
      const purchases = await billing.restore();
      const errors = await queue.deliverPurchases(purchases);
      const agent = engine.getView('agents').get(engine.agentId);
      if (errors.length < purchases.length && isPremium(agent, clock.getTime())) return NOTICES.restored;
      return errors.length > 0 ? describeDeliveryError(errors[0]) : NOTICES.nothingToRestore;
    });
  }

  return {
    runningName,
    notice,
    isPending,
    isOnline,
    canPurchase: isOnline && !isPending && runningName !== 'restore',
    canRestore: isOnline && runningName !== 'purchase',
    purchasePlan: (productId) => buyProduct(() => billing.purchase(productId)),
    upgradeToAnnual: () => buyProduct(() => billing.upgradeToAnnual(), NOTICES.upgraded),
    restorePurchases,
  };
}
