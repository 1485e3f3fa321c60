import { LOGGED_IN } from '../types/sessionTypes';
import { TOUR_FINISHED, TOUR_STARTED } from '../types/tourTypes';

// The tour is active from an installation or a sign-up until it is finished or skipped.
const INITIAL_STATE = { isActive: true };

export default function tourReducer(state = INITIAL_STATE, action) {
  switch (action.type) {
    case LOGGED_IN:
      return action.isNewAccount ? { isActive: true } : state;
    case TOUR_STARTED:
      return { isActive: true };
    case TOUR_FINISHED:
      return { isActive: false };
    default:
      return state;
  }
}
