const STORE_NAME = 'photos';

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase() {
  const request = indexedDB.open('doorbook-files');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME, { keyPath: 'id' });
  return waitForRequest(request);
}

function postForm(url, form, { headers, onProgress }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, text: request.responseText });
    request.onerror = () => reject(new TypeError('Network request failed'));
    request.send(form);
  });
}

/** Keeps photos in IndexedDB, so that they survive a reload. */
export function createFakeFileStore() {
  const listeners = new Set();
  const urisById = new Map();
  const database = openDatabase();
  const runRequest = async (createRequest) =>
    waitForRequest(createRequest((await database).transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME)));
  const listPhotos = () => runRequest((store) => store.getAll());
  const readBlob = async (photoId) => (await runRequest((store) => store.get(photoId)))?.blob;

  function publishPhoto(photoId, blob) {
    if (blob) urisById.set(photoId, URL.createObjectURL(blob));
    else urisById.delete(photoId);
    listeners.forEach((listener) => listener());
  }

  async function savePhoto(photoId, blob) {
    await runRequest((store) => store.put({ id: photoId, blob, storedAt: Date.now() }));
    publishPhoto(photoId, blob);
  }

  async function deletePhoto(photoId) {
    await runRequest((store) => store.delete(photoId));
    publishPhoto(photoId, undefined);
  }

  listPhotos().then((photos) => photos.forEach(({ id, blob }) => publishPhoto(id, blob)));

  return {
    savePhoto,
    deletePhoto,
    listPhotos,
    getPhotoUri: (photoId) => urisById.get(photoId),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async readPhotoDataUri(photoId) {
      const blob = await readBlob(photoId);
      if (!blob) return undefined;
      const reader = new FileReader();
      return new Promise((resolve) => {
        reader.onload = () => resolve(reader.result);
        reader.readAsDataURL(blob);
      });
    },
    async downloadPhoto(photoId, url) {
      // A cached response to an <img> request lacks the CORS header.
      const response = await fetch(url, { cache: 'no-store' });
      if (!response.ok) throw new Error(`The response for photo ${photoId} has status ${response.status}`);
      await savePhoto(photoId, await response.blob());
    },
    async uploadPhoto(photoId, url, { fields = {}, ...options }) {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.set(name, value));
      form.set('photo', await readBlob(photoId), 'photo.jpg');
      return postForm(url, form, options);
    },
    writeExport: async (fileName, text) => `${URL.createObjectURL(new Blob([text], { type: 'text/csv' }))}#${fileName}`,
    clearCaches: async () => {},
  };
}
