/**
 * The store's side of subscriptions; docs/billing.md says how to implement it. A method rejects when the store
 * fails, with `error.code` 'purchases_unavailable' when this build or device cannot buy at all.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<Plan[]>} getPlans Resolves to the monthly and the annual plan.
 * @property {(productId: string) => Promise<Purchase | null>} purchase Resolves to null when the user cancels.
 * @property {() => Promise<Purchase | null>} upgradeToAnnual Replaces the monthly subscription; null when cancelled.
 * @property {() => Promise<Purchase[]>} restore Resolves to the store account's purchases. It may prompt the user.
 * @property {() => Promise<StoreReceipt[]>} listReceipts Resolves to the purchases and renewals. It never prompts.
 *
 * @typedef {{ productId: string, price: number, currencyCode: string }} Plan `price` is in whole units, as in 14.99.
 * @typedef {import('../api/schema').components['schemas']['Purchase']} Purchase
 * @typedef {Purchase & { expiresAt: string }} StoreReceipt
 */

async function rejectAsUnavailable() {
  throw Object.assign(new Error('This build has no store adapter'), { code: 'purchases_unavailable' });
}

/** @type {BillingService} */
export default {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  upgradeToAnnual: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  listReceipts: async () => [],
};
