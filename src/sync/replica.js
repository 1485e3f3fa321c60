import { BULK_COLLECTIONS, COLLECTIONS, CORE_COLLECTIONS, groupPageEntries } from './collections';
import { createSerializer } from './serializer';
import { getReplicaPrefix, listKeys, removeKeys } from './storageKeys';

// Ids are random UUIDs, so two hex digits spread 30,000 visitors over 256 shards of about 100 KB.
const SHARD_ID_LENGTH = 2;
const EMPTY_METADATA = {
  cursor: null,
  epoch: null,
  syncVersion: null,
  serverSettings: null,
  hasSynced: false,
  shardCount: 0,
};
// The epoch of shards whose metadata was lost. It equals no server's, so they are handled as after a restore.
const UNKNOWN_EPOCH = 'unknown';

/**
 * The device's copy of an agent's records. A shard is a stored list of entries: records and tombstones.
 *
 * @param {() => void} options.onCursorCleared Called when records were lost and must be fetched again.
 */
export function createReplica({ agentId, storage, onCursorCleared }) {
  const prefix = getReplicaPrefix(agentId);
  const metadataKey = `${prefix}metadata`;
  const shardsByCollection = Object.fromEntries(COLLECTIONS.map((collection) => [collection, new Map()]));
  const loadedCollections = new Set();
  // By storage key, the `{ collection, shard }` whose entries in memory are newer than the stored ones.
  const dirtyShards = new Map();
  let storedKeys = new Set();
  let metadata = EMPTY_METADATA;
  let isStorageFull = false;

  const getShardId = (recordId) => recordId.slice(0, SHARD_ID_LENGTH);
  const getShardKey = (collection, shardId) => `${prefix}${collection}/${shardId}`;
  const listStoredKeys = (collection) => [...storedKeys].filter((key) => key.startsWith(getShardKey(collection, '')));

  // A read must never overtake a write of the same shard.
  const serialize = createSerializer();

  async function clearCursor() {
    metadata = { ...metadata, cursor: null };
    onCursorCleared();
    await storeMetadata();
  }

  /** A stored cursor promises that every record before it is stored too. */
  async function storeMetadata() {
    const cursor = isStorageFull ? null : metadata.cursor;
    await storage
      .setItem(metadataKey, JSON.stringify({ ...metadata, cursor, shardCount: storedKeys.size }))
      .catch(() => storage.removeItem(metadataKey));
  }

  async function readShard(collection, shardId) {
    const shard = new Map();
    const key = getShardKey(collection, shardId);
    try {
      if (storedKeys.has(key)) for (const entry of JSON.parse(await storage.getItem(key))) shard.set(entry.id, entry);
    } catch (error) {
      console.warn(`Replica shard ${collection}/${shardId} is unreadable`, error.name);
      await clearCursor();
      storedKeys.delete(key);
      await storage.removeItem(key);
    }
    shardsByCollection[collection].set(shardId, shard);
  }

  async function loadShards(collection, shardIds) {
    const missingIds = shardIds.filter((shardId) => !shardsByCollection[collection].has(shardId));
    await Promise.all(missingIds.map((shardId) => readShard(collection, shardId)));
  }

  async function loadCollection(collection) {
    const shardIds = listStoredKeys(collection).map((key) => key.slice(-SHARD_ID_LENGTH));
    await loadShards(collection, shardIds);
    loadedCollections.add(collection);
  }

  /** Frees storage for the outbox. Until the next launch, bulk collections stay in memory only. */
  async function dropBulkShards() {
    if (isStorageFull) return;
    isStorageFull = true;
    const keys = BULK_COLLECTIONS.flatMap(listStoredKeys);
    if (keys.length > 0) await storage.multiRemove(keys);
    keys.forEach((key) => storedKeys.delete(key));
    await clearCursor();
  }

  /** A core shard that full storage refuses stays dirty. Rejecting would stop the uploads, which free storage. */
  async function storeDirtyShards() {
    const pairs = [...dirtyShards]
      .filter(([, { collection }]) => !isStorageFull || CORE_COLLECTIONS.includes(collection))
      .map(([key, { shard }]) => [key, JSON.stringify([...shard.values()])]);
    if (pairs.length === 0) return;
    pairs.forEach(([key]) => storedKeys.add(key));
    try {
      await storage.multiSet(pairs);
      dirtyShards.clear();
    } catch (error) {
      if (isStorageFull) return console.warn(`Storing ${pairs.length} replica shards failed`, error.name);
      await dropBulkShards();
      await storeDirtyShards();
    }
  }

  /** Changes the shards in memory, and resolves to whether anything changed. */
  async function mergeEntries(collection, entries) {
    await loadShards(collection, [...new Set(entries.map((entry) => getShardId(entry.id)))]);
    let isChanged = false;
    for (const entry of entries) {
      const shardId = getShardId(entry.id);
      const shard = shardsByCollection[collection].get(shardId);
      const current = shard.get(entry.id);
      if (current && (current.isDeleted || (!entry.isDeleted && entry.syncVersion <= current.syncVersion))) continue;
      shard.set(entry.id, entry);
      dirtyShards.set(getShardKey(collection, shardId), { collection, shard });
      isChanged = true;
    }
    return isChanged;
  }

  async function applyEntries(collection, entries) {
    await mergeEntries(collection, entries);
    await storeDirtyShards();
  }

  /** Applies the page that followed `since`, and resolves to the collections that changed. */
  async function applySyncPage(page, since) {
    const changedCollections = [];
    for (const [collection, entries] of Object.entries(groupPageEntries(page))) {
      if (await mergeEntries(collection, entries)) changedCollections.push(collection);
    }
    await storeDirtyShards();
    metadata = {
      // A cursor that was cleared meanwhile stays cleared.
      cursor: metadata.cursor === since ? page.cursor : metadata.cursor,
      epoch: page.epoch,
      syncVersion: page.hasMore ? null : page.agent.syncVersion,
      serverSettings: page.serverSettings,
      hasSynced: metadata.hasSynced || !page.hasMore,
    };
    await storeMetadata();
    return changedCollections;
  }

  async function loadReplica() {
    storedKeys = new Set((await listKeys(storage, prefix)).filter((key) => key !== metadataKey));
    try {
      metadata = JSON.parse(await storage.getItem(metadataKey)) ?? EMPTY_METADATA;
    } catch (error) {
      console.warn('Replica metadata is unreadable', error.name);
    }
    if (metadata === EMPTY_METADATA && storedKeys.size > 0) metadata = { ...metadata, epoch: UNKNOWN_EPOCH };
    if (storedKeys.size < metadata.shardCount) await clearCursor();
    await Promise.all(CORE_COLLECTIONS.map(loadCollection));
  }

  async function clearReplica() {
    await removeKeys(storage, prefix);
    Object.values(shardsByCollection).forEach((shards) => shards.clear());
    dirtyShards.clear();
    storedKeys = new Set();
    metadata = EMPTY_METADATA;
  }

  return {
    loadReplica: serialize(loadReplica),
    loadCollection: serialize(loadCollection),
    applyEntries: serialize(applyEntries),
    applySyncPage: serialize(applySyncPage),
    dropBulkShards: serialize(dropBulkShards),
    clearReplica: serialize(clearReplica),
    getMetadata: () => metadata,
    isLoaded: (collection) => loadedCollections.has(collection),

    /** Whether a core collection holds a record or a tombstone for `recordId`. */
    hasEntry: (collection, recordId) =>
      Boolean(shardsByCollection[collection].get(getShardId(recordId))?.has(recordId)),

    /** Returns a new Map, by id, of the collection's loaded records. */
    copyRecords(collection) {
      const records = new Map();
      shardsByCollection[collection].forEach((shard) =>
        shard.forEach((entry, id) => entry.isDeleted || records.set(id, entry)),
      );
      return records;
    },
  };
}
