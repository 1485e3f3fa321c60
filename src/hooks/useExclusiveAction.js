import { useCallback, useRef, useState } from 'react';

/** Returns `[runningName, runAction]`. `runAction(name, action)` does nothing while another action is running. */
export default function useExclusiveAction() {
  const [runningName, setRunningName] = useState(null);
  const isRunning = useRef(false);

  const runAction = useCallback(async (name, action) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningName(name);
    try {
      await action();
    } finally {
      isRunning.current = false;
      setRunningName(null);
    }
  }, []);

  return [runningName, runAction];
}
