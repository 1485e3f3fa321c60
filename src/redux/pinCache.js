const PIN_CACHE_KEY = 'doorbook.kioskPin';

// The cache lets the agent exit the kiosk offline when the replica is unreadable.

export const savePinHash = (secureStorage, agentId, pinHash) =>
  secureStorage.setItem(PIN_CACHE_KEY, JSON.stringify({ agentId, pinHash }));

/** Resolves to undefined unless the cached hash belongs to `agentId`. */
export async function loadPinHash(secureStorage, agentId) {
  const cache = JSON.parse(await secureStorage.getItem(PIN_CACHE_KEY));
  return cache?.agentId === agentId ? cache.pinHash : undefined;
}

export const clearPinHash = (secureStorage) => secureStorage.removeItem(PIN_CACHE_KEY);
