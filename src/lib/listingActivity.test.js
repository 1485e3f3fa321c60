import { describeActivity, planCancellation } from './listingActivity';
import { buildListing, buildOpenHouse, getTimestamp, TEST_TIME } from '../../test/records';

const buildOpenHouseAt = (hourOffset, overrides) =>
  buildOpenHouse(buildListing(), {
    startsAt: getTimestamp(hourOffset),
    endsAt: getTimestamp(hourOffset + 3),
    templateId: 'template',
    ...overrides,
  });

const live = buildOpenHouseAt(-0.5);
const upcoming = buildOpenHouseAt(23.5);
const past = buildOpenHouseAt(-48, { endedAt: getTimestamp(-43) });

const listWrites = (openHouses, overrides) =>
  planCancellation({
    openHouses,
    visitorsByOpenHouse: new Map(),
    messagesByOpenHouse: new Map(),
    isPremium: true,
    now: TEST_TIME,
    ...overrides,
  })?.writes.map(({ type, recordId }) => [type, recordId]);

test.each([
  [[], /^No open houses yet$/],
  [[past], /^2 visitors · 1 open house$/],
  [[past, upcoming], /^2 visitors · Next: Tomorrow, 1:00/],
  [[past, upcoming, live], /^2 visitors · Open until 4:00\sPM$/],
])('describes activity case %#', (openHouses, expected) => {
  expect(describeActivity(openHouses, new Map([[past.id, [{}, {}]]]), TEST_TIME)).toMatch(expected);
});

test('deletes upcoming open houses and cancels the follow-ups of a live one', () => {
  expect(listWrites([past, live, upcoming])).toEqual([
    ['deleteOpenHouse', upcoming.id],
    ['patchOpenHouse', live.id],
  ]);
});

test('cancels the queued follow-ups of an ended open house', () => {
  const messagesByOpenHouse = new Map([[past.id, [{ status: 'sent' }, { status: 'queued' }]]]);

  expect(listWrites([past], { messagesByOpenHouse })).toEqual([['patchOpenHouse', past.id]]);
});

test('never deletes an upcoming open house that has visitors', () => {
  const visitorsByOpenHouse = new Map([[upcoming.id, [{}]]]);

  expect(listWrites([upcoming], { visitorsByOpenHouse })).toEqual([['patchOpenHouse', upcoming.id]]);
});

test('offers nothing when no follow-up would be sent', () => {
  expect(listWrites([past, live], { isPremium: false })).toBeUndefined();
});
