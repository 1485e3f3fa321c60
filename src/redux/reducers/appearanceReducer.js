import { APPEARANCE_SET } from '../types/appearanceTypes';

/** The state is 'system', 'light' or 'dark'. */
export default function appearanceReducer(state = 'system', action) {
  return action.type === APPEARANCE_SET ? action.appearance : state;
}
