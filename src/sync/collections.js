/** Small collections, loaded before the first frame. The kiosk needs nothing else. */
export const CORE_COLLECTIONS = [
  'agents',
  'listings',
  'photos',
  'questionSets',
  'archivedQuestions',
  'emailTemplates',
  'openHouses',
];

/** Large collections, loaded on first use and dropped from storage when it is full. */
export const BULK_COLLECTIONS = ['visitors', 'emailMessages', 'suppressions'];

export const COLLECTIONS = [...CORE_COLLECTIONS, ...BULK_COLLECTIONS];

export const getCollectionKey = (agentId, collection) => ['sync', agentId, collection];
export const getStatusKey = (agentId) => ['sync', agentId, 'status'];
export const getUploadProgressKey = (photoId) => ['sync', 'uploadProgress', photoId];

export const createTombstone = (id) => ({ id, isDeleted: true });

/**
 * Groups the records and tombstones of a sync page by collection.
 * @param {import('../api/schema').components['schemas']['SyncPage']} page
 */
export function groupPageEntries(page) {
  const entriesByCollection = Object.fromEntries(
    COLLECTIONS.map((collection) => [collection, collection === 'agents' ? [page.agent] : [...page[collection]]]),
  );
  for (const { collection, id } of page.tombstones) entriesByCollection[collection]?.push(createTombstone(id));
  return entriesByCollection;
}
