const { parse } = require('csv-parse/sync');
const fs = require('node:fs/promises');

const { clickButton, expect, fillField, generateEmail, openTab, test } = require('./support/fixtures');

const STANDARD_HEADER = 'first_name,last_name,email,phone,open_house,address,rating,created_at';

const getLeadCard = (page, name) => page.getByRole('button', { name: new RegExp(`^${name},`) });

async function openLeads(openApp, client, options) {
  const page = await openApp(client, options);
  await openTab(page, 'Leads');
  return page;
}

async function downloadExport(page, buttonLabel) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, buttonLabel)]);
  return fs.readFile(await download.path(), 'utf8');
}

async function createFollowUpOpenHouse(client) {
  const template = await client.createEmailTemplate();
  return client.createOpenHouse(await client.createListing(), { templateId: template.id });
}

test('sends a follow-up to each consenting visitor and shows the one that is opened @acceptance', async ({
  createAgent,
  openApp,
  waitForEmail,
}) => {
  const client = await createAgent({ isPremium: true });
  const openHouse = await createFollowUpOpenHouse(client);
  const maya = await client.createVisitor(openHouse);
  await client.createVisitor(openHouse, { firstName: 'Wei', lastName: 'Zhang' });
  const page = await openLeads(openApp, client);

  await client.endOpenHouse(openHouse);
  await expect(getLeadCard(page, 'Maya Okafor')).toContainText('Sent');
  await expect(getLeadCard(page, 'Wei Zhang')).toContainText('Sent');
  const mailPage = await page.context().newPage();
  await mailPage.setContent((await waitForEmail(maya.email)).html);
  await mailPage.close();

  await expect(getLeadCard(page, 'Maya Okafor')).toContainText('Opened');
  await expect(getLeadCard(page, 'Wei Zhang')).toContainText('Sent');
  await getLeadCard(page, 'Maya Okafor').click();
  await expect(page.getByText('Opened once')).toBeVisible();
  const { emailMessages } = await client.fetchRecords();
  expect(emailMessages.map(({ status, openCount }) => [status, openCount]).sort()).toEqual([
    ['opened', 1],
    ['sent', 0],
  ]);
});

test('exports all leads with the standard header and a row for each visitor @acceptance', async ({ demo, openApp }) => {
  const page = await openLeads(openApp, demo.client);
  const visitors = [...demo.pastVisitors, ...demo.liveVisitors];

  await clickButton(page, 'Export');
  const csv = await downloadExport(page, `Export ${visitors.length} leads`);

  expect(csv.split('\r\n')[0]).toBe(STANDARD_HEADER);
  expect(parse(csv, { columns: true }).map((row) => [row.first_name, row.email, row.phone])).toEqual(
    visitors.map((visitor) => [visitor.firstName, visitor.email, visitor.phoneE164]),
  );
});

test('shows a new sign-in at the top without a refresh, in the time zone of its open house', async ({
  createAgent,
  openApp,
}) => {
  const client = await createAgent();
  const openHouse = await client.createOpenHouse(await client.createListing());
  await client.createVisitor(openHouse, { createdAt: '2026-01-04T19:30:00Z' });
  const page = await openLeads(openApp, client, { timezoneId: 'UTC' });
  await expect(getLeadCard(page, 'Maya Okafor')).toContainText('1:30 PM');

  await client.createVisitor(openHouse, { firstName: 'Wei', lastName: 'Zhang' });

  await expect(getLeadCard(page, 'Wei Zhang')).toBeInViewport();
  await expect(page.getByText('2 leads')).toBeVisible();
});

test('keeps offline edits, exports them, and uploads them on reconnect', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  await client.createVisitor(await client.createOpenHouse(await client.createListing()));
  const page = await openLeads(openApp, client);
  await getLeadCard(page, 'Maya Okafor').click();
  await page.context().setOffline(true);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await fillField(page, 'Notes', 'Wants a second look');
  await clickButton(page, 'Back');
  await clickButton(page, 'Add a visitor');
  await fillField(page, 'First name', 'Wei');
  await fillField(page, 'Last name', 'Zhang');
  await fillField(page, 'Email', ' Wei@Example.com');
  await page.getByRole('checkbox', { name: 'They agreed to get email from me' }).click();
  await clickButton(page, 'Add visitor');
  await expect(getLeadCard(page, 'Wei Zhang')).toContainText('On device');
  await clickButton(page, 'Export');
  await page.getByRole('radio', { name: /^Spreadsheet/ }).click();
  const rows = parse(await downloadExport(page, 'Export 2 leads'), { columns: true, bom: true });
  await page.context().setOffline(false);

  expect(rows).toMatchObject([
    { first_name: 'Maya', rating: '4', notes: 'Wants a second look' },
    { first_name: 'Wei', consent: 'Yes, in person', source: 'Added by hand' },
  ]);
  await expect
    .poll(async () =>
      (await client.fetchRecords()).visitors.sort((first, second) => first.firstName.localeCompare(second.firstName)),
    )
    .toMatchObject([
      { rating: 4, notes: 'Wants a second look' },
      { email: 'wei@example.com', source: 'manual', consentSource: 'in_person' },
    ]);
});

test('sends the follow-up to a corrected address on request', async ({ createAgent, openApp, waitForEmail }) => {
  const client = await createAgent({ isPremium: true });
  const openHouse = await createFollowUpOpenHouse(client);
  await client.createVisitor(openHouse);
  await client.endOpenHouse(openHouse);
  const page = await openLeads(openApp, client);
  await expect(getLeadCard(page, 'Maya Okafor')).toContainText('Sent');
  const correctedEmail = generateEmail();

  await getLeadCard(page, 'Maya Okafor').click();
  await clickButton(page, 'Edit visitor');
  await fillField(page, 'Email', correctedEmail);
  await clickButton(page, 'Save changes');
  await clickButton(page, 'Send follow-up again');

  expect((await waitForEmail(correctedEmail)).subject).toContain('48 Ridgeline Terrace');
  await expect(page.getByText(`To ${correctedEmail}`)).toBeVisible();
});

test('sends a lead to the CRM again with the notes just typed', async ({ createAgent, openApp, waitForEmail }) => {
  const client = await createAgent({ isPremium: true });
  await client.createVisitor(await client.createOpenHouse(await client.createListing()));
  const crmEmail = generateEmail();
  await client.request('PATCH', '/account', { crmEmail });
  const page = await openLeads(openApp, client);
  await getLeadCard(page, 'Maya Okafor').click();

  await fillField(page, 'Notes', 'Cash buyer');
  await page.getByRole('button', { name: /^Send to CRM again/ }).click();

  expect((await waitForEmail(crmEmail)).text).toContain('Cash buyer');
});
