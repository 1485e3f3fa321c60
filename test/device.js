import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';

import { createFakeStorage } from './storage.fake';
import { createApiClient } from '../src/api/client';
import { createTokenStore } from '../src/api/tokenStore';
import { createClock } from '../src/sync/clock';
import { createSyncEngine } from '../src/sync/engine';

/** Makes every call hang once `isAlive` is false, as it would after the process has been killed. */
function guardCalls(target, isAlive) {
  return new Proxy(target, {
    get:
      (_, name) =>
      (...args) =>
        isAlive() ? target[name](...args) : new Promise(() => {}),
  });
}

/**
 * The app's API client and sync engine without any screen, on storage in memory.
 * `engine`, `clock` and `tokenStore` are replaced by each `launchApp`.
 */
export async function createDevice({
  apiUrl,
  session,
  fetch,
  uploadFile,
  getDeviceTime,
  storage = createFakeStorage(),
}) {
  const secureStorage = createFakeStorage();
  await createTokenStore(secureStorage).saveTokens(session);
  let launchCount = 0;

  const device = {
    storage,
    secureStorage,
    /** The codes with which the server has refused the session. */
    sessionErrorCodes: [],

    async launchApp() {
      device.killApp();
      const launchNumber = launchCount;
      const isAlive = () => launchNumber === launchCount;
      const launchStorage = guardCalls(storage, isAlive);
      const clock = createClock({ storage: launchStorage, getDeviceTime });
      const tokenStore = createTokenStore(guardCalls(secureStorage, isAlive));
      const api = createApiClient({
        baseUrl: apiUrl,
        fetch,
        uploadFile,
        tokenStore,
        onSessionExpired: (code) => device.sessionErrorCodes.push(code),
        onResponse: ({ isReachable, serverTime }) => {
          clock.recordServerTime(serverTime);
          engine.setOnline(isReachable);
        },
      });
      const queryClient = new QueryClient({
        defaultOptions: { queries: { gcTime: Infinity, structuralSharing: false } },
      });
      const engine = createSyncEngine({
        agentId: session.agent.id,
        api,
        storage: launchStorage,
        clock,
        queryClient,
        generateId: randomUUID,
      });
      Object.assign(device, { engine, clock, tokenStore });
      await Promise.all([tokenStore.loadTokens(), clock.loadOffset()]);
      await engine.startEngine(session.agent);
    },

    /** Replaces the session with another of the same agent, as the login after an expiry does. */
    async logIn(newSession) {
      await device.tokenStore.saveTokens(newSession);
      await device.launchApp();
    },

    killApp() {
      launchCount += 1;
      device.engine?.stopEngine();
    },

    write: (...writes) => device.engine.enqueueMutations(writes),
    listMutations: () => device.engine.getStatus().mutations,
    listRecords: async (collection) => [...(await device.engine.loadView(collection)).values()],
  };
  return device;
}
