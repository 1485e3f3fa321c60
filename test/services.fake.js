import { createFakeFileStore, createFakePhotoPicker } from './photos.fake';
import { TEST_TIME } from './records';
import { API_URL } from './server.fake';
import { createFakeStorage } from './storage.fake';
import { createFakeBilling } from '../dev/billing.fake';
import DateTimePicker from '../src/services/DateTimePicker';

const createAsyncMock = (result) => jest.fn(async () => result);

export function createFakeServices(server) {
  const networkListeners = new Set();

  return {
    apiUrl: API_URL,
    fetch: server.fetch,
    getDeviceTime: () => TEST_TIME,
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    billing: createFakeBilling(),
    browserAuthentication: { redirectUri: 'doorbook://auth', openAuthorization: createAsyncMock(null) },
    DateTimePicker,
    fileStore: createFakeFileStore(server),
    photoPicker: createFakePhotoPicker(),
    print: { printHtml: createAsyncMock(), readCachedImage: createAsyncMock() },
    share: { copyText: createAsyncMock(), shareLink: createAsyncMock(), shareCsvFile: createAsyncMock() },
    system: { openSettings: createAsyncMock(), openUrl: createAsyncMock() },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
      setConnected(isConnected) {
        server.isOffline = !isConnected;
        networkListeners.forEach((listener) => listener(isConnected));
      },
    },
  };
}
