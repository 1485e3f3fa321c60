const { HOUR_MS } = require('../../dev/stack/agentClient');
const { captureScreen, MAIN_SIZES } = require('../support/capture');
const { clickButton, expect, fillField, openTab, test } = require('../support/fixtures');
const { enterPin, fillContact, openKiosk } = require('../support/kiosk');

const QUESTIONS = [
  { type: 'yes_no', label: 'Are you working with an agent?', required: true },
  { type: 'single', label: 'When do you hope to buy?', options: ['0–3 months', '3–6 months', 'Just looking'] },
];

async function createOpenHouse(client, { listing, questions = QUESTIONS, ...fields } = {}) {
  await client.request('PATCH', '/account', { brokerage: 'Larkspur Realty' });
  const questionSet = await client.createQuestionSet(questions);
  const listingFields = listing ?? { price: 148_500_000, beds: 4, baths: 3.5, areaSqft: 3120 };
  return client.createOpenHouse(await client.createListing(listingFields), {
    questionSetId: questionSet.id,
    ...fields,
  });
}

const getTomorrowSchedule = () => ({
  startsAt: new Date(Date.now() + 24 * HOUR_MS),
  endsAt: new Date(Date.now() + 27 * HOUR_MS),
});
const startOpenHouse = (client, { id }) =>
  client.request('POST', `/open-houses/${id}/start`, { occurredAt: new Date() });
const waitForText = (page, text) => expect(page.getByText(text).last()).toBeVisible();

test('form', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const page = await openKiosk(openApp, client, await createOpenHouse(client));
  await waitForText(page, QUESTIONS[0].label);
  await captureScreen(page, 'kiosk-form', { sizes: MAIN_SIZES });

  await page.context().setOffline(true);
  await fillContact(page, { email: 'maya@gmial.com' });
  await fillField(page, 'Phone', '5125550147');
  await waitForText(page, 'Did you mean');
  await clickButton(page, 'Sign in');
  await page.getByText('Offline – saving on device').scrollIntoViewIfNeeded();
  await captureScreen(page, 'kiosk-form-offline-error', { sizes: ['small'] });

  await page.getByRole('button', { name: /^Country/ }).click();
  await fillField(page, 'Search country or code', 'Ger');
  await captureScreen(page, 'kiosk-country');
  await clickButton(page, 'Close');

  await page.clock.install();
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await page.clock.fastForward(45_000);
  await waitForText(page, 'Still there?');
  await captureScreen(page, 'kiosk-abandoned');
});

test('thank-you', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const page = await openKiosk(openApp, client, await createOpenHouse(client, { questions: QUESTIONS.slice(1) }));
  await waitForText(page, QUESTIONS[1].label);
  await fillContact(page);
  await clickButton(page, 'Sign in');
  await waitForText(page, 'Thank you, Maya');
  await captureScreen(page, 'kiosk-thank-you');
});

test('full storage', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const page = await openKiosk(openApp, client, await createOpenHouse(client, { questions: QUESTIONS.slice(1) }));
  await waitForText(page, QUESTIONS[1].label);
  await fillContact(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
  await clickButton(page, 'Sign in');
  await waitForText(page, 'Not saved');
  await captureScreen(page, 'kiosk-form-not-saved');
});

test('practice run with long content', async ({ createAgent, openApp }) => {
  const client = await createAgent({ name: 'Alexandria Konstantinopoulos-Featherstonehaugh de la Fuente' });
  const options = ['Pool', 'A ground-floor bedroom with its own bathroom for a relative', 'Garage', 'Large yard'];
  const openHouse = await createOpenHouse(client, {
    listing: { address: '12045 North Capital of Texas Highway Building 4 Apartment 1208, Austin', photos: [] },
    questions: Array.from({ length: 30 }, (_, index) => ({
      type: ['multi', 'text', 'single', 'yes_no'][index % 4],
      label: `Which of these matter most to you and your household in your next home? (${index + 1})`,
      options: index % 2 === 0 ? options : [],
    })),
    notice: 'The host represents the seller. Cameras are in use on this property.',
    ...getTomorrowSchedule(),
  });
  const page = await openKiosk(openApp, client, openHouse, { isPractice: true });
  await waitForText(page, 'Practice – nothing is saved');
  await captureScreen(page, 'kiosk-form-long', { sizes: MAIN_SIZES });
  await page.getByRole('button', { name: 'Sign in' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'kiosk-form-notice');
});

test('practice run that reaches the start time', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const openHouse = await createOpenHouse(client, { questions: QUESTIONS.slice(1), ...getTomorrowSchedule() });
  const page = await openKiosk(openApp, client, openHouse, { mode: 'slideshow', isPractice: true });
  await page.getByRole('img', { name: /^Photo/ }).waitFor();
  await captureScreen(page, 'kiosk-practice-slideshow');

  await clickButton(page, 'Show controls');
  await clickButton(page, 'Sign in');
  await fillContact(page);
  await captureScreen(page, 'kiosk-practice-form', { sizes: ['small'] });

  await startOpenHouse(client, openHouse);
  await waitForText(page, 'Practice is over');
  await captureScreen(page, 'kiosk-practice-over');
  await clickButton(page, 'Sign in');
  await waitForText(page, 'your sign-in is saved');
  await captureScreen(page, 'kiosk-practice-over-thank-you');
});

