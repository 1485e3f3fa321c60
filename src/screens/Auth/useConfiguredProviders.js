import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../hooks/useRuntime';
import { selectProviders } from '../../lib/identityProviders';

const RETRY_INTERVAL_MS = 5_000;

/** Returns the providers that the server has configured. It keeps asking while the server is unreachable. */
export default function useConfiguredProviders() {
  const api = useApi();
  const { data, errorUpdateCount, refetch } = useQuery({
    queryKey: ['serverSettings'],
    queryFn: () => api.requestPublic('GET', '/settings'),
    refetchInterval: ({ state }) => (state.data ? false : RETRY_INTERVAL_MS),
  });

  return {
    providers: selectProviders(data?.identityProviders),
    isUnreachable: !data && errorUpdateCount > 0,
    refetch,
  };
}
