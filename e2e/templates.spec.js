const { clickRow, openSetting } = require('./support/editors');
const { clickButton, expect, fillField, test } = require('./support/fixtures');

async function openNewTemplate(openApp, client) {
  const page = await openApp(client);
  await openSetting(page, 'Email templates');
  await clickButton(page, 'New template');
  return page;
}

test('sends an unsaved template to the login address as previewed', async ({ createAgent, openApp, waitForEmail }) => {
  const expectedSubject = 'Thanks for visiting 215 Alder Street, Austin';
  const client = await createAgent();
  await client.createListing({ address: '215 Alder Street, Austin', photos: [] });
  const page = await openNewTemplate(openApp, client);
  await clickRow(page, 'Use suggested template');
  await expect(page.getByText(expectedSubject)).toBeVisible();

  await clickButton(page, 'Send me a test');

  const email = await waitForEmail(client.agent.email);
  expect(email.subject).toBe(expectedSubject);
  expect(email.text).toContain('Hi Maya,');
  expect((await client.fetchRecords()).emailTemplates).toEqual([]);
});

test('inserts placeholders at the cursor, and typing continues after them', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const page = await openNewTemplate(openApp, client);
  await fillField(page, 'Subject', 'About ');
  await clickButton(page, 'Insert address');
  await page.getByRole('textbox', { name: 'Message' }).pressSequentially('Hi !');
  await page.keyboard.press('ArrowLeft');

  await clickButton(page, 'Insert first name');
  await page.keyboard.type(', from ');
  await clickButton(page, 'Insert your name');
  await clickButton(page, 'Save');

  await expect
    .poll(async () => (await client.fetchRecords()).emailTemplates)
    .toMatchObject([{ subject: 'About {address}', body: 'Hi {first_name}, from {agent_name}!' }]);
});
