const { captureScreen, VIEWPORTS } = require('../support/capture');
const { generateEmail, test } = require('../support/fixtures');

async function captureEmail(page, name, email) {
  await page.setContent(email.html);
  await captureScreen(page, `email-${name}-phone`, { fullPage: true });
  await page.setViewportSize(VIEWPORTS.desktop);
  await captureScreen(page, `email-${name}-desktop`, { fullPage: true });
}

test('follow-up email', async ({ demo: { client, openHouses }, page, waitForEmail }) => {
  const email = generateEmail();
  await client.createVisitor(openHouses.live, { email });
  await client.endOpenHouse(openHouses.live);
  await client.request('POST', `/open-houses/${openHouses.live.id}/follow-ups`);

  await captureEmail(page, 'follow-up', await waitForEmail(email));
});

test('CRM lead email', async ({ demo: { client, openHouses, liveVisitors }, page, waitForEmail }) => {
  const crmEmail = generateEmail();
  await client.request('PATCH', '/account', { crmEmail });
  await client.createVisitor(openHouses.live, { phoneE164: '+15125550147', answers: liveVisitors[0].answers });

  await captureEmail(page, 'crm-lead', await waitForEmail(crmEmail));
});

test('password reset email', async ({ createAgent, page, waitForEmail }) => {
  const client = await createAgent();
  await client.request('POST', '/auth/forgot-password', { email: client.agent.email });

  await captureEmail(page, 'password-reset', await waitForEmail(client.agent.email));
});

test('PIN code email', async ({ createAgent, page, waitForEmail }) => {
  const client = await createAgent();
  await client.request('POST', '/account/pin-reset-code');

  await captureEmail(page, 'pin-code', await waitForEmail(client.agent.email));
});
