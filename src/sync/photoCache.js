import { isDraftKey } from './listingDrafts';
import { getEndTime } from '../lib/openHouse';
import { getPhotoUrl } from '../lib/photo';
import { DAY_MS } from '../lib/time';

// A kiosk can run on after its open house ends, and a picked photo exists before anything refers to it.
export const RETENTION_MS = DAY_MS;

const isOutboxKey = (key) => key.includes('/outbox/');

/** Returns the photos of live and upcoming open houses: covers first, then by the soonest open house. */
function listRequiredPhotos(engine, now) {
  const startTimes = new Map();
  for (const openHouse of engine.getView('openHouses').values()) {
    if (getEndTime(openHouse) + RETENTION_MS <= now) continue;
    const { listingId, startsAt } = openHouse;
    startTimes.set(listingId, Math.min(Date.parse(startsAt), startTimes.get(listingId) ?? Infinity));
  }
  return [...engine.getView('photos').values()]
    .filter(({ listingId, storagePath }) => storagePath && startTimes.has(listingId))
    .sort(
      (first, second) =>
        second.isCover - first.isCover || startTimes.get(first.listingId) - startTimes.get(second.listingId),
    );
}

/** Resolves to the JSON of every agent's drafts and outbox. An unreadable entry still protects its photos. */
export async function readUnsentData(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => isDraftKey(key) || isOutboxKey(key));
  const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
  return pairs.map(([, value]) => value).join('\n');
}

async function deleteUnusedPhotos({ engine, services: { fileStore, storage, getDeviceTime } }, unusedPhotos) {
  const expiredPhotos = unusedPhotos.filter(({ storedAt }) => storedAt + RETENTION_MS <= getDeviceTime());
  if (expiredPhotos.length === 0) return;
  const unsentData = await readUnsentData(storage);
  for (const { id } of expiredPhotos) {
    // A save may have moved the photo from its draft to the outbox while the storage was read.
    const isQueued = engine.getStatus().mutations.some(({ recordId }) => recordId === id);
    if (!isQueued && !unsentData.includes(id)) await fileStore.deletePhoto(id);
  }
}

async function downloadPhotos({ engine, services: { fileStore, apiUrl } }, photos) {
  let lastError;
  for (const photo of photos) {
    // Signing out empties the view, which ends the downloads.
    if (!engine.getStatus().isOnline || !engine.getView('photos').has(photo.id)) continue;
    try {
      await fileStore.downloadPhoto(photo.id, getPhotoUrl(photo, 'large', apiUrl));
    } catch (error) {
      lastError = error;
    }
  }
  if (lastError) throw lastError;
}

/**
 * Stores the photos that a kiosk needs offline, and deletes the files that nothing needs.
 * Rejects when a download failed, after it has tried the others.
 */
export async function updatePhotoCache({ engine, services, clock }) {
  const storedPhotos = await services.fileStore.listPhotos();
  if (!engine.getStatus().hasSynced) return;
  const requiredPhotos = listRequiredPhotos(engine, clock.getTime());
  const requiredIds = new Set(requiredPhotos.map(({ id }) => id));
  const storedIds = new Set(storedPhotos.map(({ id }) => id));
  const unusedPhotos = storedPhotos.filter(({ id }) => !requiredIds.has(id));
  const missingPhotos = requiredPhotos.filter(({ id }) => !storedIds.has(id));

  await deleteUnusedPhotos({ engine, services }, unusedPhotos);
  await downloadPhotos({ engine, services }, missingPhotos);
}
