import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import useFeedback from '../../hooks/useFeedback';
import { useClock, useSyncEngine } from '../../hooks/useRuntime';
import useWrite from '../../hooks/useWrite';
import { STORAGE_FAILURE_MESSAGE } from '../../lib/errorMessages';
import { getOpenHouseStatus } from '../../lib/openHouse';
import { lockKiosk, markPinningTipSeen } from '../../redux/actions/kioskActions';

export const PINNING_TIP =
  Platform.OS === 'android'
    ? 'Your PIN locks Doorbook. To lock the rest of this device, turn on App pinning in Settings › Security, then open recent apps, tap Doorbook’s icon and choose Pin.'
    : 'Your PIN locks Doorbook. To lock the rest of this device, turn on Guided Access in Settings › Accessibility, then triple-click the side or top button in the kiosk.';

/** Returns `enterKiosk(lock)`, which shows the one-time tip, starts the open house and locks the app. */
export default function useLockKiosk() {
  const dispatch = useDispatch();
  const hasSeenPinningTip = useSelector((state) => state.kiosk.hasSeenPinningTip);
  const { showDialog, showToast } = useFeedback();
  const engine = useSyncEngine();
  const clock = useClock();
  const write = useWrite();

  return useCallback(
    async (lock) => {
      if (!hasSeenPinningTip) {
        const actions = [{ label: 'Got it' }];
        await showDialog({ title: 'Keep visitors in Doorbook', message: PINNING_TIP, icon: 'lock-closed', actions });
        dispatch(markPinningTipSeen());
      }

      const openHouse = engine.getView('openHouses').get(lock.openHouseId);
      if (!openHouse) return showToast('This open house was deleted.', 'warning');
      if (!lock.isPractice && !openHouse.startedAt && getOpenHouseStatus(openHouse, clock.getTime()) !== 'ended') {
        const body = { occurredAt: clock.getTimestamp() };
        if (!(await write({ type: 'startOpenHouse', recordId: openHouse.id, body }))) return;
      }
      await dispatch(lockKiosk(lock)).catch(() => showToast(STORAGE_FAILURE_MESSAGE, 'danger'));
    },
    [clock, dispatch, engine, hasSeenPinningTip, showDialog, showToast, write],
  );
}
