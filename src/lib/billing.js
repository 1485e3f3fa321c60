import { isPremium } from './plan';
import { formatDate } from './time';

export const MONTHLY_PRODUCT_ID = 'premium_monthly';
export const ANNUAL_PRODUCT_ID = 'premium_annual';

const PRODUCT_NAMES = { [MONTHLY_PRODUCT_ID]: 'Monthly', [ANNUAL_PRODUCT_ID]: 'Annual' };

export const getProductName = (productId) => PRODUCT_NAMES[productId] ?? 'Premium';

/** "Free", "Monthly", "Annual", or "Premium" for a granted plan. */
export function getPlanName(agent, now) {
  return isPremium(agent, now) ? getProductName(agent.subscriptionProductId) : 'Free';
}

/** Says when the plan renews, ends or ended. Returns undefined for an agent who never had Premium. */
export function describeExpiry(agent, timeZone, now) {
  if (!agent.premiumExpiresAt) return undefined;
  const date = formatDate(agent.premiumExpiresAt, timeZone);
  if (!isPremium(agent, now)) return `Premium ended on ${date}`;
  return agent.subscriptionProductId ? `Renews on ${date}, unless you cancel` : `Yours until ${date}`;
}

function formatMoney(amount, currency) {
  return new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(amount);
}

/** Turns the store's plans into `{ annual, monthly }`, each `{ productId, name, price, description, savings? }`. */
export function describePlans(plans) {
  const [annual, monthly] = [ANNUAL_PRODUCT_ID, MONTHLY_PRODUCT_ID].map((productId) =>
    plans.find((plan) => plan.productId === productId),
  );
  const describePlan = ({ productId, price, currencyCode }, description) => ({
    productId,
    name: getProductName(productId),
    price: formatMoney(price, currencyCode),
    description,
  });
  const savedPercent = Math.floor(100 * (1 - annual.price / (12 * monthly.price)));

  return {
    annual: {
      ...describePlan(annual, `${formatMoney(annual.price / 12, annual.currencyCode)} a month, billed yearly`),
      savings: savedPercent > 0 ? `Save ${savedPercent}%` : undefined,
    },
    monthly: describePlan(monthly, 'Cancel any time'),
  };
}

/** Returns the store receipts that extend the agent's subscription. An agent who never subscribed has none. */
export function listRenewals(agent, storeReceipts) {
  if (!agent?.subscriptionProductId) return [];
  return storeReceipts.filter(({ expiresAt }) => Date.parse(expiresAt) > Date.parse(agent.premiumExpiresAt));
}
