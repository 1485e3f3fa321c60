import { useEffect, useState } from 'react';

import { useClock } from './useRuntime';

const TICK_INTERVAL_MS = 15_000;

/** Returns the time in epoch milliseconds, and renders again often enough for statuses to stay right. */
export default function useNow() {
  const clock = useClock();
  const [now, setNow] = useState(clock.getTime);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTime()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return now;
}
