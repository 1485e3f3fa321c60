import { useMemo } from 'react';

import useLeadRecords from './useLeadRecords';
import { useCollection } from '../../hooks/useRecords';
import { buildLeadRows, createLeadContext } from '../../lib/leadRows';

/** Returns the rows for LeadCard, of every visitor or of one open house, newest first; undefined while loading. */
export default function useLeadRows({ openHouseId } = {}) {
  const visitors = useCollection('visitors');
  const records = useLeadRecords();
  const context = useMemo(() => records && createLeadContext(records), [records]);

  return useMemo(() => {
    if (!visitors || !context) return undefined;
    const allVisitors = [...visitors.values()];
    return buildLeadRows(
      openHouseId ? allVisitors.filter((visitor) => visitor.openHouseId === openHouseId) : allVisitors,
      context,
    );
  }, [context, openHouseId, visitors]);
}
