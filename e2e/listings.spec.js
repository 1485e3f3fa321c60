const { dragRowAbove } = require('./support/drag');
const { clickButton, expect, fillField, test } = require('./support/fixtures');
const { createPhotoFile, getSlideshowState, pickPhotos } = require('./support/listings');

const PHOTO_WIDTHS = [601, 602, 603];

/** Opens the editor of a new listing, with one photo of each of PHOTO_WIDTHS. */
async function fillNewListing(page) {
  await clickButton(page, 'Add listing');
  await pickPhotos(page, await Promise.all(PHOTO_WIDTHS.map((width) => createPhotoFile(page, width, 400))));
  await fillField(page, 'Address', '215 Alder Street, Austin');
}

const readImageWidth = (scope) =>
  scope
    .locator('img')
    .last()
    .evaluate((image) => image.naturalWidth);

/** Resolves to `[width, isCover]` for each photo on the server, in order. */
async function fetchPhotoOrder(client) {
  const { photos } = await client.fetchRecords();
  return photos.sort((first, second) => first.position - second.position).map(({ width, isCover }) => [width, isCover]);
}

/** Unlike setOffline, this leaves the preview itself reachable, so the page can reload. */
async function disconnectServer(page, stack) {
  await page.context().route(`${stack.apiUrl}/**`, (route) => route.abort());
  return () => page.context().unrouteAll();
}

test('a photo that is dragged to the top and starred becomes the first photo and the cover @acceptance', async ({
  createAgent,
  openApp,
}) => {
  const client = await createAgent();
  const page = await openApp(client);
  await expect(page.getByText('Add your first listing')).toBeVisible();
  await fillNewListing(page);

  await dragRowAbove(page, 'photo 3', 'photo 1');
  await clickButton(page, 'Make photo 1 the cover');
  await clickButton(page, 'Save');

  for (const [name, expectedWidth] of [
    ['Photo 1 of 3, cover', 603],
    ['Photo 2 of 3', 601],
    ['Photo 3 of 3', 602],
  ]) {
    await expect.poll(() => readImageWidth(page.getByRole('img', { name, exact: true }))).toBe(expectedWidth);
  }
  await expect
    .poll(() => fetchPhotoOrder(client))
    .toEqual([
      [603, true],
      [601, false],
      [602, false],
    ]);
});

test('a listing that is marked sold shows Sold and passes the Sold filter @acceptance', async ({
  createAgent,
  openApp,
}) => {
  const client = await createAgent();
  await client.createListing();
  await client.createListing({ address: '9 Waverly Row' });
  const page = await openApp(client);
  await page.getByRole('button', { name: /^9 Waverly Row, Active/ }).click();

  await clickButton(page, 'Status: Active');
  await page.getByRole('dialog').getByRole('radio', { name: 'Sold' }).click();
  await clickButton(page, 'Back');
  await page.getByRole('radio', { name: 'Sold' }).click();

  await expect(page.getByRole('button', { name: /^9 Waverly Row/ }).getByText('Sold')).toBeVisible();
  await expect(page.getByRole('button', { name: /^48 Ridgeline Terrace/ })).toBeHidden();
});

test('photos added offline survive a restart and upload later in the chosen order', async ({
  createAgent,
  openApp,
  stack,
}) => {
  const client = await createAgent();
  const page = await openApp(client);
  await expect(page.getByText('Add your first listing')).toBeVisible();
  const reconnectServer = await disconnectServer(page, stack);
  await fillNewListing(page);
  await dragRowAbove(page, 'photo 3', 'photo 1');
  await expect(page.getByRole('button', { name: 'Cover: photo 2' })).toBeVisible();
  await clickButton(page, 'Make photo 3 the cover');
  await clickButton(page, 'Save');
  await expect(page.getByText('3 photos will upload when you’re back online.')).toBeVisible();

  await page.reload();
  await expect.poll(() => readImageWidth(page.getByRole('button', { name: /^215 Alder Street/ }))).toBe(602);
  await reconnectServer();

  await expect
    .poll(() => fetchPhotoOrder(client), { timeout: 60_000 })
    .toEqual([
      [603, false],
      [601, false],
      [602, true],
    ]);
  await expect(page.getByText('On device')).toBeHidden();
});

