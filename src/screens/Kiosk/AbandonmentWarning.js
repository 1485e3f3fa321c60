import { useEffect, useState } from 'react';

import useIdleTimer from './useIdleTimer';
import Dialog from '../../components/ui/Dialog';
import { formatCount } from '../../lib/text';

export const WARNING_DURATION_MS = 15_000;

const ACTIONS = [{ label: 'I’m still here' }, { label: 'Start over', value: 'clear' }];

export default function AbandonmentWarning({ onContinue, onClear }) {
  const [remainingSeconds, setRemainingSeconds] = useState(WARNING_DURATION_MS / 1000);
  useIdleTimer(WARNING_DURATION_MS, onClear);

  useEffect(() => {
    const timer = setInterval(() => setRemainingSeconds((seconds) => Math.max(1, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Dialog
      title="Still there?"
      message={`To keep your details private, this form clears in ${formatCount(remainingSeconds, 'second')}.`}
      icon="time-outline"
      actions={ACTIONS}
      onChoose={(choice) => (choice === 'clear' ? onClear() : onContinue())}
    />
  );
}
