import { exceedsOpenHouseLimit } from './plan';
import { buildAgent, buildListing, buildOpenHouse, buildPremiumAgent, TEST_TIME } from '../../test/records';

const listing = buildListing();
const january = [1, 2, 3].map(() => buildOpenHouse(listing));
const february = buildOpenHouse(listing, { startsAt: '2027-02-06T19:00:00Z' });
const buildNew = (startsAt) => buildOpenHouse(listing, startsAt && { startsAt });

test.each([
  ['the third of a month', buildAgent(), january.slice(1), buildNew(), false],
  ['the fourth of a month', buildAgent(), january, buildNew(), true],
  ['the fourth with Premium', buildPremiumAgent(), january, buildNew(), false],
  [
    'the fourth after Premium expired',
    buildPremiumAgent({ premiumExpiresAt: '2027-01-09T00:00:00Z' }),
    january,
    buildNew(),
    true,
  ],
  [
    'a month filled by a deleted one',
    buildAgent({ deletedOpenHouseMonths: ['2027-01'] }),
    january.slice(1),
    buildNew(),
    true,
  ],
  ['February in UTC but January in its zone', buildAgent(), january, buildNew('2027-02-01T01:00:00Z'), true],
  ['an edit within a full month', buildAgent(), january, january[0], false],
  [
    'a move into a full month',
    buildAgent(),
    [...january, february],
    { ...february, startsAt: january[0].startsAt },
    true,
  ],
])('exceedsOpenHouseLimit for %s', (_name, agent, stored, openHouse, expected) => {
  const openHouses = new Map(stored.map((record) => [record.id, record]));

  expect(exceedsOpenHouseLimit({ agent, openHouses, openHouse, now: TEST_TIME })).toBe(expected);
});
