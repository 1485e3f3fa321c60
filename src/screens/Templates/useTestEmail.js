import { useState } from 'react';

import { useAgent } from '../../hooks/useAgent';
import useExclusiveAction from '../../hooks/useExclusiveAction';
import useFeedback from '../../hooks/useFeedback';
import { useApi } from '../../hooks/useRuntime';
import { describeError } from '../../lib/errorMessages';

/** Sends a template, saved or not, to the agent's login address. It needs a connection. */
export default function useTestEmail() {
  const api = useApi();
  const { email } = useAgent();
  const { showToast } = useFeedback();
  const [errorMessage, setErrorMessage] = useState();
  const [runningAction, runAction] = useExclusiveAction();

  async function requestTestEmail(template) {
    setErrorMessage(undefined);
    try {
      await api.request('POST', '/test-emails', { body: template });
      showToast(`Test sent to ${email}`);
    } catch (error) {
      setErrorMessage(`The test wasn’t sent. ${describeError(error)}`);
    }
  }

  return {
    isSending: runningAction !== null,
    errorMessage,
    sendTestEmail: (template) => runAction('send', () => requestTestEmail(template)),
  };
}
