import { ANNUAL_PRODUCT_ID, MONTHLY_PRODUCT_ID } from '../src/lib/billing';
import { generateId } from '../src/lib/ids';

const PRODUCTS = {
  [MONTHLY_PRODUCT_ID]: { price: 14.99, monthCount: 1 },
  [ANNUAL_PRODUCT_ID]: { price: 119.99, monthCount: 12 },
};

function createReceipt(productId) {
  const transactionId = generateId();
  const purchasedAt = Math.floor(Date.now() / 1000);
  const expiry = new Date(purchasedAt * 1000);
  expiry.setUTCMonth(expiry.getUTCMonth() + PRODUCTS[productId].monthCount);
  const purchaseToken = `fake:${productId}:${transactionId}:${purchasedAt}`;
  return { productId, transactionId, purchaseToken, expiresAt: expiry.toISOString() };
}

/**
 * A store in memory, whose purchases server/dev/fakebilling accepts.
 * `setOutcome('succeed' | 'cancel' | 'fail')` decides how later purchases end; 'fail' also fails `restore`.
 *
 * @returns {import('../src/services/billing').BillingService}
 */
export function createFakeBilling() {
  const receipts = [];
  let outcome = 'succeed';

  function throwIfFailing() {
    if (outcome === 'fail') throw new Error('The fake store has the outcome "fail"');
  }

  async function purchase(productId) {
    throwIfFailing();
    if (outcome === 'cancel') return null;
    receipts.push(createReceipt(productId));
    return receipts.at(-1);
  }

  return {
    getPlans: async () =>
      Object.entries(PRODUCTS).map(([productId, { price }]) => ({ productId, price, currencyCode: 'USD' })),
    purchase,
    upgradeToAnnual: () => purchase(ANNUAL_PRODUCT_ID),
    async restore() {
      throwIfFailing();
      return [...receipts];
    },
    listReceipts: async () => [...receipts],
    setOutcome(newOutcome) {
      outcome = newOutcome;
    },
  };
}
