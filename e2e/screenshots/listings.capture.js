const { captureScreen, MAIN_SIZES } = require('../support/capture');
const { clickButton, expect, fillField, test } = require('../support/fixtures');
const { createPhotoFile, getSlideshowState, pickPhotos } = require('../support/listings');

const LONG_ADDRESS =
  '12840 North Old Stagecoach Crossing Boulevard Southwest, Building 14, Apartment 1207, Dripping Springs, Texas 78620';

test('listings of the demo account', async ({ demo, openApp }) => {
  const page = await openApp(demo.client);
  const card = page.getByRole('button', { name: /^48 Ridgeline Terrace.*visitors/ });
  await card.waitFor();
  await captureScreen(page, 'listings', { sizes: MAIN_SIZES });
  await page.getByRole('radio', { name: 'Off market' }).click();
  await captureScreen(page, 'listings-no-results');
  await page.getByRole('radio', { name: 'All' }).click();

  await card.click();
  await page.getByRole('button', { name: 'Next photo' }).waitFor();
  await captureScreen(page, 'listing-detail', { sizes: MAIN_SIZES });
  await page.getByRole('button', { name: 'Delete listing' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'listing-detail-end');
  await clickButton(page, 'Delete listing');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'listing-delete-dialog');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Edit');
  await page.getByRole('button', { name: 'Reorder photo 2' }).waitFor();
  await captureScreen(page, 'listing-editor', { sizes: MAIN_SIZES });
  await clickButton(page, 'Remove photo 2');
  await clickButton(page, 'Close');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'listing-discard-dialog');
  await clickButton(page, 'Discard');

  await clickButton(page, 'Status: Active');
  const soldOption = page.getByRole('dialog').getByRole('radio', { name: 'Sold' });
  await soldOption.hover();
  await captureScreen(page, 'listing-status-sheet');
  await soldOption.click();
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'listing-cancel-dialog');
});

test('a first listing, added offline', async ({ createAgent, openApp, stack }) => {
  const page = await openApp(await createAgent());
  await page.getByText('Add your first listing').waitFor();
  await captureScreen(page, 'listings-empty', { sizes: ['small'] });
  await clickButton(page, 'Add listing');
  await fillField(page, 'Price', '729.000');
  await clickButton(page, 'Save');
  await captureScreen(page, 'listing-editor-errors');

  await page.evaluate(() => Object.assign(globalThis.doorbookServices.photoPicker, { isDenied: true }).isDenied);
  await clickButton(page, 'Add photos');
  await page.getByRole('button', { name: 'Take a photo' }).hover();
  await captureScreen(page, 'listing-photo-source-sheet');
  await clickButton(page, 'Take a photo');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'listing-permission-dialog');
  await clickButton(page, 'Not now');
  await page.evaluate(() => Object.assign(globalThis.doorbookServices.photoPicker, { isDenied: false }).isDenied);

  await pickPhotos(page, [await createPhotoFile(page, 800, 1200)]);
  await pickPhotos(page, ['kitchen', 'bedroom']);
  await fillField(page, 'Address', LONG_ADDRESS);
  await fillField(page, 'Price', '');
  await page.context().setOffline(true);
  await clickButton(page, 'Save');
  await page.getByRole('switch', { name: 'Publish page' }).click();
  await page.getByText('Listing saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'listing-detail-offline', { sizes: ['small'] });
  await clickButton(page, 'Back');
  await captureScreen(page, 'listings-offline', { sizes: ['small'] });

  let uploadCount = 0;
  await page.route(`${stack.apiUrl}/listings/*/photos`, async (route) => {
    if (++uploadCount > 1) return;
    await route.fulfill({ status: 422, json: { code: 'invalid_image', message: 'invalid_image' } });
  });
  await page.context().setOffline(false);
  await page.getByRole('button', { name: /^12840 North/ }).click();
  await clickButton(page, 'Edit');
  await expect(page.getByRole('button', { name: 'Retry uploading photo 1' })).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'listing-editor-uploads', { sizes: ['small'] });
});

test('slideshow', async ({ demo, openApp }) => {
  const page = await openApp(demo.client, { deviceState: getSlideshowState(demo.openHouses.live) });
  await page.getByRole('img', { name: /^Photo/ }).waitFor();
  await captureScreen(page, 'slideshow', { sizes: MAIN_SIZES });
  await clickButton(page, 'Show controls');
  await captureScreen(page, 'slideshow-controls');
});
