const { clickButton, expect, fillField, openTab, test } = require('./support/fixtures');
const { enterPin } = require('./support/kiosk');
const { getSamplePhotoPath } = require('../dev/stack/agentClient');

const fetchOpenHouses = async (client) => (await client.fetchRecords()).openHouses;
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

async function chooseMenuAction(page, name) {
  await clickButton(page, 'More actions');
  await clickButton(page.getByRole('dialog'), name);
}

async function pickValue(page, fieldName, title, value) {
  await page.getByRole('button', { name: fieldName }).click();
  await page.getByRole('dialog').getByLabel(title, { exact: true }).fill(value);
  await clickButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function openEditor(page) {
  await openTab(page, 'Open Houses');
  await clickButton(page, 'New open house');
}

async function openLiveDetail(page) {
  await openTab(page, 'Open Houses');
  await page.getByRole('button', { name: /, live$/ }).click();
}

test('an open house created offline gets its QR code after reconnecting', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  await client.createListing();
  const page = await openApp(client);
  await openTab(page, 'Open Houses');
  await expect(page.getByText('Plan your first open house')).toBeVisible();
  await page.context().setOffline(true);

  await clickButton(page, 'Create an open house');
  await clickButton(page, 'Use the suggested template');
  await clickButton(page, 'Create open house');
  await expect(page.getByText('No QR code yet')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByRole('img', { name: 'Sign-in QR code' })).toBeVisible();
  const { openHouses, questionSets, emailTemplates } = await client.fetchRecords();
  expect(openHouses).toMatchObject([
    {
      status: 'live',
      timeZone: 'America/Chicago',
      questionSetId: questionSets[0].id,
      templateId: emailTemplates[0].id,
    },
  ]);
});

test('an empty account reaches the kiosk offline from the empty tab', async ({ createAgent, openApp }) => {
  const page = await openApp(await createAgent());
  await openTab(page, 'Open Houses');
  await clickButton(page, 'Add a listing');
  await page.context().setOffline(true);

  await fillField(page, 'Address', '215 Alder Street, Austin');
  await clickButton(page, 'Add photos');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, 'Choose from library')]);
  await fileChooser.setFiles(getSamplePhotoPath('craftsman-exterior'));
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  await clickButton(page, 'Save listing');
  await clickButton(page, 'Create open house');
  await clickButton(page, 'Start kiosk');
  await enterPin(page);
  await enterPin(page);
  await clickButton(page, 'Got it');

  await expect(page.getByRole('button', { name: 'Exit kiosk' })).toBeVisible();
  await expect(page.getByText('215 Alder Street')).toBeVisible();
  await expect(page.getByText(/working with an agent/)).toBeVisible();
});

test('an open house can cross midnight and a daylight-saving change', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  await client.createListing();
  const page = await openApp(client);
  await openTab(page, 'Open Houses');
  await clickButton(page, 'Create an open house');

  await pickValue(page, /^Date:/, 'Date', '2035-03-10');
  await pickValue(page, /^Starts:/, 'Start time', '22:00');
  await pickValue(page, /^Ends:/, 'End time', '04:00');
  await expect(page.getByText('5 hours · ends on Sunday')).toBeVisible();
  await clickButton(page, 'Create open house');

  await expect
    .poll(() => fetchOpenHouses(client))
    .toMatchObject([{ startsAt: '2035-03-11T04:00:00Z', endsAt: '2035-03-11T09:00:00Z' }]);
});

test('End sends the emails that it announced', async ({ createAgent, openApp }) => {
  const client = await createAgent({ isPremium: true });
  const template = await client.createEmailTemplate();
  const openHouse = await client.createOpenHouse(await client.createListing(), { templateId: template.id });
  const { email } = await client.createVisitor(openHouse);
  await client.createVisitor(openHouse, { email });
  await client.createVisitor(openHouse, { consent: false });
  const page = await openApp(client);
  await openLiveDetail(page);
  await client.createVisitor(openHouse, { firstName: 'Wei' });
  await expect(page.getByRole('group', { name: '4 visitors' })).toBeVisible();

  await chooseMenuAction(page, 'End open house');
  await expect(page.getByRole('alertdialog')).toContainText('2 follow-up emails will go out right away.');
  await clickButton(page.getByRole('alertdialog'), 'End open house');

  await expect(page.getByRole('group', { name: '2 sent' })).toBeVisible();
  expect((await client.fetchRecords()).emailMessages).toHaveLength(2);
});

