import { createContext, useContext } from 'react';

export const KioskContext = createContext(null);

/**
 * Returns what the running kiosk shows: `{ lock, openHouse, listing, questions, isPractice, qrCodeProblem }`.
 * `openHouse` and `listing` are undefined after a restart that follows their deletion.
 */
export default function useKiosk() {
  return useContext(KioskContext);
}
