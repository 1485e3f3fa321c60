import { eraseAccount, logOut, restoreSession } from './sessionActions';
import { createFakeStorage } from '../../../test/storage.fake';
import { createTokenStore } from '../../api/tokenStore';
import { savePinHash } from '../pinCache';
import { createAppStore } from '../store';

test.each([
  ['a sign-out', logOut],
  ['an account deletion', eraseAccount],
  ['a new installation', restoreSession],
])('removes the cached PIN hash on %s', async (_, createAction) => {
  const secureStorage = createFakeStorage();
  const store = createAppStore({
    services: { storage: createFakeStorage(), secureStorage, fileStore: { deleteAllFiles: jest.fn() } },
    tokenStore: createTokenStore(secureStorage),
    clock: { loadOffset: jest.fn() },
    sync: { getEngine: () => ({ eraseReplica: jest.fn(), eraseAgentData: jest.fn() }) },
  });
  await savePinHash(secureStorage, 'agent-1', 'sha256:salt:digest');

  await store.dispatch(createAction());

  expect([...secureStorage.items]).toEqual([]);
});
