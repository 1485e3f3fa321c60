import { formatCount, joinDetails } from './text';
import { DAY_MS, formatWeekday, fromWallClock, getDayNumber, HOUR_MS, MINUTE_MS, toWallClock } from './time';

// A schedule is `{ startTime, endTime, timeZone }`, in epoch milliseconds. Each change keeps endTime after startTime.

const START_INTERVAL_MS = 30 * MINUTE_MS;
const DEFAULT_DURATION_MS = 2 * HOUR_MS;
const DAYS_PER_WEEK = 7;

const getTimeOfDay = (time, timeZone) => toWallClock(time, timeZone).getTime() % DAY_MS;
const buildTime = (dayNumber, timeOfDay, timeZone) => fromWallClock(dayNumber * DAY_MS + timeOfDay, timeZone);

export function readSchedule({ startsAt, endsAt, timeZone }) {
  return { startTime: Date.parse(startsAt), endTime: Date.parse(endsAt), timeZone };
}

/** Starts at the last half hour, so that an open house created at the door is live at once. */
export function getDefaultSchedule(now, timeZone) {
  const startTime = now - (getTimeOfDay(now, timeZone) % START_INTERVAL_MS);
  return { startTime, endTime: startTime + DEFAULT_DURATION_MS, timeZone };
}

function shiftDays(schedule, dayCount) {
  if (dayCount === 0) return schedule;
  const { timeZone } = schedule;
  const [startTime, endTime] = [schedule.startTime, schedule.endTime].map((time) =>
    buildTime(getDayNumber(time, timeZone) + dayCount, getTimeOfDay(time, timeZone), timeZone),
  );
  // A start inside a daylight-saving gap can move past the end.
  const duration = schedule.endTime - schedule.startTime;
  return { startTime, endTime: endTime > startTime ? endTime : startTime + duration, timeZone };
}

/** Moves the schedule to the day of `time`, at the same hours. */
export function changeDate(schedule, time) {
  const { startTime, timeZone } = schedule;
  return shiftDays(schedule, getDayNumber(time, timeZone) - getDayNumber(startTime, timeZone));
}

/** Takes the time of day from `time`, and keeps the date and the duration. */
export function changeStartTime(schedule, time) {
  const { timeZone } = schedule;
  const startTime = buildTime(getDayNumber(schedule.startTime, timeZone), getTimeOfDay(time, timeZone), timeZone);
  return { startTime, endTime: startTime + schedule.endTime - schedule.startTime, timeZone };
}

/** Takes the time of day from `time`. One that is not after the start is on the next day. */
export function changeEndTime(schedule, time) {
  const { startTime, timeZone } = schedule;
  const buildEndTime = (dayOffset) =>
    buildTime(getDayNumber(startTime, timeZone) + dayOffset, getTimeOfDay(time, timeZone), timeZone);
  return { ...schedule, endTime: buildEndTime(buildEndTime(0) > startTime ? 0 : 1) };
}

/** Returns the same weekday and hours in the first later week in which they are not over at `now`. */
export function getNextWeeklySchedule(schedule, now) {
  let weekCount = 1;
  while (shiftDays(schedule, weekCount * DAYS_PER_WEEK).endTime <= now) weekCount += 1;
  return shiftDays(schedule, weekCount * DAYS_PER_WEEK);
}

/** "2 hours 30 minutes · ends on Monday · New York time". The zone is named only when it is not `deviceTimeZone`. */
export function describeDuration({ startTime, endTime, timeZone }, deviceTimeZone) {
  const minuteCount = Math.round((endTime - startTime) / MINUTE_MS);
  const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
  return joinDetails(
    [hours && formatCount(hours, 'hour'), minutes && formatCount(minutes, 'minute')].filter(Boolean).join(' '),
    getDayNumber(endTime, timeZone) !== getDayNumber(startTime, timeZone) &&
      `ends on ${formatWeekday(endTime, timeZone)}`,
    timeZone !== deviceTimeZone && `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`,
  );
}
