import { useCallback, useEffect, useRef } from 'react';

/** Calls `onTimeout` once `timeoutMs` after mounting or the last call of the returned `restartTimer`, which renders nothing. */
export default function useIdleTimer(timeoutMs, onTimeout) {
  const timer = useRef();
  const latestHandler = useRef(onTimeout);

  useEffect(() => {
    latestHandler.current = onTimeout;
  });

  const restartTimer = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => latestHandler.current(), timeoutMs);
  }, [timeoutMs]);

  useEffect(() => {
    restartTimer();
    return () => clearTimeout(timer.current);
  }, [restartTimer]);

  return restartTimer;
}
