const { randomUUID } = require('node:crypto');

const { password: PASSWORD } = require('../dev/demoLogin');
const { answerProviderPrompt, clickRow, confirmPassword, openLogin, submitLogin } = require('./support/account');
const { clickButton, expect, fillField, generateEmail, openTab, test } = require('./support/fixtures');

const NEW_PASSWORD = 'Porch-l1ght-Keys';

const expectTourStart = (page) => expect(page.getByText('Step 1 of 5')).toBeVisible();
const readTokens = (page) => page.evaluate(() => JSON.parse(localStorage.getItem('doorbook.tokens')));
const listStoredPhotos = (page) =>
  page.evaluate(async () => (await globalThis.doorbookServices.fileStore.listPhotos()).map(({ id }) => id));

/** Calls the API with the page's session. */
async function requestAsPageAgent(page, url, options) {
  const headers = { Authorization: `Bearer ${(await readTokens(page)).accessToken}` };
  return (await page.request.fetch(url, { headers, failOnStatusCode: true, ...options })).json();
}

async function openSettingsRow(page, label) {
  await openTab(page, 'Settings');
  await clickRow(page, label);
}

async function confirmDeletion(page) {
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await clickButton(page, 'Delete my account');
  await expect(page.getByText('Your account and all of its data were deleted.')).toBeVisible();
}

async function expectSpotlightOn(page, control) {
  const measureOffset = async () => {
    const boxes = await Promise.all([page.getByTestId('spotlight').boundingBox(), control.boundingBox()]);
    const [ring, target] = boxes.map(({ x, y, width, height }) => [x, y, x + width, y + height]);
    return Math.max(...ring.map((edge, index) => Math.abs(edge - target[index])));
  };
  await expect.poll(measureOffset).toBeLessThan(12);
}

test('sign-up needs a fair password, and starts the tour @acceptance', async ({ openApp }) => {
  const page = await openApp();
  const submitButton = page.getByRole('button', { name: 'Create account' });
  await clickButton(page, 'Sign up with email');
  await fillField(page, 'Full name', 'Dana Whitfield');
  await fillField(page, 'Email', generateEmail());

  await fillField(page, 'Password', 'abc');
  await expect(page.getByText('Weak', { exact: true })).toBeVisible();
  await expect(submitButton).toBeDisabled();

  await fillField(page, 'Password', 'Tr4ck-Leads!');
  await expect(submitButton).toBeEnabled();
  await submitButton.click();

  await expectTourStart(page);
});

for (const providerLabel of ['Google', 'Apple']) {
  test(`the ${providerLabel} button creates an account after a cancelled prompt`, async ({ openApp }) => {
    const page = await openApp();
    const buttonName = `Continue with ${providerLabel}`;

    await answerProviderPrompt(page, buttonName);
    await expect(page.getByRole('button', { name: buttonName })).toBeEnabled();
    await expect(page.getByRole('alert')).toHaveCount(0);

    await answerProviderPrompt(page, buttonName, generateEmail());
    await expectTourStart(page);
  });
}

test('a provider logs in to an existing account only once it is linked', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const { email } = client.agent;
  const newDevice = await openApp();
  await answerProviderPrompt(newDevice, 'Continue with Google', email);
  await expect(newDevice.getByText('then link Google in Settings')).toBeVisible();

  const page = await openApp(client);
  await openSettingsRow(page, 'Sign-in methods');
  await clickButton(page, 'Link Google');
  await fillField(page, 'Current password', PASSWORD);
  await answerProviderPrompt(page, 'Confirm', email);
  await expect(page.getByRole('button', { name: 'Unlink Google' })).toBeVisible();

  await answerProviderPrompt(newDevice, 'Continue with Google', email);
  await expectTourStart(newDevice);
  expect((await readTokens(newDevice)).agentId).toBe(client.agent.id);
});

