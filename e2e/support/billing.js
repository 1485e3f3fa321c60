const { randomUUID } = require('node:crypto');

/** Gives the agent of `client` a subscription, as a purchase on another device would. */
function subscribeAgent(client, productId) {
  const transactionId = randomUUID();
  const purchaseToken = `fake:${productId}:${transactionId}:${Math.floor(Date.now() / 1000)}`;
  return client.request('POST', '/billing/purchases', { productId, transactionId, purchaseToken });
}

module.exports = { subscribeAgent };
