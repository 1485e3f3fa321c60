import { getTimestamp } from './records';
import { getOutboxPrefix } from '../src/sync/storageKeys';

/** Returns a mutation that puts `record`, failed when there is an `errorCode`. */
export function buildPut(type, { id, syncVersion, ...body }, errorCode) {
  return { type, recordId: id, body, state: errorCode ? 'failed' : 'pending', error: errorCode && { code: errorCode } };
}

/** Writes `mutations` to the fake `storage` as the outbox of `agentId`. */
export function storeMutations(storage, agentId, mutations) {
  mutations.forEach((mutation, index) => {
    const storedMutation = { id: `mutation-${index}`, sequence: index + 1, createdAt: getTimestamp(), ...mutation };
    storage.items.set(getOutboxPrefix(agentId) + storedMutation.id, JSON.stringify(storedMutation));
  });
}
