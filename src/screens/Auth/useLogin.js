import { useDispatch } from 'react-redux';

import { useApi } from '../../hooks/useRuntime';
import { completeLogin } from '../../redux/actions/sessionActions';

/** Returns `logIn(path, body)`, which posts to one of the routes that answer with a session, and enters the app. */
export default function useLogin() {
  const api = useApi();
  const dispatch = useDispatch();

  return async function logIn(path, body) {
    await dispatch(completeLogin(await api.requestPublic('POST', path, { body })));
  };
}
