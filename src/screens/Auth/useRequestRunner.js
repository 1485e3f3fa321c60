import { useRef, useState } from 'react';

/**
 * Runs one online request at a time. `runRequest(name, sendRequest)` does nothing while another runs.
 * `busyName` is the name of the running request, and `error` is what the last one threw.
 */
export default function useRequestRunner() {
  const [busyName, setBusyName] = useState(null);
  const [error, setError] = useState(null);
  const isRunning = useRef(false);

  async function runRequest(name, sendRequest) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusyName(name);
    setError(null);
    try {
      await sendRequest();
    } catch (requestError) {
      setError(requestError);
    } finally {
      isRunning.current = false;
      setBusyName(null);
    }
  }

  return { runRequest, busyName, error, clearError: () => setError(null) };
}
