import { KIOSK_LOCKED, KIOSK_UNLOCKED } from '../types/kioskTypes';
import { LOGGED_OUT } from '../types/sessionTypes';

// `lock` is `{ openHouseId, mode: 'form' | 'slideshow' | 'qrCode', isPractice }` while visitors hold the device.
const INITIAL_STATE = { lock: null };

export default function kioskReducer(state = INITIAL_STATE, action) {
  switch (action.type) {
    case KIOSK_LOCKED:
      return { ...state, lock: action.lock };
    case KIOSK_UNLOCKED:
    case LOGGED_OUT:
      return { ...state, lock: null };
    default:
      return state;
  }
}
