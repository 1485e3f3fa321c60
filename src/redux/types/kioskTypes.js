export const KIOSK_LOCKED = 'kiosk/locked';
export const KIOSK_UNLOCKED = 'kiosk/unlocked';
export const PRACTICE_RUN_ENDED = 'kiosk/practiceRunEnded';
export const PIN_ACCEPTED = 'kiosk/pinAccepted';
export const PIN_REJECTED = 'kiosk/pinRejected';
export const PINNING_TIP_SEEN = 'kiosk/pinningTipSeen';
