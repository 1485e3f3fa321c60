import { createChangeStream } from './changeStream';
import { CORE_COLLECTIONS, getCollectionKey, getStatusKey, getUploadProgressKey } from './collections';
import { getMutationType } from './mutationTypes';
import { createOutbox } from './outbox';
import { buildView, listAffectedCollections } from './overlay';
import { createPuller } from './puller';
import { createReplica } from './replica';
import { createRetryLoop } from './retryLoop';
import { getAgentPrefix, removeKeys } from './storageKeys';
import { createUploader } from './uploader';

const PLAN_ERROR_CODES = ['plan_limit_reached', 'premium_required'];

/** Joins one agent's replica, outbox and change stream, and publishes their state to React Query. */
export function createSyncEngine({ agentId, api, storage, clock, queryClient, generateId }) {
  let isActive = false;
  let isOnline = true;

  const replica = createReplica({ agentId, storage, onCursorCleared: () => isActive && pullLoop.requestRun() });
  const outbox = createOutbox({
    agentId,
    storage,
    clock,
    generateId,
    freeStorage: replica.dropBulkShards,
    onChange: handleOutboxChange,
  });
  const context = { api, replica, outbox, isActive: () => isActive };
  const pullLoop = createRetryLoop(createPuller({ ...context, onChange: handleReplicaChange }));
  const uploader = createUploader({
    ...context,
    pullChanges: pullLoop.requestRun,
    onPhotoProgress: (photoId, fraction) => queryClient.setQueryData(getUploadProgressKey(photoId), fraction),
  });
  const recordLoop = createRetryLoop(uploader.flushRecords);
  const photoLoop = createRetryLoop(uploader.flushPhotos);
  const uploadLoops = [recordLoop, photoLoop];
  const stream = createChangeStream({ api, onChange: handleStreamEvent, onDisconnect: pullLoop.requestRun });

  const getView = (collection) => buildView(replica, outbox.listMutations(), collection);
  const flushOutbox = () => Promise.all(uploadLoops.map((loop) => loop.requestRun()));

  function getStatus() {
    const { hasSynced, serverSettings } = replica.getMetadata();
    return { isOnline, hasSynced, serverSettings, mutations: outbox.listMutations() };
  }

  function publishState(collections) {
    for (const collection of new Set(collections)) {
      if (replica.isLoaded(collection))
        queryClient.setQueryData(getCollectionKey(agentId, collection), getView(collection));
    }
    queryClient.setQueryData(getStatusKey(agentId), getStatus());
  }

  function handleOutboxChange(mutations) {
    publishState(mutations.flatMap(listAffectedCollections));
    if (isActive) uploadLoops.forEach((loop) => loop.reportNewWork());
  }

  function handleReplicaChange(collections) {
    publishState(collections);
    if (collections.includes('agents') && getView('agents').get(agentId).plan === 'premium') {
      outbox
        .retryMutations((mutation) => PLAN_ERROR_CODES.includes(mutation.error.code))
        .catch((error) => console.warn('Retrying mutations after an upgrade failed', error));
    }
  }

  function handleStreamEvent({ syncVersion, epoch }, isFirstEvent) {
    // A stream that has just opened means that the server is back.
    if (isFirstEvent) flushOutbox();
    const metadata = replica.getMetadata();
    if (!isOnline || !metadata.cursor || metadata.epoch !== epoch || metadata.syncVersion !== syncVersion)
      pullLoop.requestRun();
  }

  /** Uploads and fetches at once, and resolves to whether both succeeded. It does not wait for photos. */
  async function syncNow() {
    photoLoop.requestRun();
    const results = await Promise.all([recordLoop.requestRun(), pullLoop.requestRun()]);
    return results.every(Boolean);
  }

  function stopEngine() {
    isActive = false;
    stream.closeStream();
    [pullLoop, ...uploadLoops].forEach((loop) => loop.stopLoop());
  }

  return {
    agentId,
    getView,
    getStatus,
    syncNow,
    stopEngine,
    enqueueMutations: outbox.enqueueMutations,

    /** Loads what the first frame needs. `agent` is the record from a login, when there was one. */
    async startEngine(agent) {
      await Promise.all([replica.loadReplica(), outbox.loadMutations()]);
      if (agent) await replica.applyEntries('agents', [agent]);
      publishState(CORE_COLLECTIONS);
      isActive = true;
      stream.openStream();
      syncNow();
    },

    async loadView(collection) {
      await replica.loadCollection(collection);
      return getView(collection);
    },

    /** Stores a record that an online-only request returned. */
    async applyServerRecord(collection, record) {
      await replica.applyEntries(collection, [record]);
      handleReplicaChange([collection]);
    },

    async retryMutation(mutationId) {
      await outbox.retryMutations((mutation) => mutation.id === mutationId);
      flushOutbox();
    },

    /** Discarding a `put` also discards the later mutations of its own record, and never those of another. */
    async discardMutation(mutationId) {
      const discarded = outbox.listMutations().find((mutation) => mutation.id === mutationId);
      if (!discarded) return;
      const { kind, collection } = getMutationType(discarded);
      const isRecordDiscarded = kind === 'put' && !replica.hasEntry(collection, discarded.recordId);
      return outbox.removeMutations(
        outbox
          .listMutations()
          .filter(
            (mutation) => mutation === discarded || (isRecordDiscarded && mutation.recordId === discarded.recordId),
          ),
      );
    },

    /** Call after a network change or a return to the foreground. */
    reconnect() {
      if (!isActive) return;
      stream.openStream();
      syncNow();
    },

    setOnline(isNowOnline) {
      if (isOnline === isNowOnline) return;
      isOnline = isNowOnline;
      publishState([]);
    },

    /** Stops, and removes the replica but keeps the outbox. */
    async eraseReplica() {
      stopEngine();
      await replica.clearReplica();
    },

    /** Stops, and removes everything that the device stores for the agent. */
    async eraseAgentData() {
      stopEngine();
      await replica.clearReplica();
      await removeKeys(storage, getAgentPrefix(agentId));
    },
  };
}
