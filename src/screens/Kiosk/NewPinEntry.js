import { useState } from 'react';

import PinPad from './PinPad';
import { hashPin } from '../../lib/kioskPin';

/** Asks for a PIN twice, and calls `onComplete(pinHash)` when both entries match. */
export default function NewPinEntry({ title, onComplete }) {
  const [firstPin, setFirstPin] = useState(null);
  const [error, setError] = useState();

  async function handleEntry(pin) {
    if (pin === firstPin) return onComplete(await hashPin(pin));
    setError(firstPin ? 'Those didn’t match. Please start again.' : undefined);
    setFirstPin(firstPin ? null : pin);
  }

  return (
    <PinPad
      title={firstPin ? 'Enter it again' : title}
      message={firstPin ? 'To be sure there’s no typo.' : 'You’ll need it to leave the kiosk.'}
      error={error}
      onComplete={handleEntry}
    />
  );
}
