import { formatOpenHouseList, listOpenHousesUsing } from './openHouseUsage';
import { buildListing, buildOpenHouse, getTimestamp, TEST_TIME } from '../../test/records';

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

test('names the four latest open houses that use a record, and counts the rest', () => {
  const listing = buildListing({ address: '9 Waverly Row, Austin' });
  const openHouses = [0, 1, 2, 3, 4, 5, 6].map((dayOffset) =>
    buildOpenHouse(listing, { startsAt: getTimestamp(24 * dayOffset), templateId: dayOffset < 6 ? 'used' : 'other' }),
  );

  const usingOpenHouses = listOpenHousesUsing(indexById(openHouses), 'templateId', 'used');

  expect(formatOpenHouseList(usingOpenHouses, indexById([listing]), TEST_TIME).split('\n')).toEqual([
    '• 9 Waverly Row, Jan 15',
    '• 9 Waverly Row, Jan 14',
    '• 9 Waverly Row, Jan 13',
    '• 9 Waverly Row, Jan 12',
    '• 2 more',
  ]);
});
