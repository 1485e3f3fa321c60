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
