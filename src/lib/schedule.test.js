import fc from 'fast-check';

import {
  changeDate,
  changeEndTime,
  changeStartTime,
  describeDuration,
  getDefaultSchedule,
  getNextWeeklySchedule,
} from './schedule';
import { MINUTE_MS } from './time';

const timeZone = 'America/Chicago';
const buildSchedule = (start, end) => ({ startTime: Date.parse(start), endTime: Date.parse(end), timeZone });
const afternoon = buildSchedule('2027-01-10T13:00-06:00', '2027-01-10T16:00-06:00');

test('the default starts at the last half hour of the wall clock', () => {
  expect(getDefaultSchedule(Date.parse('2027-01-10T13:52:10+05:45'), 'Asia/Kathmandu')).toMatchObject({
    startTime: Date.parse('2027-01-10T13:30+05:45'),
    endTime: Date.parse('2027-01-10T15:30+05:45'),
  });
});

test('changeDate keeps the hours across a daylight-saving change', () => {
  expect(changeDate(afternoon, Date.parse('2027-03-20T08:00-05:00'))).toEqual(
    buildSchedule('2027-03-20T13:00-05:00', '2027-03-20T16:00-05:00'),
  );
});

test('changeDate keeps the duration when the start falls in the gap and passes the end', () => {
  const schedule = buildSchedule('2027-03-13T02:30-06:00', '2027-03-13T03:15-06:00');

  expect(changeDate(schedule, Date.parse('2027-03-14T12:00-05:00'))).toEqual(
    buildSchedule('2027-03-14T03:30-05:00', '2027-03-14T04:15-05:00'),
  );
});

test('changeStartTime keeps the date and the duration', () => {
  expect(changeStartTime(afternoon, Date.parse('2027-01-15T10:30-06:00'))).toEqual(
    buildSchedule('2027-01-10T10:30-06:00', '2027-01-10T13:30-06:00'),
  );
});

test('changeEndTime puts an end before the start on the next day', () => {
  expect(changeEndTime(afternoon, Date.parse('2027-01-10T01:00-06:00')).endTime).toBe(
    Date.parse('2027-01-11T01:00-06:00'),
  );
});

test('changeEndTime returns to the day of the start', () => {
  const overnight = buildSchedule('2027-01-10T20:00-06:00', '2027-01-11T01:00-06:00');

  expect(changeEndTime(overnight, Date.parse('2027-01-11T23:00-06:00')).endTime).toBe(
    Date.parse('2027-01-10T23:00-06:00'),
  );
});

test.each(['2027-03-14T08:00Z', '2027-11-07T07:00Z'])(
  'any changes around %s keep the end after the start',
  (transition) => {
    const timeArbitrary = fc
      .integer({ min: -100, max: 100 })
      .map((step) => Date.parse(transition) + step * 15 * MINUTE_MS);
    const changeArbitrary = fc.tuple(fc.constantFrom(changeDate, changeStartTime, changeEndTime), timeArbitrary);

    fc.assert(
      fc.property(fc.array(changeArbitrary, { minLength: 1 }), (changes) => {
        const schedule = changes.reduce((current, [applyChange, time]) => applyChange(current, time), afternoon);

        expect(schedule.endTime).toBeGreaterThan(schedule.startTime);
      }),
      { seed: 20270314, numRuns: 500 },
    );
  },
);

test('getNextWeeklySchedule skips the weeks that are over', () => {
  expect(getNextWeeklySchedule(afternoon, Date.parse('2027-03-10T12:00Z'))).toEqual(
    buildSchedule('2027-03-14T13:00-05:00', '2027-03-14T16:00-05:00'),
  );
});

test('describeDuration gives the elapsed time, the next day and a foreign zone', () => {
  const schedule = buildSchedule('2027-11-06T23:00-05:00', '2027-11-07T02:30-06:00');

  expect(describeDuration(schedule, 'UTC')).toBe('4 hours 30 minutes · ends on Sunday · Chicago time');
});
