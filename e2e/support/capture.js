const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../dev/stack/settings');

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  tabletPortrait: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
  desktop: { width: 1440, height: 900 },
};

/** The extra sizes of a main screen. */
const MAIN_SIZES = ['small', 'tabletPortrait', 'tabletLandscape'];

async function waitForRendering(page) {
  await page.evaluate(async () => {
    const visibleImages = [...document.images].filter((image) => image.loading !== 'lazy' || image.complete);
    await Promise.allSettled([document.fonts.ready, ...visibleImages.map((image) => image.decode())]);
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

/** Writes screenshots/<name>.<variant>.png: light and dark at the page's size, and light at each of `sizes`. */
async function captureScreen(page, name, { sizes = [], fullPage = false } = {}) {
  const viewport = page.viewportSize();
  const saveScreenshot = async (variant) => {
    await waitForRendering(page);
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.${variant}.png`), fullPage });
  };

  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(colorScheme);
  }
  for (const size of sizes) {
    await page.setViewportSize(VIEWPORTS[size]);
    await saveScreenshot(size);
  }
  await page.setViewportSize(viewport);
}

module.exports = { captureScreen, MAIN_SIZES, VIEWPORTS };
