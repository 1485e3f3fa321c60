const { AxeBuilder } = require('@axe-core/playwright');

const { clickButton, expect } = require('./support/fixtures');
const { searchCountries, test } = require('./support/publicPages');

const listViolations = async (page) => (await new AxeBuilder({ page }).analyze()).violations;

async function openGallery(page, createAgent) {
  const client = await createAgent();
  const listing = await client.createListing({ photos: ['modern-exterior', 'kitchen', 'bedroom'] });
  await client.request('PATCH', `/listings/${listing.id}`, { pagePublished: true });
  await page.goto(`/p/${listing.pageSlug}`);
}

for (const colorScheme of ['light', 'dark']) {
  test(`every page passes axe and fits 320 px in ${colorScheme} mode`, async ({ page, publicPaths }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 568 });
    for (const [name, path] of Object.entries(publicPaths)) {
      await page.goto(path);

      expect(await listViolations(page), name).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(320);
    }
  });
}

test('no page makes a third-party request, breaks its policy or throws', async ({ page, baseURL, publicPaths }) => {
  const origins = new Set();
  const errors = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => /Content.Security.Policy/.test(message.text()) && errors.push(message.text()));

  for (const path of Object.values(publicPaths)) await page.goto(path);

  expect([...origins]).toEqual([baseURL]);
  expect(errors).toEqual([]);
});

test('the form passes axe with errors and with the country picker open', async ({ page, signInForm }) => {
  await page.goto(signInForm.path);
  await clickButton(page, 'Sign in');
  await expect(page.getByText('Please enter your first name.')).toBeVisible();
  expect(await listViolations(page)).toEqual([]);

  await searchCountries(page, 'Ger');

  expect(await listViolations(page)).toEqual([]);
});

test('the gallery counts the photos as they are swiped', async ({ page, createAgent }) => {
  await openGallery(page, createAgent);

  await page.getByRole('link', { name: 'Photo 1 of 3' }).hover();
  await page.mouse.wheel(390, 0);

  await expect(page.getByRole('region', { name: 'Photos' })).toContainText('2 of 3');
});

test('the viewer opens at the tapped photo and wraps around', async ({ page, createAgent }) => {
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  await openGallery(page, createAgent);
  await page.getByRole('link', { name: 'Open photo 3' }).click();
  await expect(viewer.getByRole('img', { name: 'Photo 3 of 3' })).toBeInViewport({ ratio: 0.9 });

  await clickButton(viewer, 'Next photo');

  await expect(viewer.getByRole('img', { name: 'Photo 1 of 3' })).toBeInViewport({ ratio: 0.9 });
  expect(await listViolations(page)).toEqual([]);
  await clickButton(viewer, 'Close');
  await expect(viewer).toBeHidden();
});

test('the seller report shows counts and no visitor until it is revoked', async ({ page, demo, publicPaths }) => {
  await page.goto(publicPaths.report);
  await expect(page.getByText(`${demo.pastVisitors.length} visitors`)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'When do you hope to buy?' })).toBeVisible();
  for (const visitor of demo.pastVisitors) expect(await page.content()).not.toContain(visitor.lastName);

  await demo.client.request('DELETE', `/open-houses/${demo.openHouses.past.id}/report`);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'This report is no longer available' })).toBeVisible();
});

test('the permanent code opens the live form, and asks once a second home is live', async ({ page, signInForm }) => {
  const { client } = signInForm;
  await page.goto(`/a/${client.agent.publicToken}`);
  await expect(page).toHaveURL(signInForm.path);
  const secondOpenHouse = await client.createOpenHouse(await client.createListing({ address: '215 Alder Street' }));

  await page.goto(`/a/${client.agent.publicToken}`);
  await page.getByRole('link', { name: '215 Alder Street' }).click();

  await expect(page).toHaveURL(`/v/${secondOpenHouse.publicToken}`);
});
