import { getMutationType, isPhotoUpload } from './mutationTypes';
import { createSerializer } from './serializer';
import { getOutboxPrefix, listKeys } from './storageKeys';
import { pickFields } from '../lib/objects';

const CORRECTABLE_VISITOR_FIELDS = ['openHouseId', 'firstName', 'lastName', 'email', 'phoneE164'];

const resetMutation = (mutation) => ({ ...mutation, state: 'pending', error: undefined, attemptCount: 0 });

/**
 * The durable queue of an agent's writes. Each mutation has its own storage key.
 *
 * @param {() => Promise<void>} options.freeStorage Called before a failed write is repeated.
 * @param {(mutations: object[]) => void} options.onChange Called with the mutations that were stored or removed.
 */
export function createOutbox({ agentId, storage, clock, generateId, freeStorage, onChange }) {
  const prefix = getOutboxPrefix(agentId);
  // An operation decides from `mutations`, so no other may be between its write and its update of them.
  const serialize = createSerializer();
  let mutations = [];
  let lastSequence = 0;

  const listRecordMutations = (recordId) => mutations.filter((mutation) => mutation.recordId === recordId);

  function replaceMutations(removedMutations, addedMutations) {
    const removedIds = new Set(removedMutations.map((mutation) => mutation.id));
    mutations = [...mutations.filter((mutation) => !removedIds.has(mutation.id)), ...addedMutations];
    mutations.sort((first, second) => first.sequence - second.sequence);
    onChange(removedMutations);
  }

  async function storeMutations(changedMutations) {
    if (changedMutations.length === 0) return;
    const pairs = changedMutations.map((mutation) => [prefix + mutation.id, JSON.stringify(mutation)]);
    await storage.multiSet(pairs).catch(async () => {
      await freeStorage();
      await storage.multiSet(pairs);
    });
    replaceMutations(changedMutations, changedMutations);
  }

  async function removeMutations(removedMutations) {
    if (removedMutations.length === 0) return;
    await storage.multiRemove(removedMutations.map((mutation) => prefix + mutation.id));
    replaceMutations(removedMutations, []);
  }

  function createMutation({ type, recordId, body }, sequence) {
    return { id: generateId(), sequence, type, recordId, body, createdAt: clock.getTimestamp(), state: 'pending' };
  }

  /** Returns the mutations to store for `write`. An edit repairs the refused mutation of the same record. */
  function planWrite(write) {
    const put = listRecordMutations(write.recordId).find((mutation) => getMutationType(mutation).kind === 'put');
    if (put?.state === 'failed' && put.type === write.type) return [resetMutation({ ...put, body: write.body })];

    const mutation = createMutation(write, ++lastSequence);
    if (!put || write.type !== 'patchVisitor') return [mutation];
    const corrections = pickFields(write.body, CORRECTABLE_VISITOR_FIELDS);
    // The patch is kept too, because the server may already hold the uncorrected visitor.
    return [resetMutation({ ...put, body: { ...put.body, ...corrections } }), mutation];
  }

  /** A deletion makes the record's earlier mutations pointless once one of them blocks it. */
  function listSupersededMutations(write) {
    if (getMutationType(write).kind !== 'delete') return [];
    const earlierMutations = listRecordMutations(write.recordId);
    const isBlocked = earlierMutations.some((mutation) => mutation.state === 'failed' || isPhotoUpload(mutation));
    return isBlocked ? earlierMutations : [];
  }

  return {
    listMutations: () => mutations,
    removeMutations: serialize(removeMutations),

    async loadMutations() {
      const keys = await listKeys(storage, prefix);
      const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
      const loadedMutations = pairs.flatMap(([, value]) => {
        try {
          return [JSON.parse(value)];
        } catch (error) {
          console.warn('An outbox entry is unreadable, and stays in storage', error.name);
          return [];
        }
      });
      replaceMutations([], loadedMutations);
      lastSequence = Math.max(0, mutations.at(-1)?.sequence ?? 0);
    },

    /** Stores `writes`, each `{ type, recordId, body? }`, together. Resolves once they are durable. */
    enqueueMutations: serialize(async (writes) => {
      const supersededMutations = writes.flatMap(listSupersededMutations);
      await storeMutations(writes.flatMap(planWrite));
      await removeMutations(supersededMutations);
    }),

    /** Stores `writes` ahead of every other mutation. */
    prependMutations: serialize((writes) => {
      const firstSequence = Math.min(0, mutations[0]?.sequence ?? 0) - writes.length;
      return storeMutations(writes.map((write, index) => createMutation(write, firstSequence + index)));
    }),

    /** Records the outcome of an upload, unless the mutation was corrected or removed since `mutation` was read. */
    updateMutation: serialize(async (mutation, changes) => {
      if (!mutations.includes(mutation)) return;
      const updatedMutation = { ...mutation, ...changes };
      // On full storage the outcome stays in memory, so a refused mutation does not hold back the others.
      await storeMutations([updatedMutation]).catch(() => replaceMutations([mutation], [updatedMutation]));
    }),

    /** Makes the failed mutations that match `predicate` pending again. */
    retryMutations: serialize((predicate) =>
      storeMutations(
        mutations.filter((mutation) => mutation.state === 'failed' && predicate(mutation)).map(resetMutation),
      ),
    ),
  };
}
