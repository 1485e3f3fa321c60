export const KIOSK_LOCKED = 'kiosk/locked';
export const KIOSK_UNLOCKED = 'kiosk/unlocked';