test('the emailed link resets the password and expires the other sessions', async ({
  createAgent,
  openApp,
  waitForEmail,
}) => {
  const client = await createAgent();
  const { email } = client.agent;
  const otherDevice = await openApp(client);
  const page = await openApp();
  await openLogin(page);
  await clickButton(page, 'Forgot password?');
  await fillField(page, 'Email', email);
  await clickButton(page, 'Send reset link');

  const resetPage = await page.context().newPage();
  await resetPage.goto((await waitForEmail(email)).text.match(/http\S+/)[0]);
  await resetPage.locator('[name=password]').fill(NEW_PASSWORD);
  await clickButton(resetPage, 'Save password');
  await expect(resetPage.getByRole('heading', { name: 'Password changed' })).toBeVisible();
  await resetPage.close();

  await clickButton(page, 'Back to sign in');
  await submitLogin(page, email, NEW_PASSWORD);
  await expectTourStart(page);
  await expect(otherDevice.getByText('Your session ended')).toBeVisible();
  await expect(otherDevice.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('a changed email and password log in on another device', async ({ createAgent, openApp }) => {
  const page = await openApp(await createAgent());
  const newEmail = generateEmail();
  await openSettingsRow(page, 'Sign-in methods');

  await clickRow(page, 'Change email');
  await fillField(page, 'New email', newEmail);
  await clickButton(page, 'Save email');
  await confirmPassword(page, PASSWORD);
  await clickRow(page, 'Change password');
  await fillField(page, 'New password', NEW_PASSWORD);
  await clickButton(page, 'Save password');
  await confirmPassword(page, PASSWORD);
  await expect(page.getByText('Password changed')).toBeVisible();

  const newDevice = await openApp();
  await openLogin(newDevice);
  await submitLogin(newDevice, newEmail, NEW_PASSWORD);
  await expectTourStart(newDevice);
});

test('a Google account is deleted after the Google prompt, and the next login is an empty account @acceptance', async ({
  openApp,
  stack,
}) => {
  const page = await openApp();
  const email = generateEmail();
  await answerProviderPrompt(page, 'Continue with Google', email);
  await clickButton(page, 'Skip tour');
  const deletedTokens = await readTokens(page);
  await requestAsPageAgent(page, `${stack.apiUrl}/listings/${randomUUID()}`, {
    method: 'PUT',
    data: { address: '215 Alder Street' },
  });
  await expect(page.getByText('215 Alder Street')).toBeVisible();

  await openSettingsRow(page, 'Delete account');
  await clickButton(page, 'Continue to delete');
  await answerProviderPrompt(page, 'Confirm with Google', email);
  await confirmDeletion(page);
  await answerProviderPrompt(page, 'Continue with Google', email);

  await expect(page.getByText('Add your first listing')).toBeVisible();
  const { agent, listings } = await requestAsPageAgent(page, `${stack.apiUrl}/sync`);
  expect(agent.id).not.toBe(deletedTokens.agentId);
  expect(listings).toEqual([]);
});

test('deletion leaves no copy on any device', async ({ demo, openApp }) => {
  const pages = [await openApp(demo.client), await openApp(demo.client)];
  const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));
  const accountPattern = new RegExp(
    [demo.client.agent.id, 'larkspur', 'example\\.com', 'Ridgeline', 'refreshToken'].join('|'),
    'i',
  );
  for (const page of pages) {
    await page.evaluate(() => globalThis.doorbookServices.fileStore.savePhoto('stored-photo', new Blob(['photo'])));
    await expect.poll(() => readStorage(page)).toContain('Ridgeline');
  }

  await openSettingsRow(pages[0], 'Delete account');
  await clickButton(pages[0], 'Continue to delete');
  await confirmPassword(pages[0], PASSWORD);
  await confirmDeletion(pages[0]);

  for (const page of pages) {
    await expect(page.getByRole('button', { name: 'Sign up with email' })).toBeVisible();
    await expect.poll(() => readStorage(page)).not.toMatch(accountPattern);
    await expect.poll(() => listStoredPhotos(page)).toEqual([]);
  }
});

test('the replayed tour spotlights each control, also after a rotation', async ({ demo, openApp }) => {
  const page = await openApp(demo.client, { reducedMotion: 'no-preference' });
  const findControl = (role, name) =>
    page.getByRole(role, { name, includeHidden: true }).filter({ visible: true }).first();
  await openSettingsRow(page, 'Replay tour');

  for (const control of [
    findControl('tab', 'Listings'),
    findControl('button', /^New/),
    findControl('button', /Start kiosk/),
    findControl('tab', 'Leads'),
  ]) {
    await expectSpotlightOn(page, control);
    await clickButton(page, 'Next');
  }
  await page.setViewportSize({ width: 844, height: 390 });
  await expectSpotlightOn(page, findControl('tab', 'Settings'));
  await clickButton(page, 'Done');

  await expect(page.getByRole('tab', { name: 'Settings' })).toHaveAttribute('aria-selected', 'true');
});
