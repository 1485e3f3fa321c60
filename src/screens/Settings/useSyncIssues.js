import { useMemo } from 'react';

import { useCollection } from '../../hooks/useRecords';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { classifyMutations } from '../../lib/syncIssues';

const NO_RECORDS = new Map();

/** Returns the outbox as classifyMutations splits it. */
export default function useSyncIssues() {
  const mutations = useSyncStatus((status) => status.mutations);
  const agents = useCollection('agents');
  const listings = useCollection('listings');
  const photos = useCollection('photos');
  const questionSets = useCollection('questionSets');
  const emailTemplates = useCollection('emailTemplates');
  const openHouses = useCollection('openHouses');
  const visitors = useCollection('visitors') ?? NO_RECORDS;

  return useMemo(
    () =>
      classifyMutations(mutations, { agents, listings, photos, questionSets, emailTemplates, openHouses, visitors }),
    [agents, emailTemplates, listings, mutations, openHouses, photos, questionSets, visitors],
  );
}
