import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { generateId } from './ids';
import { MINUTE_MS } from './time';

export const PIN_LENGTH = 4;

const FIRST_DELAYED_FAILURE_COUNT = 5;
const FIRST_DELAY_MS = 30_000;
const MAX_DELAY_MS = 15 * MINUTE_MS;

/** Resolves to "sha256:<salt>:<digest>". */
export async function hashPin(pin, salt = generateId()) {
  return `sha256:${salt}:${await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`)}`;
}

/** No PIN matches a missing `pinHash`. */
export async function verifyPin(pin, pinHash) {
  return Boolean(pinHash) && (await hashPin(pin, pinHash.split(':')[1])) === pinHash;
}

/**
 * Returns the milliseconds until the next attempt. The delay doubles with each failure from the fifth.
 * @param {{ count: number, lastFailedAt: number } | undefined} failures
 */
export function getRemainingPinDelay(failures, now) {
  if (!failures || failures.count < FIRST_DELAYED_FAILURE_COUNT) return 0;
  const delay = Math.min(FIRST_DELAY_MS * 2 ** (failures.count - FIRST_DELAYED_FAILURE_COUNT), MAX_DELAY_MS);
  // The absolute value keeps a clock that was set back from locking the agent out for as long.
  return Math.max(0, delay - Math.abs(now - failures.lastFailedAt));
}

/** "0:30" */
export function formatCountdown(milliseconds) {
  const seconds = Math.ceil(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
