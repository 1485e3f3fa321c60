import { useContext } from 'react';

import RuntimeContext from '../services/RuntimeContext';

export const useRuntime = () => useContext(RuntimeContext);
export const useServices = () => useRuntime().services;
/** The HTTP client, for online-only hooks. Record edits go through useWrite. */
export const useApi = () => useRuntime().api;
/** The server-corrected clock: `getTime()` and `getTimestamp()`. */
export const useClock = () => useRuntime().clock;
export const useSyncEngine = () => useRuntime().sync.getEngine();
