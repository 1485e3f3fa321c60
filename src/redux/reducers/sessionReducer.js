import { LOGGED_IN, LOGGED_OUT, SESSION_EXPIRED } from '../types/sessionTypes';

// An expired session keeps its agent, so that a running kiosk keeps saving visitors.
const INITIAL_STATE = { agentId: null, isExpired: false };

export default function sessionReducer(state = INITIAL_STATE, action) {
  switch (action.type) {
    case LOGGED_IN:
      return { agentId: action.agentId, isExpired: false };
    case SESSION_EXPIRED:
      return { ...state, isExpired: true };
    case LOGGED_OUT:
      return INITIAL_STATE;
    default:
      return state;
  }
}
