import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAgent } from '../../hooks/useAgent';
import useExclusiveAction from '../../hooks/useExclusiveAction';
import { useApi } from '../../hooks/useRuntime';
import { describeError } from '../../lib/errorMessages';
import { resetPin } from '../../redux/actions/kioskActions';

// The agent typed only a password, so a refused login means a wrong password.
const describeResetError = (error) =>
  describeError(error.code === 'invalid_credentials' ? { code: 'wrong_password' } : error);

/** The requests of a PIN reset, one at a time. Each calls its `onSuccess` or sets `error`. */
export default function usePinReset(pinHash) {
  const dispatch = useDispatch();
  const api = useApi();
  const { email } = useAgent();
  const [busyRequest, runAction] = useExclusiveAction();
  const [error, setError] = useState();

  const runRequest = (name, sendRequest, onSuccess) =>
    runAction(name, () => {
      setError(undefined);
      return sendRequest().then(onSuccess, (requestError) => setError(describeResetError(requestError)));
    });

  return {
    busyRequest,
    error,
    setError,
    submitCredential: (credential, onSuccess) =>
      runRequest('reset', () => dispatch(resetPin(credential, pinHash)), onSuccess),
    sendCode: (onSuccess) => runRequest('email', () => api.request('POST', '/account/pin-reset-code'), onSuccess),
    sendPasswordLink: (onSuccess) =>
      runRequest('email', () => api.requestPublic('POST', '/auth/forgot-password', { body: { email } }), onSuccess),
  };
}
