import { createTombstone } from './collections';
import { getMutationType, isPhotoUpload } from './mutationTypes';
import { createUnreachableError } from '../api/ApiError';

const MAX_PHOTO_RETRY_COUNT = 3;

const OPEN_HOUSE_REFERENCES = [
  { field: 'questionSetId', collection: 'questionSets' },
  { field: 'templateId', collection: 'emailTemplates' },
];

const collectRecordIds = (mutations) => new Set(mutations.map(({ recordId }) => recordId));

/** Returns the first pending mutation that matches `predicate` and waits for no other mutation. */
function findReadyMutation(mutations, replica, predicate) {
  const puts = mutations.filter((mutation) => getMutationType(mutation).kind === 'put');
  const putIds = collectRecordIds(puts);
  const pendingPutIds = collectRecordIds(puts.filter(({ state }) => state === 'pending'));
  const blockedRecordIds = new Set();
  let isPhotoDeletionAhead = false;

  return mutations.find((mutation) => {
    const { parent, kind } = getMutationType(mutation);
    const awaitsPut = (recordIds, { field, collection }) =>
      recordIds.has(mutation.body[field]) && !replica.hasEntry(collection, mutation.body[field]);
    const isParentMissing = parent && awaitsPut(putIds, parent);
    // The server empties a reference that it does not know. A refused one is not worth holding visitors back.
    const isReferenceMissing =
      mutation.type === 'putOpenHouse' &&
      OPEN_HOUSE_REFERENCES.some((reference) => awaitsPut(pendingPutIds, reference));
    // A full listing has room for a replacement only after the deletion, which is in the other queue.
    const awaitsRoom = isPhotoUpload(mutation) && isPhotoDeletionAhead;
    const isBlocked = isParentMissing || isReferenceMissing || awaitsRoom || blockedRecordIds.has(mutation.recordId);
    isPhotoDeletionAhead ||= mutation.type === 'deletePhoto' && mutation.state === 'pending';
    // Later mutations of a record need its put, but not a refused update or deletion.
    if (mutation.state === 'pending' || kind === 'put') blockedRecordIds.add(mutation.recordId);
    return mutation.state === 'pending' && !isBlocked && predicate(mutation);
  });
}

/**
 * Uploads the outbox. Records and photos have a queue each, so a photo never delays a visitor.
 *
 * @param {() => Promise<boolean>} options.pullChanges Brings the replica up to date; resolves to whether it did.
 */
export function createUploader({ api, outbox, replica, pullChanges, isActive, onPhotoProgress }) {
  function sendMutation(mutation) {
    const { id, recordId, body } = mutation;
    if (isPhotoUpload(mutation)) {
      const onProgress = (fraction) => onPhotoProgress(recordId, fraction);
      return api.uploadPhoto(`/listings/${body.listingId}/photos`, recordId, { fields: { id: recordId }, onProgress });
    }
    const { method, path, kind } = getMutationType(mutation);
    const query = kind === 'delete' && body ? `?visitorCount=${body.visitorCount}` : '';
    return api.request(method, path.replace(':id', recordId) + query, {
      body: method === 'DELETE' ? undefined : body,
      headers: { 'Idempotency-Key': id },
    });
  }

  /** Resolves to the replica entries that result from `mutation`. */
  async function fetchResult(mutation) {
    const { kind, method } = getMutationType(mutation);
    let record;
    try {
      record = await sendMutation(mutation);
    } catch (error) {
      const isAlreadyDeleted = error.code === 'record_deleted' || (kind === 'delete' && error.code === 'not_found');
      if (isAlreadyDeleted) return [createTombstone(mutation.recordId)];
      throw error;
    }
    if (method === 'DELETE') {
      // The response has no body; the feed has the deletion and its dependent rows.
      if (!(await pullChanges())) throw createUnreachableError('The changes after a deletion could not be fetched');
      return kind === 'delete' ? [createTombstone(mutation.recordId)] : [];
    }
    if (record?.id !== mutation.recordId)
      throw createUnreachableError(`The response to ${mutation.type} is not its record`);
    return [record];
  }

  /** A photo's failure uses an attempt only when the server is reachable, which a pull tests. */
  async function handleFailure(mutation, error) {
    const failure = { state: 'failed', error: { code: error.code, fields: error.fields } };
    if (error.name === 'ApiError' && !error.isRetryable) return outbox.updateMutation(mutation, failure);
    if (isPhotoUpload(mutation) && (await pullChanges())) {
      const attemptCount = (mutation.attemptCount ?? 0) + 1;
      if (attemptCount > MAX_PHOTO_RETRY_COUNT) return outbox.updateMutation(mutation, failure);
      await outbox.updateMutation(mutation, { attemptCount });
    }
    throw error;
  }

  async function uploadMutation(mutation) {
    try {
      const entries = await fetchResult(mutation);
      if (!isActive()) return;
      await replica.applyEntries(getMutationType(mutation).collection, entries);
      await outbox.removeMutations([mutation]);
    } catch (error) {
      if (isActive()) await handleFailure(mutation, error);
    } finally {
      if (isPhotoUpload(mutation)) onPhotoProgress(mutation.recordId, null);
    }
  }

  /** Rejects at the first mutation that stays pending, which keeps the order. */
  async function flushQueue(predicate) {
    let mutation;
    while (isActive() && (mutation = findReadyMutation(outbox.listMutations(), replica, predicate))) {
      await uploadMutation(mutation);
    }
  }

  return {
    flushRecords: () => flushQueue((mutation) => !isPhotoUpload(mutation)),
    flushPhotos: () => flushQueue(isPhotoUpload),
  };
}