test('a photo replaces another in a listing that has 30', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  await client.createListing({ photos: Array(30).fill('kitchen') });
  const page = await openApp(client);
  await page.getByRole('button', { name: /^48 Ridgeline Terrace/ }).click();
  await clickButton(page, 'Edit');

  await clickButton(page, 'Remove photo 1');
  await pickPhotos(page, [await createPhotoFile(page, 601, 400)]);
  await clickButton(page, 'Make photo 30 the cover');
  await clickButton(page, 'Save');

  await expect.poll(async () => (await fetchPhotoOrder(client)).slice(29)).toEqual([[601, true]]);
});

test('a tap on a drag handle after a swipe leaves the photos editable', async ({ createAgent, openApp }) => {
  const page = await openApp(await createAgent());
  await fillNewListing(page);
  await page.getByText('Details', { exact: true }).hover();
  await page.mouse.down();
  await page.mouse.move(200, 100, { steps: 60 });
  await page.mouse.up();

  await page.getByRole('button', { name: 'Reorder photo 2' }).click({ delay: 100 });
  await clickButton(page, 'Remove photo 3');

  await expect(page.getByText('Photos · 2 of 30')).toBeVisible();
});

test('saving scrolls to an invalid field below a long photo list', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  await client.createListing({ photos: Array(12).fill('kitchen') });
  const page = await openApp(client);
  await page.getByRole('button', { name: /^48 Ridgeline Terrace/ }).click();
  await clickButton(page, 'Edit');
  await fillField(page, 'Beds', 'many');
  await page.getByRole('button', { name: 'Reorder photo 1', exact: true }).scrollIntoViewIfNeeded();

  await clickButton(page, 'Save');

  await expect(page.getByText('Enter a number, like 3.')).toBeInViewport({ ratio: 1 });
});

test('a file that is not a photo is reported, and the others are added', async ({ createAgent, openApp }) => {
  const page = await openApp(await createAgent());
  await clickButton(page, 'Add listing');
  const damagedFile = { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') };

  await pickPhotos(page, [damagedFile, await createPhotoFile(page, 600, 400)]);

  await expect(page.getByText('1 photo couldn’t be added.')).toBeVisible();
  await expect(page.getByText('Photos · 1 of 30')).toBeVisible();
});

test('the copied link opens the property page until it is unpublished', async ({ createAgent, openApp, request }) => {
  const client = await createAgent();
  await client.createListing();
  const page = await openApp(client);
  await page.getByRole('button', { name: /^48 Ridgeline Terrace/ }).click();

  await page.getByRole('switch', { name: 'Publish page' }).click();
  await clickButton(page, 'Copy link');
  const url = await page.evaluate(() => navigator.clipboard.readText());
  const fetchPage = async () => (await request.get(url)).text();
  await expect.poll(fetchPage).toContain('48 Ridgeline Terrace');

  await page.getByRole('switch', { name: 'Publish page' }).click();
  await expect.poll(fetchPage).toContain('No longer available');
});

test('the slideshow loops over photos that were stored ahead of time while offline', async ({
  createAgent,
  openApp,
  stack,
}) => {
  const client = await createAgent();
  const openHouse = await client.createOpenHouse(await client.createListing({ photos: ['kitchen', 'bedroom'] }));
  const page = await openApp(client);
  await expect
    .poll(() => page.evaluate(async () => (await globalThis.doorbookServices?.fileStore.listPhotos())?.length))
    .toBe(2);

  await disconnectServer(page, stack);
  await page.evaluate((slideshowState) => {
    const state = JSON.parse(localStorage.getItem('doorbook/v1/device'));
    localStorage.setItem('doorbook/v1/device', JSON.stringify({ ...state, ...slideshowState }));
  }, getSlideshowState(openHouse));
  await page.reload();

  await expect(page.getByRole('img', { name: 'Sign-in QR code' })).toBeVisible();
  for (const name of ['Photo 1 of 2', 'Photo 2 of 2', 'Photo 1 of 2']) {
    await expect.poll(() => readImageWidth(page.getByRole('img', { name }))).toBeGreaterThan(0);
  }
});
