import { getOpenHouseStatus } from './openHouse';
import { HOUR_MS } from './time';

const EARLY_START_THRESHOLD_MS = HOUR_MS;

export function isEarlyStart(openHouse, now) {
  return (
    getOpenHouseStatus(openHouse, now) === 'scheduled' &&
    Date.parse(openHouse.startsAt) - now > EARLY_START_THRESHOLD_MS
  );
}

/** A practice run stops when its open house goes live, so that a real visitor is never discarded. */
export function isPracticeRun(lock, openHouse, now) {
  return Boolean(lock.isPractice && openHouse) && getOpenHouseStatus(openHouse, now) === 'scheduled';
}

/** Returns the live open houses, latest start first, when `openHouseId` has ended or is not in the Map `openHouses`. */
export function listSwitchTargets(openHouses, openHouseId, now) {
  const current = openHouses.get(openHouseId);
  if (current && getOpenHouseStatus(current, now) !== 'ended') return [];
  return [...openHouses.values()]
    .filter((openHouse) => getOpenHouseStatus(openHouse, now) === 'live')
    .sort((first, second) => Date.parse(second.startsAt) - Date.parse(first.startsAt));
}

/** Returns why the QR code of `openHouse` cannot be scanned, or undefined when it can. */
export function getQrCodeProblem(openHouse, now) {
  if (!openHouse || getOpenHouseStatus(openHouse, now) === 'ended') return 'ended';
  if (openHouse.publicToken) return undefined;
  return openHouse.syncState === 'failed' ? 'refused' : 'pending';
}
