import { canReopen, formatSchedule, getEndTime, getOpenHouseStatus, getSignInUrl, groupByStatus } from './openHouse';
import statusCases from '../../server/testdata/open-house-status.json';
import { buildListing, buildOpenHouse, getTimestamp, TEST_TIME } from '../../test/records';

const listing = buildListing();
const buildAtHour = (hour, overrides) =>
  buildOpenHouse(listing, { startsAt: getTimestamp(hour), endsAt: getTimestamp(hour + 2), ...overrides });

test.each(statusCases)(
  'derives the status and end time: $name',
  ({ openHouse, now, expectedStatus, expectedEndTime }) => {
    expect(getOpenHouseStatus(openHouse, Date.parse(now))).toBe(expectedStatus);
    expect(getEndTime(openHouse)).toBe(Date.parse(expectedEndTime));
  },
);

test.each([
  ['a manual end within the grace period', buildAtHour(-3.9, { manuallyEndedAt: getTimestamp(-3) }), true],
  ['a manual end once the grace period is over', buildAtHour(-4, { manuallyEndedAt: getTimestamp(-3) }), false],
  ['a live open house', buildAtHour(-1), false],
])('canReopen for %s', (_name, openHouse, expected) => {
  expect(canReopen(openHouse, TEST_TIME)).toBe(expected);
});

test('groupByStatus puts the open houses nearest to now first', () => {
  const [lastWeek, yesterday, live, tomorrow, nextWeek] = [-168, -24, -1, 24, 168].map((hour) => buildAtHour(hour));

  expect(groupByStatus([nextWeek, lastWeek, live, tomorrow, yesterday], TEST_TIME)).toEqual({
    live: [live],
    scheduled: [tomorrow, nextWeek],
    ended: [yesterday, lastWeek],
  });
});

test('formatSchedule uses the time zone of the open house', () => {
  expect(formatSchedule(buildAtHour(72, { timeZone: 'Asia/Tokyo' }), TEST_TIME)).toBe('Thu, Jan 14, 4:30 – 6:30 AM');
});

test('getSignInUrl is undefined without a publicToken', () => {
  expect(getSignInUrl(buildAtHour(0, { publicToken: undefined }), 'https://doorbook.example')).toBeUndefined();
});
