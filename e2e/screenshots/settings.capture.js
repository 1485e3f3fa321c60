const { subscribeAgent } = require('../support/billing');
const { captureScreen, MAIN_SIZES } = require('../support/capture');
const { clickButton, expect, fillField, generateEmail, openTab, test } = require('../support/fixtures');
const { collectVisitorsOffline } = require('../support/offlineKiosk');

const openRow = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}`) }).click();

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
  await openRow(page, 'Appearance');
  await captureState(page, 'Follows this device', 'settings-appearance');
  await clickButton(page, 'Close');
  await openRow(page, 'Sync status');
  await captureState(page, 'Sync now', 'sync-status');
  await clickButton(page, 'Back');

  await openRow(page, 'CRM connection');
  await captureState(page, 'Never retype a lead', 'crm-empty');
  await fillField(page, 'CRM lead email address', generateEmail());
  await clickButton(page, 'Send a test lead');
  await captureState(page, 'Test lead sent', 'crm-connected', { sizes: ['small'] });
  await clickButton(page, 'Back');

  await openRow(page, 'Subscription');
  await captureState(page, 'Yours until', 'subscription-granted');
  await clickButton(page, 'Back');

  await openRow(page, 'Edit profile');
  await captureState(page, 'License number', 'profile', { sizes: ['small'] });
  await fillField(page, 'Reply-to email', 'dana@');
  await clickButton(page, 'Save profile');
  await captureState(page, 'Enter an email like', 'profile-error');
});

test('paywall and subscription', async ({ createAgent, openApp }) => {
  const client = await createAgent({ name: 'Alexandria Featherstonehaugh-Montgomery de la Cruz Villanueva' });
  const page = await openApp(client);
  await openTab(page, 'Settings');
  await captureState(page, 'Everything is saved and synced', 'settings-free', { sizes: ['small'] });
  await openRow(page, 'Subscription');
  await captureState(page, 'No card needed', 'subscription-free');
  await clickButton(page, 'Back');
  await openRow(page, 'CRM connection');
  await captureState(page, 'Connect with Premium', 'crm-free');
  await clickButton(page, 'Connect with Premium');
  await captureState(page, 'Continue with Annual', 'paywall', { sizes: MAIN_SIZES });

  await page.evaluate(() => globalThis.doorbookServices.billing.setOutcome('fail'));
  await clickButton(page, 'Continue with Annual');
  await captureState(page, 'The store couldn’t complete', 'paywall-failed');

  await subscribeAgent(client, 'premium_monthly');
  await page.getByText('Welcome to Premium').waitFor();
  await clickButton(page, 'Back');
  await openRow(page, 'Subscription');
  await captureState(page, 'Monthly plan', 'subscription-monthly', { sizes: ['small'] });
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
  await openRow(page, 'CRM connection');
  await clickButton(page, 'Connect with Premium');
  await captureState(page, 'Purchases aren’t available', 'paywall-unavailable');
});

test('sync status', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const openHouse = await client.createOpenHouse(await client.createListing({ photos: [] }));
  const page = await collectVisitorsOffline(openApp, client, openHouse, [
    { firstName: 'Maya' },
    { firstName: 'Alexandria', lastName: 'Featherstonehaugh-Montgomery de la Cruz' },
  ]);
  await openTab(page, 'Settings');
  await openRow(page, 'Sign out');
  await captureState(page, 'Not uploaded yet', 'settings-sign-out');
  await clickButton(page, 'Cancel');
  await openRow(page, 'Sync status');
  await captureState(page, 'Waiting to upload', 'sync-status-offline');

  await client.request('DELETE', `/open-houses/${openHouse.id}?visitorCount=0`);
  await page.context().setOffline(false);
  await captureState(page, '2 visitors only on this device', 'sync-status-attention', { sizes: ['small'] });
  await clickButton(page, 'Discard');
  await captureState(page, 'This device has the only copy', 'sync-status-discard');
});
