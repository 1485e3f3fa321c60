import useNow from './useNow';
import { useRecord } from './useRecords';
import { useSyncEngine } from './useRuntime';
import { isPremium } from '../lib/plan';

// Stands in until the next sync when the stored agent was unreadable.
const UNKNOWN_AGENT = { name: '', email: '', loginMethods: [], deletedOpenHouseMonths: [] };

/** @returns {import('../api/schema').components['schemas']['Agent']} */
export function useAgent() {
  return useRecord('agents', useSyncEngine().agentId) ?? UNKNOWN_AGENT;
}

export function useIsPremium() {
  return isPremium(useAgent(), useNow());
}
