import { groupBy } from './objects';
import { formatDate, formatTimeRange, formatWeekday, getRelativeDayName, HOUR_MS } from './time';

const END_GRACE_PERIOD_MS = 2 * HOUR_MS;

/** Returns when the open house ends by itself, which is also the deadline for reopening it. */
export function getAutomaticEndTime(openHouse) {
  return Date.parse(openHouse.endsAt) + END_GRACE_PERIOD_MS;
}

/** Returns the earlier of the manual end and the automatic end. It may be in the future. */
export function getEndTime(openHouse) {
  const automaticEndTime = getAutomaticEndTime(openHouse);
  return openHouse.manuallyEndedAt
    ? Math.min(Date.parse(openHouse.manuallyEndedAt), automaticEndTime)
    : automaticEndTime;
}

/** Derives 'scheduled', 'live' or 'ended' from the timestamps. The record's own `status` may be stale. */
export function getOpenHouseStatus(openHouse, now) {
  if (openHouse.manuallyEndedAt || now >= getAutomaticEndTime(openHouse)) return 'ended';
  return openHouse.startedAt || now >= Date.parse(openHouse.startsAt) ? 'live' : 'scheduled';
}

export function canReopen(openHouse, now) {
  return Boolean(openHouse.manuallyEndedAt) && now < getAutomaticEndTime(openHouse);
}

export function compareLatestStartFirst(first, second) {
  return Date.parse(second.startsAt) - Date.parse(first.startsAt);
}

/** Splits `openHouses` by status. Scheduled ones are soonest first, and the others latest first. */
export function groupByStatus(openHouses, now) {
  const latestFirst = [...openHouses].sort(compareLatestStartFirst);
  const groups = groupBy(latestFirst, (openHouse) => getOpenHouseStatus(openHouse, now));
  return {
    live: groups.get('live') ?? [],
    scheduled: groups.get('scheduled')?.reverse() ?? [],
    ended: groups.get('ended') ?? [],
  };
}

/** "Today, 1:00 – 4:00 PM" or "Sat, Jan 16, 11:00 AM – 1:00 PM" */
export function formatSchedule({ startsAt, endsAt, timeZone }, now) {
  const day =
    getRelativeDayName(startsAt, timeZone, now) ??
    `${formatWeekday(startsAt, timeZone).slice(0, 3)}, ${formatDate(startsAt, timeZone, now)}`;
  return `${day}, ${formatTimeRange(startsAt, endsAt, timeZone)}`;
}

/** Returns the address of the visitor form, or undefined until the open house has reached the server. */
export function getSignInUrl(openHouse, publicUrl) {
  return openHouse.publicToken && `${publicUrl}/v/${openHouse.publicToken}`;
}
