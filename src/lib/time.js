export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');
const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const zones = new Map();

// In this file, a `time` is epoch milliseconds or an RFC 3339 string.
const toMilliseconds = (time) => (typeof time === 'string' ? Date.parse(time) : time);

function getZone(timeZone) {
  if (!zones.has(timeZone)) {
    const numeric = 'numeric';
    const options = {
      timeZone,
      hour12: false,
      year: numeric,
      month: numeric,
      day: numeric,
      hour: numeric,
      minute: numeric,
    };
    zones.set(timeZone, { formatter: new Intl.DateTimeFormat('en-US', options), offsets: new Map() });
  }
  return zones.get(timeZone);
}

function measureOffset(zone, minuteStart) {
  if (!zone.offsets.has(minuteStart)) {
    const [month, day, year, hour, minute] = zone.formatter.format(minuteStart).match(/\d+/g).map(Number);
    zone.offsets.set(minuteStart, Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStart);
  }
  return zone.offsets.get(minuteStart);
}

/** Returns the zone's offset from UTC in milliseconds. Intl is slow, so a day without a transition shares one result. */
export function getUtcOffset(time, timeZone) {
  const milliseconds = toMilliseconds(time);
  const zone = getZone(timeZone);
  const dayStart = Math.floor(milliseconds / DAY_MS) * DAY_MS;
  const offset = measureOffset(zone, dayStart);
  const hasTransition = offset !== measureOffset(zone, dayStart + DAY_MS);
  return hasTransition ? measureOffset(zone, Math.floor(milliseconds / MINUTE_MS) * MINUTE_MS) : offset;
}

/** Returns a Date whose UTC fields show the wall clock of `timeZone`. */
export function toWallClock(time, timeZone) {
  const milliseconds = toMilliseconds(time);
  return new Date(milliseconds + getUtcOffset(milliseconds, timeZone));
}

/**
 * The inverse of toWallClock, in epoch milliseconds. A wall clock that occurs twice gives the earlier time, and one
 * that a transition skips moves forward by the length of the gap.
 */
export function fromWallClock(wallClock, timeZone) {
  const milliseconds = Number(wallClock);
  const candidates = [-DAY_MS, DAY_MS].map((shift) => milliseconds - getUtcOffset(milliseconds + shift, timeZone));
  return candidates.find((time) => toWallClock(time, timeZone).getTime() === milliseconds) ?? candidates[0];
}

/** Returns the number of the calendar day in `timeZone`, counted from 1970. */
export function getDayNumber(time, timeZone) {
  return Math.floor(toWallClock(time, timeZone).getTime() / DAY_MS);
}

export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "2:41 PM" */
export function formatTime(time, timeZone) {
  const wallClock = toWallClock(time, timeZone);
  const hour = wallClock.getUTCHours();
  return `${hour % 12 || 12}:${String(wallClock.getUTCMinutes()).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "1:00 – 4:00 PM" or "11:00 AM – 1:00 PM" */
export function formatTimeRange(start, end, timeZone) {
  const [startText, endText] = [formatTime(start, timeZone), formatTime(end, timeZone)];
  const isSameHalfDay =
    startText.slice(-2) === endText.slice(-2) && getDayNumber(start, timeZone) === getDayNumber(end, timeZone);
  return `${isSameHalfDay ? startText.slice(0, -3) : startText} – ${endText}`;
}

function formatYearSuffix(wallClock, timeZone, now) {
  const year = wallClock.getUTCFullYear();
  return now !== undefined && year === toWallClock(now, timeZone).getUTCFullYear() ? '' : `, ${year}`;
}

/** "Jan 3" in the year of `now`; otherwise, or without `now`, "Jan 3, 2026". */
export function formatDate(time, timeZone, now) {
  const wallClock = toWallClock(time, timeZone);
  return `${MONTH_NAMES[wallClock.getUTCMonth()].slice(0, 3)} ${wallClock.getUTCDate()}${formatYearSuffix(wallClock, timeZone, now)}`;
}

/** "Jan 3, 3:12 PM" */
export function formatDateTime(time, timeZone, now) {
  return `${formatDate(time, timeZone, now)}, ${formatTime(time, timeZone)}`;
}

/** "Sunday" */
export function formatWeekday(time, timeZone) {
  return WEEKDAY_NAMES[toWallClock(time, timeZone).getUTCDay()];
}

/** "Yesterday", "Today", "Tomorrow" or undefined. */
export function getRelativeDayName(time, timeZone, now) {
  return RELATIVE_DAY_NAMES[getDayNumber(time, timeZone) - getDayNumber(now, timeZone)];
}

/** "Today" or "Sunday, January 3" */
export function formatDayHeading(time, timeZone, now) {
  const wallClock = toWallClock(time, timeZone);
  const date = `${MONTH_NAMES[wallClock.getUTCMonth()]} ${wallClock.getUTCDate()}${formatYearSuffix(wallClock, timeZone, now)}`;
  return getRelativeDayName(time, timeZone, now) ?? `${formatWeekday(time, timeZone)}, ${date}`;
}

/** "at 6:00 PM", "tomorrow at 6:00 PM" or "on Jan 16 at 6:00 PM", to continue a sentence. */
export function formatMoment(time, timeZone, now) {
  const dayName = getRelativeDayName(time, timeZone, now);
  const day = dayName?.toLowerCase() ?? `on ${formatDate(time, timeZone, now)}`;
  return `${dayName === 'Today' ? '' : `${day} `}at ${formatTime(time, timeZone)}`;
}

/** Compares records by `createdAt`, newest first. */
export function compareNewestFirst(first, second) {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}
