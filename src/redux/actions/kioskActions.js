import { dispatchDurably } from '../persistence';
import { KIOSK_LOCKED, KIOSK_UNLOCKED } from '../types/kioskTypes';

/** The lock is stored before the kiosk appears, so a restart cannot escape it. */
export const lockKiosk = (lock) => dispatchDurably({ type: KIOSK_LOCKED, lock });
export const unlockKiosk = () => ({ type: KIOSK_UNLOCKED });
