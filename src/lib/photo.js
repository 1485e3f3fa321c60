const MAX_PHOTO_EDGE = 2048;
export const JPEG_QUALITY = 0.82;

const MAX_CROP_RATIO = 1.3;

/** Returns the size at which a picked photo is stored. A small photo is never enlarged. */
export function getStoredSize({ width, height }) {
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** `size` is thumbnail, medium or large. Returns undefined for a photo that has not been uploaded. */
export function getPhotoUrl(photo, size, apiUrl) {
  return photo?.storagePath && `${apiUrl}/media/${photo.storagePath.replace('large.jpg', `${size}.jpg`)}`;
}

/** Returns 'cover' when filling `frame` crops little of `photo`, and 'contain' otherwise. */
export function getContentFit(photo, frame) {
  const ratio = photo.width / photo.height / (frame.width / frame.height);
  return Math.max(ratio, 1 / ratio) <= MAX_CROP_RATIO ? 'cover' : 'contain';
}

/** Resolves to the result of `pickPhotos`. It stores one source at a time, because a decoded photo is large. */
export async function storePickedPhotos(sources, storePhoto) {
  const photos = [];
  for (const source of sources) {
    try {
      photos.push(await storePhoto(source));
    } catch (error) {
      console.warn('Storing a picked photo failed', error);
    }
  }
  return { status: 'picked', photos, failedCount: sources.length - photos.length };
}
