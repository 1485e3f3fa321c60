import { formatPrice } from './listing';
import { normalizeNumberText, parseAmount } from './numbers';

const MAX_PRICE_CENTS = 1e12;
const CURRENCY = /^(usd|us\$|\$) ?| ?(usd|dollars|\$)$/g;

/** Reads a price as people type it. Returns `{ value }` in cents, or `{ error }` for the user. */
export function parsePrice(text) {
  const { value, isAmbiguous } = parseAmount(normalizeNumberText(text).replace(CURRENCY, ''));
  if (isAmbiguous) return { error: 'This could mean two prices. Write it in full, like 729,000.' };
  if (value === undefined) return { error: 'Enter a price in dollars, like 729,000 or 729k.' };

  const cents = Math.round(value * 100);
  if (cents === 0) return { error: 'Enter a price above $0, or leave it empty.' };
  return cents > MAX_PRICE_CENTS ? { error: `Enter at most ${formatPrice(MAX_PRICE_CENTS)}.` } : { value: cents };
}
