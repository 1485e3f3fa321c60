import { useRef, useState } from 'react';

import { useAgent } from '../../hooks/useAgent';
import useFeedback from '../../hooks/useFeedback';
import { useApi } from '../../hooks/useRuntime';
import { describeError } from '../../lib/errorMessages';

/** Sends a template, saved or not, to the agent's login address. It needs a connection. */
export default function useTestEmail() {
  const api = useApi();
  const { email } = useAgent();
  const { showToast } = useFeedback();
  const [status, setStatus] = useState({ isSending: false });
  const isInFlight = useRef(false);

  async function sendTestEmail(template) {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setStatus({ isSending: true });
    try {
      await api.request('POST', '/test-emails', { body: template });
      setStatus({ isSending: false });
      showToast(`Test sent to ${email}`);
    } catch (error) {
      setStatus({ isSending: false, errorMessage: `The test wasn’t sent. ${describeError(error)}` });
    } finally {
      isInFlight.current = false;
    }
  }

  return { ...status, sendTestEmail };
}
