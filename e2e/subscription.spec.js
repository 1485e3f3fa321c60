const { subscribeAgent } = require('./support/billing');
const { clickButton, expect, openTab, test } = require('./support/fixtures');

const FREE_VISITOR_LIMIT = 25;

async function openSubscription(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Subscription/ }).click();
}

test('a monthly subscriber upgrades to annual, and sees the plan and its receipt @acceptance', async ({
  createAgent,
  openApp,
}) => {
  const client = await createAgent();
  const page = await openApp(client);
  await openSubscription(page);
  await clickButton(page, 'Get Premium');
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await clickButton(page, 'Continue with Monthly');
  await expect(page.getByText('Premium Monthly')).toBeVisible();

  await clickButton(page, 'Upgrade to annual');

  await expect(page.getByText('Premium Annual')).toBeVisible();
  await expect(page.getByText('Annual plan', { exact: true })).toBeVisible();
  await expect(page.getByText('$119.99', { exact: true })).toBeVisible();
  await expect(page.getByText('$14.99', { exact: true })).toBeVisible();
  expect((await client.fetchRecords()).agent.subscriptionProductId).toBe('premium_annual');
});

test('an upgrade unlocks the overflow visitors on every device', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const openHouse = await client.createOpenHouse(await client.createListing({ photos: [] }));
  for (let index = 0; index < FREE_VISITOR_LIMIT; index++) await client.createVisitor(openHouse);
  await client.createVisitor(openHouse, { firstName: 'Priya', lastName: 'Raman' });
  const devices = [await openApp(client), await openApp(client)];
  const getLockedCard = (page) => page.getByRole('button', { name: /^Priya.*Locked/ });
  for (const page of devices) {
    await openTab(page, 'Leads');
    await expect(getLockedCard(page)).toBeVisible();
  }

  await getLockedCard(devices[0]).click();
  await expect(devices[0].getByText('Free shows the first 25 visitors')).toBeVisible();
  await clickButton(devices[0], 'Continue with Annual');

  for (const page of devices) await expect(page.getByRole('button', { name: /^Priya Raman/ })).toBeVisible();
});

test('a purchase that the server did not receive is sent after a restart', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  await subscribeAgent(client, 'premium_monthly');
  const page = await openApp(client);
  await openSubscription(page);
  await page.route('**/billing/purchases', (route) => route.abort());
  await clickButton(page, 'Upgrade to annual');
  await expect(page.getByText('Your purchase went through')).toBeVisible();
  const appUrl = page.url();
  await page.goto('about:blank');
  await page.unrouteAll();

  await page.goto(appUrl);

  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Subscription, Annual' })).toBeVisible();
  expect((await client.request('GET', '/billing/receipts')).receipts).toHaveLength(2);
});
