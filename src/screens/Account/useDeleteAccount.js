import { useMutation, useMutationState } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { useApi } from '../../hooks/useRuntime';
import { eraseAccount } from '../../redux/actions/sessionActions';

const MUTATION_KEY = ['deleteAccount'];

/** Returns `deleteAccount(headers)`, which deletes the account on the server and then on the device. */
export default function useDeleteAccount() {
  const api = useApi();
  const dispatch = useDispatch();

  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (headers) => api.request('DELETE', '/account', { headers }),
    onSuccess: () => dispatch(eraseAccount()),
  }).mutateAsync;
}

/** Whether an account was deleted on this device since the last login or launch. */
export function useWasAccountDeleted() {
  return useMutationState({ filters: { mutationKey: MUTATION_KEY, status: 'success' } }).length > 0;
}
