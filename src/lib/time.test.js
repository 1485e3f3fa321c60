import fc from 'fast-check';

import {
  formatDate,
  formatDayHeading,
  formatMoment,
  formatTime,
  formatTimeRange,
  fromWallClock,
  HOUR_MS,
  MINUTE_MS,
  toWallClock,
} from './time';

const CHICAGO = 'America/Chicago';
const NOW = Date.parse('2027-01-10T19:30:00Z');
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 400 };
const TIME_ZONES = [
  CHICAGO,
  'UTC',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Pacific/Auckland',
];
const TRANSITIONS = [
  [CHICAGO, '2027-03-14T08:00:00Z'],
  [CHICAGO, '2027-11-07T07:00:00Z'],
  ['Europe/London', '2027-10-31T01:00:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00:00Z'],
  ['America/Santiago', '2027-09-05T04:00:00Z'],
  ['Pacific/Auckland', '2027-09-25T14:00:00Z'],
];

const offsetBy = (time, minuteCount) => time + minuteCount * MINUTE_MS;
const zonedTimeArbitrary = fc.oneof(
  fc.tuple(fc.constantFrom(...TIME_ZONES), fc.nat(2_000_000)).map(([zone, minutes]) => [zone, offsetBy(NOW, minutes)]),
  fc
    .tuple(fc.constantFrom(...TRANSITIONS), fc.integer({ min: -180, max: 180 }))
    .map(([[zone, transition], minutes]) => [zone, offsetBy(Date.parse(transition), minutes)]),
);

test('toWallClock agrees with Intl', () => {
  fc.assert(
    fc.property(zonedTimeArbitrary, ([timeZone, time]) => {
      const expected = new Date(time).toLocaleString('sv-SE', { timeZone }).replace(' ', 'T');

      expect(toWallClock(time, timeZone).toISOString().slice(0, 19)).toBe(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test('fromWallClock returns the first time that shows the same wall clock', () => {
  fc.assert(
    fc.property(zonedTimeArbitrary, ([timeZone, time]) => {
      const wallClock = toWallClock(time, timeZone);
      const expectedTime = [time - HOUR_MS, time - HOUR_MS / 2, time].find(
        (candidate) => toWallClock(candidate, timeZone).getTime() === wallClock.getTime(),
      );

      expect(fromWallClock(wallClock, timeZone)).toBe(expectedTime);
    }),
    PROPERTY_OPTIONS,
  );
});

test('fromWallClock moves a skipped wall clock forward', () => {
  expect(formatTime(fromWallClock(Date.parse('2027-03-14T02:30:00Z'), CHICAGO), CHICAGO)).toBe('3:30 AM');
});

test.each([
  ['2027-01-10T19:30:00Z', '1:30 PM'],
  ['2027-01-10T06:00:00Z', '12:00 AM'],
  ['2027-01-10T18:05:00Z', '12:05 PM'],
])('formatTime shows %s as %s in Chicago', (time, expected) => {
  expect(formatTime(time, CHICAGO)).toBe(expected);
});

test.each([
  ['2027-01-10T19:00:00Z', '2027-01-10T22:00:00Z', '1:00 – 4:00 PM'],
  ['2027-01-10T17:00:00Z', '2027-01-10T19:00:00Z', '11:00 AM – 1:00 PM'],
  ['2027-01-11T04:00:00Z', '2027-01-11T19:00:00Z', '10:00 PM – 1:00 PM'],
])('formatTimeRange shows %s to %s as %s', (start, end, expected) => {
  expect(formatTimeRange(start, end, CHICAGO)).toBe(expected);
});

test.each([
  ['2027-01-11T00:00:00Z', 'at 6:00 PM'],
  ['2027-01-11T06:00:00Z', 'tomorrow at 12:00 AM'],
  ['2027-01-16T19:00:00Z', 'on Jan 16 at 1:00 PM'],
])('formatMoment shows %s as "%s"', (time, expected) => {
  expect(formatMoment(time, CHICAGO, NOW)).toBe(expected);
});

test('formatDate adds the year when it differs in the time zone', () => {
  expect(formatDate('2027-01-01T03:00:00Z', CHICAGO, NOW)).toBe('Dec 31, 2026');
});

test('formatDayHeading names the weekday beyond yesterday', () => {
  expect(formatDayHeading('2027-01-03T19:00:00Z', CHICAGO, NOW)).toBe('Sunday, January 3');
});
