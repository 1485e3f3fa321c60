import { useState } from 'react';
import { useDispatch } from 'react-redux';

import useKiosk from './useKiosk';
import { useClock, useSyncEngine } from '../../hooks/useRuntime';
import { generateId } from '../../lib/ids';
import { getPracticeState } from '../../lib/kiosk';
import { endPracticeRun } from '../../redux/actions/kioskActions';

/**
 * Returns `saveVisitor(values)`, which resolves to `{ practiceState }` once the visitor is durable, and rejects when
 * storage fails. Every call from one component uses the same visitor id.
 */
export default function useSaveVisitor() {
  const dispatch = useDispatch();
  const { lock, openHouse } = useKiosk();
  const engine = useSyncEngine();
  const clock = useClock();
  const [visitorId] = useState(generateId);

  return async function saveVisitor(values) {
    const practiceState = getPracticeState(lock, openHouse, clock.getTime());
    if (practiceState === 'active') return { practiceState };
    const body = { ...values, openHouseId: lock.openHouseId, createdAt: clock.getTimestamp() };
    await engine.enqueueMutations([{ type: 'putVisitor', recordId: visitorId, body }]);
    if (practiceState === 'over') dispatch(endPracticeRun());
    return { practiceState };
  };
}
