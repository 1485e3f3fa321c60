import { eraseAccount, logOut, restoreSession } from './sessionActions';
import { storeMutations } from '../../../test/outbox';
import { createFakeFileStore } from '../../../test/photos.fake';
import { TEST_TIME } from '../../../test/records';
import { createFakeStorage } from '../../../test/storage.fake';
import { createTokenStore } from '../../api/tokenStore';
import { getAgentPrefix, removeKeys } from '../../sync/storageKeys';
import { savePinHash } from '../pinCache';
import { createAppStore } from '../store';

const AGENT_ID = 'agent-1';
const SESSION_ENDINGS = [
  ['a logout', logOut],
  ['an account deletion', eraseAccount],
];

function createTestStore() {
  const services = {
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    fileStore: createFakeFileStore(),
  };
  const engine = {
    eraseReplica: jest.fn(),
    eraseAgentData: () => removeKeys(services.storage, getAgentPrefix(AGENT_ID)),
  };
  const store = createAppStore({
    services,
    tokenStore: createTokenStore(services.secureStorage),
    clock: { loadOffset: jest.fn() },
    sync: { getEngine: () => engine },
  });
  return { store, ...services };
}

test.each([...SESSION_ENDINGS, ['a new installation', restoreSession]])(
  'removes the cached PIN hash on %s',
  async (_, createAction) => {
    const { store, secureStorage } = createTestStore();
    await savePinHash(secureStorage, AGENT_ID, 'sha256:salt:digest');

    await store.dispatch(createAction());

    expect([...secureStorage.items]).toEqual([]);
  },
);

test.each(SESSION_ENDINGS)('clears the export and the image cache on %s', async (_, createAction) => {
  const { store, fileStore } = createTestStore();

  await store.dispatch(createAction());

  expect(fileStore.clearCaches).toHaveBeenCalled();
});

test.each([
  ['a logout', logOut, ['own-unsent', 'other-unsent']],
  ['an account deletion', eraseAccount, ['other-unsent']],
])('keeps only the photos of a remaining outbox on %s', async (_, createAction, expectedPhotoIds) => {
  const { store, storage, fileStore } = createTestStore();
  ['downloaded', 'own-unsent', 'other-unsent'].forEach((photoId) => fileStore.storedTimes.set(photoId, TEST_TIME));
  storeMutations(storage, AGENT_ID, [{ type: 'uploadPhoto', recordId: 'own-unsent' }]);
  storeMutations(storage, 'agent-2', [{ type: 'uploadPhoto', recordId: 'other-unsent' }]);

  await store.dispatch(createAction());

  expect([...fileStore.storedTimes.keys()]).toEqual(expectedPhotoIds);
});
