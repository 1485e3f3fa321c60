import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import PinPad from './PinPad';
import Button from '../../components/ui/Button';
import { useClock } from '../../hooks/useRuntime';
import { formatCountdown, getRemainingPinDelay } from '../../lib/kioskPin';
import { checkPin } from '../../redux/actions/kioskActions';

const COUNTDOWN_INTERVAL_MS = 1_000;

/** Asks for the agent's PIN, and counts down the delay after too many wrong ones. */
export default function PinCheck({ onAccepted, onForgotten }) {
  const dispatch = useDispatch();
  const clock = useClock();
  const failures = useSelector((state) => state.kiosk.pinFailures);
  const [now, setNow] = useState(clock.getTime);
  const [isRejected, setIsRejected] = useState(false);
  const remainingDelay = getRemainingPinDelay(failures, now);
  const isDelayed = remainingDelay > 0;

  useEffect(() => {
    if (!isDelayed) return undefined;
    const timer = setInterval(() => setNow(clock.getTime()), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, isDelayed]);

  async function submitPin(pin) {
    if (await dispatch(checkPin(pin))) return onAccepted();
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
    setNow(clock.getTime());
    setIsRejected(true);
  }

  return (
    <PinPad
      title={isDelayed ? 'Too many wrong PINs' : 'Enter your PIN'}
      message={isDelayed ? `Try again in ${formatCountdown(remainingDelay)}.` : 'Only the host can leave the kiosk.'}
      error={isRejected && !isDelayed ? 'That PIN isn’t right.' : undefined}
      disabled={isDelayed}
      onComplete={submitPin}
    >
      <Button variant="text" label="Forgot PIN?" onPress={onForgotten} />
    </PinPad>
  );
}
