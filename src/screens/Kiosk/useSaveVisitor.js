import { useState } from 'react';

import useKiosk from './useKiosk';
import { useClock, useSyncEngine } from '../../hooks/useRuntime';
import { generateId } from '../../lib/ids';
import { isPracticeRun } from '../../lib/kiosk';

/**
 * Returns `saveVisitor(values)`, which resolves to `{ isPractice }` once the visitor is durable, and rejects when
 * storage fails. Every call from one component uses the same visitor id.
 */
export default function useSaveVisitor() {
  const { lock, openHouse } = useKiosk();
  const engine = useSyncEngine();
  const clock = useClock();
  const [visitorId] = useState(generateId);

  return async function saveVisitor(values) {
    if (isPracticeRun(lock, openHouse, clock.getTime())) return { isPractice: true };
    const body = { ...values, openHouseId: lock.openHouseId, createdAt: clock.getTimestamp() };
    await engine.enqueueMutations([{ type: 'putVisitor', recordId: visitorId, body }]);
    return { isPractice: false };
  };
}
