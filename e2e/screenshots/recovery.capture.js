const { captureScreen } = require('../support/capture');
const { expect, test } = require('../support/fixtures');

test('recovery screen', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const page = await openApp(client);
  await expect(page.getByText('Add your first listing')).toBeVisible();
  // A listing without its address and photo order makes the list throw while it renders.
  await page.route('**/sync*', async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({
      response,
      json: { ...body, listings: body.listings.map((listing) => ({ ...listing, photoIds: null, address: null })) },
    });
  });

  await client.createListing();

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'recovery/render-error', { sizes: ['small'] });
});
