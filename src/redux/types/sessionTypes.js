export const STATE_RESTORED = 'session/stateRestored';
export const LOGGED_IN = 'session/loggedIn';
export const LOGGED_OUT = 'session/loggedOut';
export const SESSION_EXPIRED = 'session/expired';
