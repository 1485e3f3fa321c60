import { combineReducers } from 'redux';

import appearance from './appearanceReducer';
import kiosk from './kioskReducer';
import session from './sessionReducer';
import tour from './tourReducer';
import { STATE_RESTORED } from '../types/sessionTypes';

const combinedReducer = combineReducers({ appearance, kiosk, session, tour });

export default function rootReducer(state, action) {
  return combinedReducer(action.type === STATE_RESTORED ? action.state : state, action);
}
