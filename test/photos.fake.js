import { randomUUID } from 'node:crypto';

import { TEST_TIME } from './records';

export const buildPickedPhoto = () => ({ id: randomUUID(), width: 1600, height: 1067 });

/** `storedTimes` maps the id of each stored photo to when it was stored. */
export function createFakeFileStore(server) {
  const storedTimes = new Map();
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach((listener) => listener());

  return {
    storedTimes,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getPhotoUri: (photoId) => (storedTimes.has(photoId) ? `file:///photos/${photoId}.jpg` : undefined),
    listPhotos: async () => [...storedTimes].map(([id, storedAt]) => ({ id, storedAt })),
    readPhotoDataUri: jest.fn(async (photoId) =>
      storedTimes.has(photoId) ? 'data:image/jpeg;base64,/9j/' : undefined,
    ),
    deletePhoto: jest.fn(async (photoId) => {
      storedTimes.delete(photoId);
      notifyListeners();
    }),
    downloadPhoto: jest.fn(async (photoId) => {
      if (server.isOffline) throw new TypeError('Network request failed');
      storedTimes.set(photoId, TEST_TIME);
      notifyListeners();
    }),
    async uploadPhoto(_photoId, url, { headers, fields }) {
      const response = await server.fetch(url, { method: 'POST', headers, body: JSON.stringify(fields) });
      return { status: response.status, text: await response.text() };
    },
    writeExport: jest.fn(async (fileName) => `file:///exports/${fileName}`),
    clearCaches: jest.fn(async () => {}),
  };
}

/** Picks one new photo, unless a test sets another result on the `pickPhotos` mock. */
export function createFakePhotoPicker() {
  return { pickPhotos: jest.fn(async () => ({ status: 'picked', photos: [buildPickedPhoto()] })) };
}
