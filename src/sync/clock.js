import { CLOCK_OFFSET_KEY } from './storageKeys';

// The Date header has one-second precision and arrives late, so a smaller difference is noise.
const MIN_OFFSET_CHANGE_MS = 30_000;

/** The device's clock, corrected by its last known offset from the server's. */
export function createClock({ storage, getDeviceTime = Date.now }) {
  let offsetMs = 0;

  return {
    getTime: () => getDeviceTime() + offsetMs,
    getTimestamp: () => new Date(getDeviceTime() + offsetMs).toISOString(),
    async loadOffset() {
      offsetMs = Number(await storage.getItem(CLOCK_OFFSET_KEY)) || 0;
    },
    recordServerTime(serverTime) {
      const measuredOffsetMs = serverTime - getDeviceTime();
      if (!(Math.abs(measuredOffsetMs - offsetMs) >= MIN_OFFSET_CHANGE_MS)) return;
      offsetMs = Math.abs(measuredOffsetMs) < MIN_OFFSET_CHANGE_MS ? 0 : measuredOffsetMs;
      storage
        .setItem(CLOCK_OFFSET_KEY, String(offsetMs))
        .catch((error) => console.warn('Storing the clock offset failed', error));
    },
  };
}
