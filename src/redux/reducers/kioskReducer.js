import {
  KIOSK_LOCKED,
  KIOSK_UNLOCKED,
  PIN_ACCEPTED,
  PIN_REJECTED,
  PINNING_TIP_SEEN,
  PRACTICE_RUN_ENDED,
} from '../types/kioskTypes';
import { LOGGED_OUT } from '../types/sessionTypes';

// `lock` is `{ openHouseId, mode: 'form' | 'slideshow' | 'qrCode', isPractice }` while visitors hold the device.
// `pinFailures` is `{ count, lastFailedAt }` after a wrong PIN.
const INITIAL_STATE = { lock: null, pinFailures: null, hasSeenPinningTip: false };

export default function kioskReducer(state = INITIAL_STATE, action) {
  switch (action.type) {
    case KIOSK_LOCKED:
      return { ...state, lock: action.lock };
    case PRACTICE_RUN_ENDED:
      return { ...state, lock: state.lock && { ...state.lock, isPractice: false } };
    case KIOSK_UNLOCKED:
    case LOGGED_OUT:
      return { ...state, lock: null, pinFailures: null };
    case PIN_ACCEPTED:
      return { ...state, pinFailures: null };
    case PIN_REJECTED:
      return { ...state, pinFailures: { count: (state.pinFailures?.count ?? 0) + 1, lastFailedAt: action.time } };
    case PINNING_TIP_SEEN:
      return { ...state, hasSeenPinningTip: true };
    default:
      return state;
  }
}
