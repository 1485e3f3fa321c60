import { useMemo } from 'react';

import useLeadRecords from './useLeadRecords';
import { useCollection } from '../../hooks/useRecords';
import { buildLeadRows, createLeadContext } from '../../lib/leadRows';

/** Returns the rows for LeadCard, of every visitor or of one open house, newest first; undefined while loading. */
export default function useLeadRows({ openHouseId } = {}) {
  const visitors = useCollection('visitors');
  const { emailMessages, openHouses, listings, questionSets, questions } = useLeadRecords() ?? {};
  const context = useMemo(
    () => openHouses && createLeadContext({ openHouses, listings, questionSets, questions }),
    [listings, openHouses, questions, questionSets],
  );

  return useMemo(() => {
    if (!visitors || !context) return undefined;
    const allVisitors = [...visitors.values()];
    return buildLeadRows(
      openHouseId ? allVisitors.filter((visitor) => visitor.openHouseId === openHouseId) : allVisitors,
      emailMessages,
      context,
    );
  }, [context, emailMessages, openHouseId, visitors]);
}
