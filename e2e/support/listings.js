const { clickButton } = require('./fixtures');
const { getSamplePhotoPath } = require('../../dev/stack/agentClient');

/** Adds photos in the listing editor. Each of `files` is the name of a sample photo, or a file payload. */
async function pickPhotos(page, files) {
  await clickButton(page, 'Add photos');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, 'Choose from library')]);
  await chooser.setFiles(files.map((file) => (typeof file === 'string' ? getSamplePhotoPath(file) : file)));
  await page.getByRole('button', { name: 'Adding photos…' }).waitFor({ state: 'hidden' });
}

/** Resolves to the file payload of a picture of one color. Its size identifies it on the server. */
async function createPhotoFile(page, width, height) {
  const dataUri = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      Object.assign(canvas.getContext('2d'), { fillStyle: 'teal' }).fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL();
    },
    { width, height },
  );
  return { name: `${width}.png`, mimeType: 'image/png', buffer: Buffer.from(dataUri.split(',')[1], 'base64') };
}

/** Returns the device state of a kiosk that is locked in the slideshow of `openHouse`. */
const getSlideshowState = (openHouse) => ({ kiosk: { lock: { openHouseId: openHouse.id, mode: 'slideshow' } } });

module.exports = { createPhotoFile, getSlideshowState, pickPhotos };
