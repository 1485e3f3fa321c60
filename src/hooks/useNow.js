import { useEffect, useState } from 'react';

import { useClock } from './useRuntime';

const TICK_INTERVAL_MS = 15_000;

/** Returns the time in epoch milliseconds, and renders again often enough for statuses to stay right. */
export default function useNow() {
  const clock = useClock();
  const [now, setNow] = useState(clock.getTime);

  useEffect(() => {
    let timer;
    // Ticks fall on multiples of the interval, so all components agree, and a status changes on the minute.
    function scheduleTick(time) {
      timer = setTimeout(handleTick, TICK_INTERVAL_MS - (time % TICK_INTERVAL_MS));
    }
    function handleTick() {
      const time = clock.getTime();
      setNow(time);
      scheduleTick(time);
    }
    scheduleTick(clock.getTime());
    return () => clearTimeout(timer);
  }, [clock]);

  return now;
}
