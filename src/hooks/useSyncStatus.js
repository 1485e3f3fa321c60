import { useQuery } from '@tanstack/react-query';

import { useServices, useSyncEngine } from './useRuntime';
import { getStatusKey } from '../sync/collections';

/** Returns `select({ isOnline, hasSynced, serverSettings, mutations })`, and renders again only when it changes. */
export function useSyncStatus(select) {
  const engine = useSyncEngine();
  return useQuery({
    queryKey: getStatusKey(engine.agentId),
    queryFn: engine.getStatus,
    initialData: engine.getStatus,
    staleTime: Infinity,
    select,
  }).data;
}

export const useIsOnline = () => useSyncStatus((status) => status.isOnline);

/** Returns the number of visitors that exist only on this device. */
export const useUnsentVisitorCount = () =>
  useSyncStatus((status) => status.mutations.filter((mutation) => mutation.type === 'putVisitor').length);

/** Returns the base of every public link. */
export function usePublicUrl() {
  const { apiUrl } = useServices();
  return useSyncStatus((status) => status.serverSettings?.publicUrl ?? apiUrl);
}
