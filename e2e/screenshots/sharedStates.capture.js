const { captureScreen } = require('../support/capture');
const { expect, openTab, test } = require('../support/fixtures');

/** Reloads the page as a device that has not synced yet, and passes each sync request to `handleSync`. */
async function reloadWithoutReplica(page, handleSync) {
  await expect(page.getByText('Add your first listing')).toBeVisible();
  await page.route('**/sync*', handleSync);
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('/replica/'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.reload();
}

test('first sync in progress', async ({ createAgent, openApp }) => {
  const page = await openApp(await createAgent());
  await reloadWithoutReplica(page, () => {});

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'listings-loading');
  await openTab(page, 'Leads');
  await captureScreen(page, 'leads-loading');
});

test('first sync failed', async ({ createAgent, openApp }) => {
  const page = await openApp(await createAgent());
  await reloadWithoutReplica(page, (route) => route.abort());

  await expect(page.getByText('Your account hasn’t loaded yet')).toBeVisible();
  await captureScreen(page, 'listings-load-failed');
});

test('record deleted on another device', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const listing = await client.createListing();
  const page = await openApp(client);
  await page.getByRole('button', { name: /^48 Ridgeline/ }).click();
  await client.request('DELETE', `/listings/${listing.id}`);

  await expect(page.getByText('This listing was deleted')).toBeVisible();
  await captureScreen(page, 'listing-deleted');
});

test('render error', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const page = await openApp(client);
  // React throws when it renders an object as text.
  await reloadWithoutReplica(page, async (route) => {
    const body = await (await route.fetch()).json();
    const listings = body.listings.map((listing) => ({ ...listing, address: {} }));
    await route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' }, json: { ...body, listings } });
  });
  await client.createListing({ photos: [] });

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'recovery');
});
