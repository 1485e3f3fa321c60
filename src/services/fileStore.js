import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';

export const STALL_TIMEOUT_MS = 45_000;

const listeners = new Set();
const notifyListeners = () => listeners.forEach((listener) => listener());

// Paths are built at each use, because iOS moves the app's directories on update.
const getPhotoDirectory = () => new Directory(Paths.document, 'photos');
const getExportDirectory = () => new Directory(Paths.cache, 'exports');
const getPhotoFile = (photoId) => new File(getPhotoDirectory(), `${photoId}.jpg`);

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

/** Runs `transfer(signal, restartTimeout)`, and aborts it after STALL_TIMEOUT_MS without `restartTimeout`. */
async function runTransfer(transfer) {
  const controller = new AbortController();
  let timeout;
  function restartTimeout() {
    clearTimeout(timeout);
    timeout = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  }
  restartTimeout();
  try {
    return await transfer(controller.signal, restartTimeout);
  } finally {
    clearTimeout(timeout);
  }
}

/** Moves the JPEG at `sourceUri` into the store. */
async function savePhoto(photoId, sourceUri) {
  getPhotoDirectory().create({ intermediates: true, idempotent: true });
  await new File(sourceUri).move(getPhotoFile(photoId), { overwrite: true });
  notifyListeners();
}

export default {
  savePhoto,

  /** Calls `listener` after a photo is stored or deleted. Returns the function that unsubscribes. */
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  /** Returns undefined when the device does not hold the photo. */
  getPhotoUri(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.uri : undefined;
  },

  /** Resolves to `{ id, storedAt }` for each photo. `storedAt` is in epoch milliseconds of the device's clock. */
  async listPhotos() {
    const directory = getPhotoDirectory();
    const files = directory.exists ? directory.list() : [];
    return files.map((file) => ({ id: file.name.replace('.jpg', ''), storedAt: file.lastModified }));
  },

  /** Resolves to undefined when the device does not hold the photo. */
  async readPhotoDataUri(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? `data:image/jpeg;base64,${await file.base64()}` : undefined;
  },

  async deletePhoto(photoId) {
    deleteIfExists(getPhotoFile(photoId));
    notifyListeners();
  },

  /** Downloads to the cache first, so that neither a partial file nor a Wi-Fi login page enters the store. */
  async downloadPhoto(photoId, url) {
    const file = new File(Paths.cache, `${photoId}.download`);
    await runTransfer((signal, onProgress) =>
      File.downloadFileAsync(url, file, { idempotent: true, signal, onProgress }),
    );
    const [firstByte, secondByte] = await file.bytes();
    if (firstByte !== 0xff || secondByte !== 0xd8) {
      file.delete();
      throw new Error(`The response for photo ${photoId} is not a JPEG`);
    }
    await savePhoto(photoId, file.uri);
  },

  /** Posts the photo as the multipart field `photo`, and resolves to `{ status, text }`. */
  async uploadPhoto(photoId, url, { headers, fields, onProgress }) {
    const { status, body } = await runTransfer((signal, restartTimeout) =>
      getPhotoFile(photoId).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'photo',
        mimeType: 'image/jpeg',
        parameters: fields,
        headers,
        // A background session on iOS waits for a network instead of failing.
        sessionType: 'foreground',
        signal,
        onProgress({ bytesSent, totalBytes }) {
          restartTimeout();
          if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
        },
      }),
    );
    return { status, text: body };
  },

  /** Writes `text` as UTF-8 in place of the previous export, and resolves to the file's URI. */
  async writeExport(fileName, text) {
    const directory = getExportDirectory();
    deleteIfExists(directory);
    directory.create({ intermediates: true });
    const file = new File(directory, fileName);
    file.write(text);
    return file.uri;
  },

  /** Deletes the last export, and the images that screens have cached. */
  async clearCaches() {
    deleteIfExists(getExportDirectory());
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
