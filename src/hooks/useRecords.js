import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useSyncEngine } from './useRuntime';
import { indexQuestions } from '../lib/answers';
import { groupBy } from '../lib/objects';
import { BULK_COLLECTIONS, getCollectionKey } from '../sync/collections';

// Each hook returns the replica with the outbox applied. An unchanged record keeps its identity.

function useView(collection, select) {
  const engine = useSyncEngine();
  return useQuery({
    queryKey: getCollectionKey(engine.agentId, collection),
    queryFn: () => engine.loadView(collection),
    initialData: BULK_COLLECTIONS.includes(collection) ? undefined : () => engine.getView(collection),
    staleTime: Infinity,
    select,
  }).data;
}

/** Returns a Map by id. `visitors`, `emailMessages` and `suppressions` are undefined until they have loaded. */
export function useCollection(collection) {
  return useView(collection);
}

/** Returns undefined for a record that does not exist, or was deleted while its screen is open. */
export function useRecord(collection, recordId) {
  return useView(
    collection,
    useCallback((records) => records.get(recordId), [recordId]),
  );
}

const groupsByView = new WeakMap();

/** Returns `visitors` or `emailMessages` as a Map from open house id to a list; undefined until loaded. */
export function useRecordsByOpenHouse(collection) {
  const records = useCollection(collection);
  if (records && !groupsByView.has(records)) {
    groupsByView.set(
      records,
      groupBy(records.values(), (record) => record.openHouseId),
    );
  }
  return groupsByView.get(records);
}

/** Returns a Map, by id, of every active and archived question. */
export function useQuestionIndex() {
  const questionSets = useCollection('questionSets');
  const archivedQuestions = useCollection('archivedQuestions');
  return useMemo(() => indexQuestions(questionSets, archivedQuestions), [questionSets, archivedQuestions]);
}
