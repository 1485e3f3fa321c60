const { clickButton, expect, fillField, openTab, test } = require('./support/fixtures');
const { enterPin, fillContact, openKiosk } = require('./support/kiosk');
const demoLogin = require('../dev/demoLogin');

async function setUpKiosk({ createAgent, openApp }, questions) {
  const client = await createAgent();
  const questionSet = questions && (await client.createQuestionSet(questions));
  const openHouse = await client.createOpenHouse(await client.createListing(), { questionSetId: questionSet?.id });
  const page = await openKiosk(openApp, client, openHouse);
  await expect(page.getByRole('heading', { name: '48 Ridgeline Terrace' })).toBeVisible();
  return { client, openHouse, page, listVisitors: async () => (await client.fetchRecords()).visitors };
}

const expectUnlocked = (page) => expect(page.getByRole('button', { name: 'Start kiosk' })).toBeVisible();

async function chooseNewPin(page, pin) {
  await clickButton(page, 'Exit kiosk');
  await clickButton(page, 'Forgot PIN?');
  await enterPin(page, pin);
  await enterPin(page, pin);
}

test('thanks a visitor offline and uploads them once after reconnecting @acceptance', async ({
  createAgent,
  openApp,
}) => {
  const { page, listVisitors } = await setUpKiosk({ createAgent, openApp });
  await page.context().setOffline(true);
  await expect(page.getByText('Offline – saving on device')).toBeVisible();

  await fillContact(page);
  await page.getByRole('button', { name: 'Sign in' }).dblclick();
  await expect(page.getByText('Thank you, Maya')).toBeVisible();
  await expect(page.getByLabel('First name')).toHaveValue('');
  expect(await listVisitors()).toEqual([]);
  await page.context().setOffline(false);

  await expect.poll(listVisitors).toMatchObject([{ firstName: 'Maya', source: 'kiosk', consent: false }]);
  await expect(page.getByText('Offline – saving on device')).toBeHidden();
});

test('stores one visitor when the response to the upload is lost', async ({ createAgent, openApp }) => {
  const { page, listVisitors } = await setUpKiosk({ createAgent, openApp });
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/visitors/*', dropResponse, { times: 1 });
  const retryResponse = page.waitForResponse((response) => response.request().method() === 'PUT');

  await fillContact(page);
  await clickButton(page, 'Sign in');
  await retryResponse;

  expect(await listVisitors()).toHaveLength(1);
});

test('refuses invalid digits, and stores a German number in E.164 @acceptance', async ({ createAgent, openApp }) => {
  const { page, listVisitors } = await setUpKiosk({ createAgent, openApp });
  await fillContact(page, { email: '' });
  await page.getByRole('button', { name: /^Country/ }).click();
  await fillField(page, 'Search country or code', 'Ger');
  await expect(page.getByRole('radio').first()).toHaveAccessibleName('Germany, +49');
  await page.getByRole('radio').first().click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await fillField(page, 'Phone', '12345');
  await clickButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('Please check this number and its country.');
  await fillField(page, 'Phone', '');
  await page.getByRole('textbox', { name: 'Phone' }).pressSequentially('030 1234567');
  await clickButton(page, 'Sign in');

  await expect.poll(listVisitors).toMatchObject([{ phoneE164: '+49301234567' }]);
});

test('blocks the submit and scrolls to an unanswered required question @acceptance', async ({
  createAgent,
  openApp,
}) => {
  const questions = Array.from({ length: 20 }, (_, index) => ({
    type: 'yes_no',
    label: `Question ${index + 1}`,
    required: index === 5,
  }));
  const { page, listVisitors } = await setUpKiosk({ createAgent, openApp }, questions);
  const choices = page.getByRole('radiogroup', { name: 'Question 6' });

  await fillContact(page);
  await clickButton(page, 'Sign in');

  await expect(choices.locator('..').getByRole('alert')).toContainText('Please answer this question.');
  await expect(page.getByRole('alert')).toBeInViewport();
  expect(await listVisitors()).toEqual([]);
});

test('keeps what was typed when a tablet rotates into two columns', async ({ createAgent, openApp }) => {
  const { page } = await setUpKiosk({ createAgent, openApp });
  await fillContact(page);

  await page.setViewportSize({ width: 1024, height: 640 });

  await expect(page.getByRole('img', { name: 'Sign-in QR code' })).toBeVisible();
  await expect(page.getByLabel('First name')).toHaveValue('Maya');
});

test('restarts into the locked kiosk and uploads the pending visitor', async ({ createAgent, openApp }) => {
  const { page, listVisitors } = await setUpKiosk({ createAgent, openApp });
  await page.route('**/visitors/*', (route) => route.abort());
  await fillContact(page);
  await clickButton(page, 'Sign in');
  await expect(page.getByText('Thank you, Maya')).toBeVisible();

  await page.reload();
  await expect(page.getByLabel('First name')).toHaveValue('');
  await page.unrouteAll();

  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect.poll(listVisitors).toHaveLength(1);
});

test('exits offline with the right PIN only, and counts the pending visitors', async ({ createAgent, openApp }) => {
  const { page } = await setUpKiosk({ createAgent, openApp });
  await page.context().setOffline(true);
  await fillContact(page);
  await clickButton(page, 'Sign in');
  await expect(page.getByText('Thank you, Maya')).toBeVisible();

  await clickButton(page, 'Exit kiosk');
  await enterPin(page, '0000');
  await expect(page.getByText('That PIN isn’t right.')).toBeVisible();
  await enterPin(page);
  await expect(page.getByText('1 visitor is only on this device')).toBeVisible();
  await clickButton(page, 'Leave kiosk');

  await expectUnlocked(page);
});

test('resets a forgotten PIN with an emailed code', async ({ createAgent, openApp, waitForEmail }) => {
  const { client, page } = await setUpKiosk({ createAgent, openApp });
  await chooseNewPin(page, '1357');

  await clickButton(page, 'Email me a code');
  const [code] = (await waitForEmail(client.agent.email)).text.match(/\b\d{6}\b/);
  await fillField(page, 'Code', code);
  await clickButton(page, 'Save new PIN');

  await expectUnlocked(page);
});

test('resets the PIN with the password after the session is revoked', async ({ createAgent, openApp }) => {
  const { client, page } = await setUpKiosk({ createAgent, openApp });
  await client.request('POST', '/auth/logout', { refreshToken: client.session.refreshToken });
  await chooseNewPin(page, '1357');

  await page.getByLabel('Password', { exact: true }).fill(demoLogin.password);
  await clickButton(page, 'Save new PIN');

  await expectUnlocked(page);
});

test('sets the PIN before the first start, and exits with it', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  await client.createOpenHouse(await client.createListing());
  const page = await openApp(client);
  await openTab(page, 'Open Houses');

  await clickButton(page, 'Start kiosk');
  await enterPin(page, '1357');
  await enterPin(page, '1357');
  await clickButton(page, 'Got it');
  await clickButton(page, 'Exit kiosk');
  await enterPin(page, '1357');

  await expectUnlocked(page);
  await expect
    .poll(client.fetchRecords)
    .toMatchObject({ agent: { kioskPinHash: expect.any(String) }, openHouses: [{ startedAt: expect.any(String) }] });
});
