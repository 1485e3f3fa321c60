const { clickButton, expect, fillField, generateEmail, openTab, test } = require('./support/fixtures');
const { collectVisitorsOffline } = require('./support/offlineKiosk');
const { getSamplePhotoPath } = require('../dev/stack/agentClient');

test('a test lead arrives at the CRM address that was just typed', async ({ createAgent, openApp, waitForEmail }) => {
  const crmEmail = generateEmail();
  const page = await openApp(await createAgent({ isPremium: true }));
  await openTab(page, 'Settings');
  await clickButton(page, 'CRM connection, Off');

  await fillField(page, 'CRM lead email address', crmEmail);
  await clickButton(page, 'Send a test lead');

  expect((await waitForEmail(crmEmail)).text).toMatch(/^New lead activity notification/);
  await expect(page.getByText(/^Last sent/)).toBeVisible();
});

test('the profile and its photo reach the server', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const page = await openApp(client);
  await openTab(page, 'Settings');
  await clickButton(page, 'Edit profile, Dana Whitfield');

  await clickButton(page, 'Add a photo');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose from library');
  await (await fileChooser).setFiles(getSamplePhotoPath('kitchen'));
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await fillField(page, 'Brokerage', 'Larkspur Realty');
  await fillField(page, 'Phone', '512 555 0147');
  await clickButton(page, 'Save profile');

  await expect
    .poll(async () => (await client.fetchRecords()).agent)
    .toMatchObject({ brokerage: 'Larkspur Realty', phoneE164: '+15125550147', photoUrl: expect.any(String) });
});

test('a kiosk’s visitors move from a deleted open house to another', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const deletedOpenHouse = await client.createOpenHouse(await client.createListing({ photos: [] }));
  const targetOpenHouse = await client.createOpenHouse(
    await client.createListing({ address: '9 Elm Court', photos: [] }),
  );
  const page = await collectVisitorsOffline(openApp, client, deletedOpenHouse, [
    { firstName: 'Maya' },
    { firstName: 'Omar', email: 'omar@example.com' },
  ]);
  await client.request('DELETE', `/open-houses/${deletedOpenHouse.id}?visitorCount=0`);
  await page.context().setOffline(false);
  await openTab(page, 'Settings');
  await clickButton(page, 'Review');
  await expect(page.getByText('2 visitors only on this device')).toBeVisible();

  await clickButton(page, 'Move');
  await page.getByRole('radio', { name: /9 Elm Court/ }).click();

  await expect(page.getByText('Your account has everything from this device.')).toBeVisible();
  const { visitors } = await client.fetchRecords();
  expect(visitors.map(({ openHouseId }) => openHouseId)).toEqual([targetOpenHouse.id, targetOpenHouse.id]);
});
