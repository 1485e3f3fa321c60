import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import fileStore from './fileStore';
import { generateId } from '../lib/ids';
import { getStoredSize, JPEG_QUALITY, storePickedPhotos } from '../lib/photo';

async function storeAsset({ uri }) {
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  try {
    // The decoded image has its EXIF rotation applied, which the picker's dimensions may not.
    images.push(await context.renderAsync());
    images.push(await context.resize(getStoredSize(images[0])).renderAsync());
    const jpeg = await images[1].saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const id = generateId();
    await fileStore.savePhoto(id, jpeg.uri);
    return { id, width: jpeg.width, height: jpeg.height };
  } finally {
    [context, ...images].forEach((sharedObject) => sharedObject.release());
  }
}

// The system's picker runs outside the app, and needs no library permission on either platform.
const openLibrary = (limit) =>
  launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });

/** Resolves to the picker's result, or to undefined when a permission is denied. */
async function openCamera() {
  if (!(await requestCameraPermissionsAsync()).granted) return undefined;
  try {
    return await launchCameraAsync({ mediaTypes: 'images' });
  } catch (error) {
    // Before Android 10, the launch also asks for the storage permission.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return undefined;
    throw error;
  }
}

export default {
  /**
   * Picks up to `limit` photos from `source`, 'library' or 'camera', and puts them in the file store as JPEG.
   * Resolves to `{ status: 'picked' | 'cancelled' | 'denied', photos: [{ id, width, height }], failedCount? }`.
   */
  async pickPhotos({ source, limit }) {
    const result = await (source === 'camera' ? openCamera() : openLibrary(limit));
    if (!result) return { status: 'denied', photos: [] };
    if (result.canceled) return { status: 'cancelled', photos: [] };
    // Android's fallback picker ignores selectionLimit.
    return storePickedPhotos(result.assets.slice(0, limit), storeAsset);
  },
};