test('QR code and switch', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const openHouse = await createOpenHouse(client);
  const page = await openKiosk(openApp, client, openHouse, { mode: 'qrCode' });
  await waitForText(page, 'Scan to sign in');
  await captureScreen(page, 'kiosk-qr-code', { sizes: MAIN_SIZES });

  await createOpenHouse(client, { listing: { address: '215 Alder Street, Austin', photos: [] } });
  await client.endOpenHouse(openHouse);
  await waitForText(page, 'Switch open house');
  await captureScreen(page, 'kiosk-qr-code-ended');

  await page.context().setOffline(true);
  await clickButton(page, 'Sign in on this device');
  await fillContact(page);
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await clickButton(page, 'Sign in');
  await waitForText(page, 'Thank you, Maya');
  await clickButton(page, 'Switch open house');
  await enterPin(page);
  await waitForText(page, 'Switch to 215 Alder Street');
  await captureScreen(page, 'kiosk-exit-summary');
});

test('QR code of an open house without a token', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const openHouse = await createOpenHouse(client);
  const page = await openKiosk(openApp, client, openHouse, { mode: 'qrCode' });
  await waitForText(page, 'Scan to sign in');
  await page.route('**/sync?*', async (route) => {
    const response = await route.fetch();
    const syncPage = await response.json();
    syncPage.openHouses.forEach((record) => delete record.publicToken);
    await route.fulfill({ response, json: syncPage });
  });

  await startOpenHouse(client, openHouse);
  await waitForText(page, 'No QR code yet');
  await page.context().setOffline(true);
  await waitForText(page, 'Offline – saving on device');
  await captureScreen(page, 'kiosk-qr-code-pending', { sizes: ['small'] });
});

test('PIN and reset', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const page = await openKiosk(openApp, client, await createOpenHouse(client));
  await clickButton(page, 'Exit kiosk');
  await enterPin(page, '0000');
  await waitForText(page, 'That PIN isn’t right.');
  await captureScreen(page, 'kiosk-pin', { sizes: MAIN_SIZES });

  for (const pin of ['1111', '2222', '3333', '4444']) await enterPin(page, pin);
  await waitForText(page, 'Too many wrong PINs');
  await captureScreen(page, 'kiosk-pin-delay');

  await clickButton(page, 'Forgot PIN?');
  await enterPin(page, '1357');
  await enterPin(page, '1357');
  await waitForText(page, 'Confirm it’s you');
  await captureScreen(page, 'kiosk-pin-reset-password');
  await clickButton(page, 'Email me a code');
  await waitForText(page, 'Code sent');
  await captureScreen(page, 'kiosk-pin-reset-code');
});

test('first start', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  await createOpenHouse(client, getTomorrowSchedule());
  const page = await openApp(client);
  await openTab(page, 'Open Houses');
  await page.getByText('48 Ridgeline Terrace').last().click();
  await clickButton(page, 'Start kiosk');
  await captureScreen(page, 'kiosk-early-start');

  await clickButton(page, 'Practice run');
  await waitForText(page, 'Choose a 4-digit PIN');
  await captureScreen(page, 'kiosk-pin-setup');
  await enterPin(page);
  await enterPin(page);
  await waitForText(page, 'Keep visitors in Doorbook');
  await captureScreen(page, 'kiosk-pinning-tip');
});

test('PIN setting', async ({ createAgent, openApp }) => {
  const page = await openApp(await createAgent());
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Kiosk PIN/ }).click();
  await waitForText(page, 'Choose a 4-digit PIN');
  await captureScreen(page, 'kiosk-pin-setting', { sizes: ['small'] });
});
