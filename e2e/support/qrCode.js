const decodeQrCode = require('jsqr');
const { PNG } = require('pngjs');

/** Reads the QR code that `locator` shows from its pixels, as a camera would. */
async function scanQrCode(locator) {
  const { data, width, height } = PNG.sync.read(await locator.screenshot());
  return decodeQrCode(data, width, height).data;
}

module.exports = { scanQrCode };
