import { useRef, useState } from 'react';

/** Returns `[isRunning, runTask]`. `runTask(task)` ignores a call while an earlier task is still running. */
export default function useSingleFlight() {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runTask(task) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [isRunning, runTask];
}
