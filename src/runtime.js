import { QueryClient } from '@tanstack/react-query';

import { createApiClient } from './api/client';
import { createTokenStore } from './api/tokenStore';
import { generateId } from './lib/ids';
import { eraseAccount, expireSession } from './redux/actions/sessionActions';
import { createAppStore } from './redux/store';
import { createClock } from './sync/clock';
import { createSyncManager } from './sync/syncManager';

/** Builds the objects that live as long as the app, from the services that an entry point passes in. */
export function createRuntime(services) {
  const { storage } = services;
  // React Query must neither pause offline nor drop or deep-compare the replica.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', gcTime: Infinity, structuralSharing: false, retry: false },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  const clock = createClock({ storage, getDeviceTime: services.getDeviceTime });
  const tokenStore = createTokenStore(services.secureStorage);
  const api = createApiClient({
    baseUrl: services.apiUrl,
    fetch: services.fetch,
    uploadFile: services.fileStore.uploadPhoto,
    tokenStore,
    onSessionExpired: (code) => store.dispatch(code === 'account_deleted' ? eraseAccount() : expireSession()),
    onResponse: ({ isReachable, serverTime }) => {
      clock.recordServerTime(serverTime);
      sync.getEngine()?.setOnline(isReachable);
    },
  });
  const sync = createSyncManager({ api, storage, clock, queryClient, generateId });
  const store = createAppStore({ services, api, tokenStore, clock, sync });

  return { services, api, clock, queryClient, store, sync };
}