test('an open house can be ended, reopened, duplicated and deleted', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const original = await client.createOpenHouse(await client.createListing(), { notice: 'Cameras on site' });
  await client.createVisitor(original);
  const page = await openApp(client);
  await openLiveDetail(page);

  await chooseMenuAction(page, 'End open house');
  await clickButton(page.getByRole('alertdialog'), 'End open house');
  await expect.poll(() => fetchOpenHouses(client)).toMatchObject([{ status: 'ended' }]);

  await chooseMenuAction(page, 'Reopen');
  await expect.poll(() => fetchOpenHouses(client)).toMatchObject([{ status: 'live' }]);

  await chooseMenuAction(page, 'Duplicate');
  await clickButton(page, 'Create open house');
  await expect(getVisibleText(page, 'Scheduled')).toBeVisible();
  await clickButton(page, 'Back');

  await chooseMenuAction(page, 'Delete');
  await clickButton(page.getByRole('alertdialog'), 'Delete with 1 lead');
  await expect.poll(() => fetchOpenHouses(client)).toMatchObject([{ status: 'scheduled', notice: 'Cameras on site' }]);
});

test('a fourth free open house in a month shows the paywall and keeps the editor @acceptance', async ({
  createAgent,
  openApp,
}) => {
  const client = await createAgent();
  const listing = await client.createListing();
  for (const day of ['02', '09', '16']) {
    await client.createOpenHouse(listing, { startsAt: `2035-06-${day}T18:00:00Z`, endsAt: `2035-06-${day}T20:00:00Z` });
  }
  const page = await openApp(client);
  await openTab(page, 'Open Houses');
  await expect(page.getByText('3 coming up')).toBeVisible();
  await clickButton(page, 'New open house');
  await pickValue(page, /^Date:/, 'Date', '2035-06-23');
  await fillField(page, 'Notice (optional)', 'Shoes off, please');

  await clickButton(page, 'Create open house');

  await expect(page.getByRole('button', { name: /Restore/ })).toBeVisible();
  await page.getByRole('button', { name: /^(Close|Back)$/ }).click();
  await expect(page.getByRole('textbox', { name: 'Notice (optional)' })).toHaveValue('Shoes off, please');
  expect(await fetchOpenHouses(client)).toHaveLength(3);
});

test('a template created from the editor is selected on return', async ({ createAgent, openApp }) => {
  const page = await openApp(await createAgent());
  await openEditor(page);
  await fillField(page, 'Notice (optional)', 'Shoes off, please');

  await page.getByRole('button', { name: /^Template:/ }).click();
  await clickButton(page, 'New template');
  await page.getByRole('textbox', { name: /^Subject/ }).fill('Good to meet you');
  await page.getByRole('textbox', { name: /^(Message|Body)/ }).fill('Thanks for coming.');
  await page.getByRole('button', { name: /^Save/ }).click();

  await expect(page.getByRole('button', { name: 'Template: Good to meet you' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Notice (optional)' })).toHaveValue('Shoes off, please');
});

test('the sign prints on one Letter or A4 page', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  await client.createOpenHouse(
    await client.createListing({ address: `${'Long Street '.repeat(12)}, ${'Town '.repeat(25)}` }),
  );
  const page = await openApp(client);
  await openLiveDetail(page);

  const [sign] = await Promise.all([page.waitForEvent('popup'), clickButton(page, 'Print sign')]);
  await expect(sign.getByRole('heading', { name: 'Scan to sign in' })).toBeVisible();

  for (const format of ['Letter', 'A4']) {
    expect((await sign.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});
