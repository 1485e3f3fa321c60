import { generateId } from '../../src/lib/ids';
import { getStoredSize, JPEG_QUALITY, storePickedPhotos } from '../../src/lib/photo';

function chooseFiles(limit) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: limit > 1,
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = () => resolve([...input.files].slice(0, limit));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

/** Uses the browser's file chooser for both sources. Set `isDenied` to simulate a refused permission. */
export function createFakePhotoPicker(fileStore) {
  async function storeFile(file) {
    const bitmap = await createImageBitmap(file);
    const { width, height } = getStoredSize(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
    const id = generateId();
    await fileStore.savePhoto(id, await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
    return { id, width, height };
  }

  const picker = {
    isDenied: false,
    async pickPhotos({ limit }) {
      if (picker.isDenied) return { status: 'denied', photos: [] };
      const files = await chooseFiles(limit);
      return files.length > 0 ? storePickedPhotos(files, storeFile) : { status: 'cancelled', photos: [] };
    },
  };
  return picker;
}
