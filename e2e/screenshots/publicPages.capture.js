const { randomUUID } = require('node:crypto');

const { getSamplePhotoPath } = require('../../dev/stack/agentClient');
const { captureScreen } = require('../support/capture');
const { clickButton, expect, fillField } = require('../support/fixtures');
const { searchCountries, test } = require('../support/publicPages');

test('public pages', async ({ page, publicPaths }) => {
  for (const [name, path] of Object.entries(publicPaths)) {
    await page.goto(path);
    await captureScreen(page, `public/${name}`, { sizes: ['small', 'desktop'], fullPage: true });
  }

  await page.goto(publicPaths.form);
  await fillField(page, 'First name', 'Maya');
  await fillField(page, 'Email', 'maya@gmial.com');
  await clickButton(page, 'Sign in');
  await expect(page.getByText('Please enter your last name.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Did you mean' })).toBeVisible();
  await captureScreen(page, 'public/formErrors', { fullPage: true });
  await searchCountries(page, 'Ger');
  await captureScreen(page, 'public/countryPicker');

  await page.goto(publicPaths.property);
  await page.getByRole('link', { name: 'Open photo 2' }).click();
  await captureScreen(page, 'public/photoViewer');
});

test('property page with a portrait cover', async ({ page, createAgent }) => {
  const client = await createAgent();
  const listing = await client.createListing({ photos: ['kitchen', 'bedroom'] });
  await page.route('**/sample', (route) => route.fulfill({ path: getSamplePhotoPath('townhouse-exterior') }));
  await page.goto('/sample');
  await page
    .locator('img')
    .evaluate((image) => (image.style.cssText = 'width: 390px; height: 585px; object-fit: cover'));
  const portrait = await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width: 390, height: 585 } });
  const form = new FormData();
  form.set('id', randomUUID());
  form.set('photo', new Blob([portrait]), 'photo.jpg');
  const photo = await client.request('POST', `/listings/${listing.id}/photos`, form);
  await client.request('PATCH', `/listings/${listing.id}`, { pagePublished: true, coverPhotoId: photo.id });

  await page.goto(`/p/${listing.pageSlug}`);
  await captureScreen(page, 'public/portraitProperty', { sizes: ['desktop'], fullPage: true });
});

test('password reset pages', async ({ page, createAgent, waitForEmail }) => {
  const client = await createAgent();
  await client.request('POST', '/auth/forgot-password', { email: client.agent.email });
  const [resetUrl] = (await waitForEmail(client.agent.email)).text.match(/http\S+/);
  await page.goto(resetUrl);
  await captureScreen(page, 'public/passwordReset', { sizes: ['small', 'desktop'] });

  await page.getByLabel('New password').fill('password');
  await clickButton(page, 'Save password');
  await expect(page.getByText('That password is too easy to guess.')).toBeVisible();
  await captureScreen(page, 'public/passwordResetError');

  await page.goto('/reset-password/expired');
  await captureScreen(page, 'public/passwordResetExpired');
});

test('unsubscribe pages', async ({ page, createAgent, waitForEmail }) => {
  const client = await createAgent();
  await client.request('POST', '/test-emails', { subject: 'Thank you', body: 'Thanks for coming by.' });
  const [unsubscribeUrl] = (await waitForEmail(client.agent.email)).text.match(/http\S+\/u\/\w+/);
  await page.goto(unsubscribeUrl);
  await captureScreen(page, 'public/unsubscribe');

  await clickButton(page, 'Unsubscribe');
  await expect(page.getByRole('heading', { name: 'You’re unsubscribed' })).toBeVisible();
  await captureScreen(page, 'public/unsubscribed');
});
