const { clickRow } = require('../support/account');
const { subscribeAgent } = require('../support/billing');
const { captureScreen, MAIN_SIZES } = require('../support/capture');
const { clickButton, expect, fillField, generateEmail, openTab, test } = require('../support/fixtures');
const { collectVisitorsOffline } = require('../support/offlineKiosk');

/** Captures the screen once `text` is in view and no toast covers it. */
async function captureState(page, text, name, options) {
  await page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
  await expect(page.getByRole('status')).toHaveCount(0);
  await captureScreen(page, name, options);
}

test('settings, profile and CRM connection', async ({ demo, openApp }) => {
  const page = await openApp(demo.client);
  await openTab(page, 'Settings');
  await captureState(page, 'Everything is saved and synced', 'settings', { sizes: MAIN_SIZES });
  await captureState(page, 'Delete account', 'settings-end');
  await clickRow(page, 'Appearance');
  await captureState(page, 'Follows this device', 'settings-appearance');
  await clickButton(page, 'Close');
  await clickRow(page, 'Sync status');
  await captureState(page, 'Sync now', 'sync-status');
  await clickButton(page, 'Back');

  await clickRow(page, 'CRM connection');
  await captureState(page, 'Never retype a lead', 'crm-empty');
  await fillField(page, 'CRM lead email address', generateEmail());
  await clickButton(page, 'Send a test lead');
  await captureState(page, 'Test lead sent', 'crm-connected', { sizes: ['small'] });
  await clickButton(page, 'Disconnect CRM');
  await captureState(page, 'Disconnect your CRM?', 'crm-disconnect');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Back');

  await clickRow(page, 'Subscription');
  await captureState(page, 'Yours until', 'subscription-granted');
  await clickButton(page, 'Back');

  await clickRow(page, 'Edit profile');
  await captureState(page, 'License number', 'profile', { sizes: MAIN_SIZES });
  await page.getByRole('button', { name: /Add a photo|Change photo/ }).click();
  await captureState(page, 'Choose from library', 'profile-photo');
  await clickButton(page, 'Close');
  await fillField(page, 'Reply-to email', 'dana@');
  await clickButton(page, 'Save profile');
  await captureState(page, 'look like an email address', 'profile-error');
});

test('paywall and subscription', async ({ createAgent, openApp }) => {
  const client = await createAgent({ name: 'Alexandria Featherstonehaugh-Montgomery de la Cruz Villanueva' });
  const page = await openApp(client);
  await openTab(page, 'Settings');
  await captureState(page, 'Everything is saved and synced', 'settings-free', { sizes: ['small'] });
  await clickRow(page, 'Subscription');
  await captureState(page, 'No card needed', 'subscription-free', { sizes: MAIN_SIZES });
  await clickButton(page, 'Back');
  await clickRow(page, 'CRM connection');
  await captureState(page, 'Connect with Premium', 'crm-free');
  await clickButton(page, 'Connect with Premium');
  await captureState(page, 'Continue with Annual', 'paywall', { sizes: MAIN_SIZES });

  await page.context().setOffline(true);
  await captureState(page, 'Connect to buy or restore', 'paywall-offline');
  await page.context().setOffline(false);
  await page.evaluate(() => globalThis.doorbookServices.billing.setOutcome('cancel'));
  await clickButton(page, 'Continue with Annual');
  await captureState(page, 'Purchase cancelled', 'paywall-cancelled');
  await page.evaluate(() => globalThis.doorbookServices.billing.setOutcome('fail'));
  await clickButton(page, 'Continue with Annual');
  await captureState(page, 'The store couldn’t complete', 'paywall-failed');

  await subscribeAgent(client, 'premium_monthly');
  await page.getByText('Welcome to Premium').waitFor();
  await clickButton(page, 'Back');
  await clickRow(page, 'Subscription');
  await captureState(page, 'Monthly plan', 'subscription-monthly', { sizes: MAIN_SIZES });
  await page.evaluate(() => globalThis.doorbookServices.billing.setOutcome('succeed'));
  await page.route('**/billing/purchases', (route) => route.abort());
  await clickButton(page, 'Upgrade to annual');
  await captureState(page, 'Your purchase went through', 'subscription-pending');
});

test('paywall without a store', async ({ createAgent, openApp }) => {
  const page = await openApp(await createAgent());
  await openTab(page, 'Settings');
  await page.evaluate(() => {
    const error = Object.assign(new Error('No store'), { code: 'purchases_unavailable' });
    globalThis.doorbookServices.billing.getPlans = () => Promise.reject(error);
  });
  await clickRow(page, 'CRM connection');
  await clickButton(page, 'Connect with Premium');
  await captureState(page, 'Purchases aren’t available', 'paywall-unavailable');
});

test('subscription while the store and the server fail', async ({ createAgent, openApp }) => {
  const page = await openApp(await createAgent());
  await openTab(page, 'Settings');
  await page.evaluate(() => {
    globalThis.doorbookServices.billing.getPlans = () => Promise.reject(new Error('Store timeout'));
  });
  await page.route('**/billing/receipts', (route) => route.abort());
  await clickRow(page, 'Subscription');
  await captureState(page, 'Receipts couldn’t be loaded', 'subscription-errors');
});

test('sync status', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const openHouse = await client.createOpenHouse(await client.createListing({ photos: [] }));
  const page = await collectVisitorsOffline(openApp, client, openHouse, [
    { firstName: 'Maya' },
    { firstName: 'Alexandria', lastName: 'Featherstonehaugh-Montgomery de la Cruz' },
  ]);
  await openTab(page, 'Settings');
  await clickRow(page, 'Sign out');
  await captureState(page, 'Not uploaded yet', 'settings-sign-out');
  await clickButton(page, 'Cancel');
  await clickRow(page, 'Sync status');
  await captureState(page, 'Waiting to upload', 'sync-status-offline');

  await client.request('DELETE', `/open-houses/${openHouse.id}?visitorCount=0`);
  await page.context().setOffline(false);
  await captureState(page, '2 visitors only on this device', 'sync-status-attention', { sizes: ['small'] });
  await clickButton(page, 'Discard');
  await captureState(page, 'This device has the only copy', 'sync-status-discard');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Move');
  await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();
  await captureScreen(page, 'sync-status-move');
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');
  await captureState(page, 'Some changes couldn’t be uploaded', 'settings-attention');
});
