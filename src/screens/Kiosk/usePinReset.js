import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAgent } from '../../hooks/useAgent';
import { useApi } from '../../hooks/useRuntime';
import { describeError } from '../../lib/errorMessages';
import { resetPin } from '../../redux/actions/kioskActions';

// The agent typed only a password, so a refused login means a wrong password.
const describeResetError = (error) =>
  describeError(error.code === 'invalid_credentials' ? { code: 'wrong_password' } : error);

/** The requests of a PIN reset, one at a time. Each resolves to whether it succeeded, and a failure sets `error`. */
export default function usePinReset(pinHash) {
  const dispatch = useDispatch();
  const api = useApi();
  const { email } = useAgent();
  const isRunning = useRef(false);
  const [busyRequest, setBusyRequest] = useState(null);
  const [error, setError] = useState();

  async function runRequest(name, sendRequest) {
    if (isRunning.current) return false;
    isRunning.current = true;
    setBusyRequest(name);
    setError(undefined);
    try {
      await sendRequest();
      return true;
    } catch (requestError) {
      setError(describeResetError(requestError));
      return false;
    } finally {
      isRunning.current = false;
      setBusyRequest(null);
    }
  }

  return {
    busyRequest,
    error,
    setError,
    submitCredential: (credential) => runRequest('reset', () => dispatch(resetPin(credential, pinHash))),
    sendCode: () => runRequest('email', () => api.request('POST', '/account/pin-reset-code')),
    sendPasswordLink: () =>
      runRequest('email', () => api.requestPublic('POST', '/auth/forgot-password', { body: { email } })),
  };
}
