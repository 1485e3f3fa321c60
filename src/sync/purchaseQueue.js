import { getAgentPrefix, listKeys } from './storageKeys';
import { pickFields } from '../lib/objects';

const PURCHASE_FIELDS = ['productId', 'transactionId', 'purchaseToken'];
const REFUSAL_CODES = ['invalid_purchase', 'purchase_taken'];

/** Whether `error` is the server's final answer about a purchase. After any other, the purchase is sent again. */
export const isPurchaseRefused = (error) => REFUSAL_CODES.includes(error.code);

/**
 * The store purchases that the server has not answered yet. They survive a restart and a logout.
 *
 * @param {() => boolean} options.isActive Whether the agent of `engine` is still the one logged in.
 * @param {() => void} options.onChange Called after a delivery, whatever its outcome.
 */
export function createPurchaseQueue({ engine, api, storage, isActive, onChange }) {
  const prefix = `${getAgentPrefix(engine.agentId)}purchases/`;

  async function listPurchases() {
    const keys = await listKeys(storage, prefix);
    const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
    return pairs.map(([, value]) => JSON.parse(value));
  }

  async function sendPurchase(purchase) {
    const removePurchase = () => storage.multiRemove([prefix + purchase.transactionId]);
    try {
      const agent = await api.request('POST', '/billing/purchases', { body: purchase });
      if (!isActive()) return;
      await engine.applyServerRecord('agents', agent);
      await removePurchase();
    } catch (error) {
      if (isPurchaseRefused(error)) await removePurchase();
      throw error;
    }
  }

  /** Stores `storePurchases`, then sends each. Resolves to the errors of those that the server did not accept. */
  async function deliverPurchases(storePurchases) {
    if (storePurchases.length === 0) return [];
    const purchases = storePurchases.map((purchase) => pickFields(purchase, PURCHASE_FIELDS));
    await storage
      .multiSet(purchases.map((purchase) => [prefix + purchase.transactionId, JSON.stringify(purchase)]))
      .catch((error) => console.warn('Storing a purchase failed; it is sent anyway', error));

    const errors = [];
    for (const purchase of purchases) {
      if (isActive()) await sendPurchase(purchase).catch((error) => errors.push(error));
    }
    onChange();
    return errors;
  }

  /** Sends the stored purchases again, and rejects while any of them stays stored. */
  async function flushPurchases() {
    const errors = await deliverPurchases(await listPurchases());
    const temporaryError = errors.find((error) => !isPurchaseRefused(error));
    if (temporaryError) throw temporaryError;
  }

  return { listPurchases, deliverPurchases, flushPurchases };
}
