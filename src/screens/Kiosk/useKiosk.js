import { createContext, useContext } from 'react';

export const KioskContext = createContext(null);

/**
 * Returns what the running kiosk shows: `{ lock, openHouse, listing, questions, practiceState, qrCodeProblem, signInUrl }`.
 * `openHouse` and `listing` are undefined after a restart that follows their deletion. `signInUrl` is undefined
 * while there is a `qrCodeProblem`.
 */
export default function useKiosk() {
  return useContext(KioskContext);
}
