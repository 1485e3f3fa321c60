import { getOpenHouseStatus, groupByStatus } from './openHouse';
import { HOUR_MS } from './time';

const EARLY_START_THRESHOLD_MS = HOUR_MS;

export function isEarlyStart(openHouse, now) {
  return (
    getOpenHouseStatus(openHouse, now) === 'scheduled' &&
    Date.parse(openHouse.startsAt) - now > EARLY_START_THRESHOLD_MS
  );
}

/**
 * Returns 'active' or 'over' for the `lock` of a practice run, else undefined. A run is over once its open house is
 * live, so that a real visitor is never discarded.
 */
export function getPracticeState(lock, openHouse, now) {
  if (!lock.isPractice) return undefined;
  return openHouse && getOpenHouseStatus(openHouse, now) === 'scheduled' ? 'active' : 'over';
}

/** Returns the live open houses, latest start first, when `openHouseId` has ended or is not in the Map `openHouses`. */
export function listSwitchTargets(openHouses, openHouseId, now) {
  const current = openHouses.get(openHouseId);
  if (current && getOpenHouseStatus(current, now) !== 'ended') return [];
  return groupByStatus(openHouses.values(), now).live;
}

/** Returns why the QR code of `openHouse` cannot be scanned, or undefined when it can. */
export function getQrCodeProblem(openHouse, now) {
  if (!openHouse || getOpenHouseStatus(openHouse, now) === 'ended') return 'ended';
  if (openHouse.publicToken) return undefined;
  return openHouse.syncState === 'failed' ? 'refused' : 'pending';
}
