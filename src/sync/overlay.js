import { getMutationType } from './mutationTypes';

/** The collections whose view changes with a collection, itself included. */
const DEPENDENT_COLLECTIONS = {
  listings: ['listings', 'photos', 'openHouses', 'visitors', 'emailMessages'],
  openHouses: ['openHouses', 'visitors', 'emailMessages'],
};

export function listAffectedCollections(mutation) {
  const { collection, kind } = getMutationType(mutation);
  if (collection === 'questionSets') return ['questionSets', 'archivedQuestions'];
  return (kind === 'delete' && DEPENDENT_COLLECTIONS[collection]) || [collection];
}

/** A refused `put` stays visible, because its record may exist nowhere else. */
function applyMutation(records, mutation) {
  const { kind, apply } = getMutationType(mutation);
  const record = records.get(mutation.recordId);
  const syncState = record?.syncState === 'failed' ? 'failed' : mutation.state;
  if (kind === 'delete') {
    if (mutation.state === 'pending') records.delete(mutation.recordId);
  } else if (kind === 'put' || (record && mutation.state === 'pending')) {
    records.set(mutation.recordId, { ...apply(record, mutation.body, mutation), id: mutation.recordId, syncState });
  }
}

function applyOwnMutations(replica, mutations, collection) {
  const records = replica.copyRecords(collection);
  for (const mutation of mutations) {
    if (getMutationType(mutation).collection === collection) applyMutation(records, mutation);
  }
  return records;
}

function listDeletedIds(mutations, type) {
  return mutations
    .filter((mutation) => mutation.type === type && mutation.state === 'pending')
    .map(({ recordId }) => recordId);
}

function removeChildren(records, parentField, deletedParentIds) {
  if (deletedParentIds.length === 0) return;
  const parentIds = new Set(deletedParentIds);
  records.forEach((record, id) => parentIds.has(record[parentField]) && records.delete(id));
}

function listDeletedOpenHouseIds(replica, mutations) {
  const listingIds = listDeletedIds(mutations, 'deleteListing');
  const openHouses = listingIds.length > 0 ? [...applyOwnMutations(replica, mutations, 'openHouses').values()] : [];
  const childIds = openHouses.filter(({ listingId }) => listingIds.includes(listingId)).map(({ id }) => id);
  return [...listDeletedIds(mutations, 'deleteOpenHouse'), ...childIds];
}

/** Adds each question that a mutation may be about to remove. Readers prefer the active question of an id. */
function addReplacedQuestions(archivedQuestions, replica, mutations) {
  const storedSets = replica.copyRecords('questionSets');
  for (const mutation of mutations.filter((candidate) => getMutationType(candidate).collection === 'questionSets')) {
    const questions = [...(storedSets.get(mutation.recordId)?.questions ?? []), ...(mutation.body?.questions ?? [])];
    questions.forEach((question) => archivedQuestions.set(question.id, question));
  }
}

/**
 * Returns what screens show of `collection`: a Map, by id, of the replica's records with the outbox applied.
 * A record that the outbox changes has `syncState` 'pending' or 'failed', and no `syncVersion` until it is uploaded.
 */
export function buildView(replica, mutations, collection) {
  const records = applyOwnMutations(replica, mutations, collection);
  if (collection === 'photos' || collection === 'openHouses') {
    removeChildren(records, 'listingId', listDeletedIds(mutations, 'deleteListing'));
  } else if (collection === 'visitors' || collection === 'emailMessages') {
    removeChildren(records, 'openHouseId', listDeletedOpenHouseIds(replica, mutations));
  } else if (collection === 'archivedQuestions') {
    addReplacedQuestions(records, replica, mutations);
  }
  return records;
}
