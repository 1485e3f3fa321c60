import { classifyMutations, MUTATION_DESCRIPTIONS } from './syncIssues';
import { formatUnsentItems } from './syncSummary';
import { buildListing, buildOpenHouse, buildVisitor } from '../../test/records';
import { MUTATION_TYPES } from '../sync/mutationTypes';

const indexRecords = (...records) => new Map(records.map((record) => [record.id, record]));
const buildVisitorPut = (openHouse) => {
  const { id, ...body } = buildVisitor(openHouse);
  return { type: 'putVisitor', recordId: id, body, state: 'pending' };
};

test.each(Object.entries(MUTATION_TYPES))('describes the mutation type %s', (type, { collection }) => {
  expect(MUTATION_DESCRIPTIONS[type]).toMatchObject({ collection, title: expect.any(String) });
});

test('groups the visitors who wait for a refused listing', () => {
  const listing = buildListing({ syncVersion: undefined, syncState: 'failed' });
  const openHouse = buildOpenHouse(listing, { syncVersion: undefined, syncState: 'pending' });
  const mutations = Array.from({ length: 5 }, () => buildVisitorPut(openHouse));

  const result = classifyMutations(
    { mutations, hasSynced: true },
    { listings: indexRecords(listing), openHouses: indexRecords(openHouse) },
  );

  expect(result).toMatchObject({
    issues: [
      { title: '5 visitors only on this device', subject: expect.stringMatching(/ and 2 more$/), canMove: true },
    ],
    waitingMutations: [],
  });
});

test('leaves a visitor waiting when only an edit of their open house was refused', () => {
  const listing = buildListing();
  const openHouse = buildOpenHouse(listing, { syncState: 'failed' });
  const mutations = [buildVisitorPut(openHouse)];

  const result = classifyMutations(
    { mutations, hasSynced: true },
    { listings: indexRecords(listing), openHouses: indexRecords(openHouse) },
  );

  expect(result).toEqual({ issues: [], waitingMutations: mutations });
});

test.each([
  [true, 1],
  [false, 0],
])('with hasSynced %s, a pending visitor without an open house makes %i issues', (hasSynced, expectedCount) => {
  const mutation = buildVisitorPut({ id: 'missing' });
  const records = { listings: new Map(), openHouses: new Map(), visitors: indexRecords({ id: mutation.recordId }) };

  expect(classifyMutations({ mutations: [mutation], hasSynced }, records).issues).toHaveLength(expectedCount);
});

test('counts visitors first, and repeated saves of one record once', () => {
  const mutations = [
    { type: 'patchListing', recordId: 'listing' },
    { type: 'putListing', recordId: 'listing' },
    { type: 'putListing', recordId: 'listing' },
    { type: 'putVisitor', recordId: 'first' },
    { type: 'putVisitor', recordId: 'second' },
  ];

  expect(formatUnsentItems(mutations, true)).toBe('2 visitors, 1 listing, 1 other change and your purchase');
});
