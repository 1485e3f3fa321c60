import { useMemo } from 'react';

import { useCollection } from '../../hooks/useRecords';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { classifyMutations } from '../../lib/syncIssues';

const NO_RECORDS = new Map();

/** Returns the outbox as classifyMutations splits it. */
export default function useSyncIssues() {
  const status = useSyncStatus();
  const agents = useCollection('agents');
  const listings = useCollection('listings');
  const photos = useCollection('photos');
  const questionSets = useCollection('questionSets');
  const emailTemplates = useCollection('emailTemplates');
  const openHouses = useCollection('openHouses');
  const visitors = useCollection('visitors') ?? NO_RECORDS;

  return useMemo(
    () => classifyMutations(status, { agents, listings, photos, questionSets, emailTemplates, openHouses, visitors }),
    [agents, emailTemplates, listings, openHouses, photos, questionSets, status, visitors],
  );
}
