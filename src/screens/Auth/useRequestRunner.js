import { useState } from 'react';

import useExclusiveAction from '../../hooks/useExclusiveAction';

/** useExclusiveAction for online requests. `error` is what the last `runRequest(name, sendRequest)` threw. */
export default function useRequestRunner() {
  const [runningName, runAction] = useExclusiveAction();
  const [error, setError] = useState(null);

  const runRequest = (name, sendRequest) =>
    runAction(name, async () => {
      setError(null);
      try {
        await sendRequest();
      } catch (requestError) {
        setError(requestError);
      }
    });

  return { runRequest, runningName, error, clearError: () => setError(null) };
}
