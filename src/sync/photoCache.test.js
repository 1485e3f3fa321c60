import { getDraftKey } from './listingDrafts';
import { RETENTION_MS, updatePhotoCache } from './photoCache';
import { getOutboxPrefix } from './storageKeys';
import { createFakeFileStore } from '../../test/photos.fake';
import { buildListing, buildOpenHouse, buildPhoto, getTimestamp, TEST_TIME } from '../../test/records';
import { createFakeStorage } from '../../test/storage.fake';

const EXPIRED_TIME = TEST_TIME - RETENTION_MS;

function createTestCache({ status, ...records } = {}) {
  const fileStore = createFakeFileStore({});
  const storage = createFakeStorage();
  const getTime = () => TEST_TIME;
  const engine = {
    getView: (collection) => new Map(records[collection]?.map((record) => [record.id, record])),
    getStatus: () => ({ isOnline: true, hasSynced: true, mutations: [], ...status }),
  };
  const services = { fileStore, storage, apiUrl: 'https://api.example', getDeviceTime: getTime };
  return {
    fileStore,
    storage,
    updateCache: () => updatePhotoCache({ engine, services, clock: { getTime } }),
    listStoredIds: () => [...fileStore.storedTimes.keys()],
  };
}

function buildRecords(hourOffsets) {
  const listings = hourOffsets.map(() => buildListing());
  return {
    openHouses: hourOffsets.map((offset, index) =>
      buildOpenHouse(listings[index], { startsAt: getTimestamp(offset), endsAt: getTimestamp(offset + 3) }),
    ),
    photos: listings.flatMap((listing, index) => [
      buildPhoto(listing, { id: `room${index}`, isCover: false }),
      buildPhoto(listing, { id: `cover${index}` }),
    ]),
  };
}

test('downloads the photos of live and upcoming open houses, covers and the soonest first', async () => {
  const { updateCache, listStoredIds } = createTestCache(buildRecords([48, -1, -72]));

  await updateCache();

  expect(listStoredIds()).toEqual(['cover1', 'cover0', 'room1', 'room0']);
});

test('downloads the other photos and then rejects when one download fails', async () => {
  const { fileStore, updateCache, listStoredIds } = createTestCache(buildRecords([1]));
  fileStore.downloadPhoto.mockRejectedValueOnce(new Error('Connection reset'));

  await expect(updateCache()).rejects.toThrow('Connection reset');

  expect(listStoredIds()).toEqual(['room0']);
});

test('deletes an expired file unless an open house needs it, and keeps a photo that was just picked', async () => {
  const { fileStore, updateCache, listStoredIds } = createTestCache(buildRecords([1, -72]));
  ['cover0', 'room0', 'cover1', 'unknown'].forEach((id) => fileStore.storedTimes.set(id, EXPIRED_TIME));
  fileStore.storedTimes.set('picked', TEST_TIME);

  await updateCache();

  expect(listStoredIds()).toEqual(['cover0', 'room0', 'picked']);
});

test.each([
  ['a draft', getDraftKey('agent'), { addedPhotos: [{ id: 'unsent' }] }],
  ['the outbox of a signed-out agent', `${getOutboxPrefix('other')}1`, { type: 'uploadPhoto', recordId: 'unsent' }],
])('keeps the file of a photo in %s', async (_, key, value) => {
  const { fileStore, storage, updateCache, listStoredIds } = createTestCache();
  fileStore.storedTimes.set('unsent', EXPIRED_TIME);
  storage.items.set(key, JSON.stringify(value));

  await updateCache();

  expect(listStoredIds()).toEqual(['unsent']);
});

test.each([
  ['before the first sync', { hasSynced: false }],
  ['while its upload is pending', { mutations: [{ type: 'uploadPhoto', recordId: 'photo' }] }],
])('keeps a file %s', async (_, status) => {
  const { fileStore, updateCache, listStoredIds } = createTestCache({ status });
  fileStore.storedTimes.set('photo', EXPIRED_TIME);

  await updateCache();

  expect(listStoredIds()).toEqual(['photo']);
});
