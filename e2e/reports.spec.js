const { openSellerReport, openSetting } = require('./support/editors');
const { clickButton, expect, fillField, test } = require('./support/fixtures');

async function copyLink(page) {
  await clickButton(page, 'Copy link');
  await expect(page.getByText('Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('creates a report with the comment and the picked charts, and no names', async ({ demo, openApp }) => {
  const page = await openApp(demo.client);
  await openSellerReport(page, '48 Ridgeline Terrace');
  await fillField(page, 'Your comment to the seller', 'Everyone loved the pool.');
  await page.getByRole('checkbox', { name: /^When do you hope to buy/ }).click();

  await clickButton(page, 'Create link');
  const [report] = await Promise.all([page.context().waitForEvent('page'), clickButton(page, 'Preview')]);

  await expect(report.getByText('Everyone loved the pool.')).toBeVisible();
  await expect(report.getByRole('heading', { name: 'When do you hope to buy?' })).toBeVisible();
  await expect(report.locator('body')).not.toContainText('pre-approved');
  await expect(report.locator('body')).not.toContainText(demo.liveVisitors[0].lastName);
});

test('revokes a link for good: the next one is different', async ({ demo, openApp, request }) => {
  const page = await openApp(demo.client);
  await openSellerReport(page);
  const revokedUrl = await copyLink(page);
  await expect(await request.get(revokedUrl)).toBeOK();

  await clickButton(page, 'Revoke link');
  await clickButton(page, 'Revoke');
  await expect(page.getByText('Not shared')).toBeVisible();
  await clickButton(page, 'Create link');
  await expect(page.getByText('Link is on')).toBeVisible();

  expect((await request.get(revokedUrl)).status()).toBe(404);
});

test('offers a link requested offline once the device reconnects', async ({ demo, openApp }) => {
  const page = await openApp(demo.client);
  await openSellerReport(page, '48 Ridgeline Terrace');
  await page.context().setOffline(true);

  await clickButton(page, 'Create link');
  await expect(page.getByText(/The link is made online/)).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: 'Share with seller' })).toBeVisible();
});

test('leads from the permanent QR code to the live open house', async ({ demo, openApp, page: form }) => {
  const page = await openApp(demo.client);
  await openSetting(page, 'Permanent QR code');

  await form.goto(await copyLink(page));

  await expect(form.getByRole('heading', { name: '48 Ridgeline Terrace' })).toBeVisible();
  await expect(form.getByRole('textbox', { name: 'First name' })).toBeVisible();
});
