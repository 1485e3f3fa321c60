const { expect, test: baseTest } = require('@playwright/test');
const { randomUUID } = require('node:crypto');

const demoLogin = require('../../dev/demoLogin');
const { seedAccount } = require('../../dev/seed');
const { authenticate } = require('../../dev/stack/agentClient');
const { grantPremium } = require('../../dev/stack/server');

const generateEmail = () => `dana.${randomUUID().slice(0, 8)}@larkspur.example`;

/** Runs in the page before the app. A reload keeps what the app has stored since. */
function preparePreview({ apiUrl, previewUrl, session, deviceState }) {
  globalThis.previewApiUrl = apiUrl;
  if (!session || location.origin !== previewUrl || localStorage.getItem('doorbook/v1/device')) return;
  const { agent, accessToken, refreshToken } = session;
  const state = { session: { agentId: agent.id, isExpired: false }, tour: { isActive: false }, ...deviceState };
  localStorage.setItem('doorbook/v1/device', JSON.stringify(state));
  localStorage.setItem('doorbook.tokens', JSON.stringify({ agentId: agent.id, accessToken, refreshToken }));
}

const test = baseTest.extend({
  /** `{ apiUrl, inboxUrl, previewUrl, environment }` */
  // eslint-disable-next-line no-empty-pattern
  stack: ({}, use) => use(JSON.parse(process.env.E2E_STACK)),

  /** `createAgent({ isPremium?, name?, email? })` signs up, and resolves to a client from dev/stack/agentClient.js. */
  createAgent: ({ stack }, use) =>
    use(async ({ isPremium = false, ...fields } = {}) => {
      const client = await authenticate(stack.apiUrl, '/auth/signup', {
        ...demoLogin,
        email: generateEmail(),
        ...fields,
      });
      if (isPremium) await grantPremium(stack.environment, client.agent.email);
      return client;
    }),

  /** A Premium account with the demo data: `{ client, listings, openHouses: { past, live, upcoming }, … }`. */
  async demo({ createAgent, stack }, use) {
    const client = await createAgent({ isPremium: true });
    await use({ client, ...(await seedAccount(client, stack.apiUrl)) });
  },

  /**
   * `openApp(client?, { deviceState?, …contextOptions })` opens the preview on a new device, logged in as
   * `client` when one is given, and resolves to its page. An uncaught error in the page fails the test.
   */
  async openApp({ browser, stack }, use) {
    const contexts = [];
    const pageErrors = [];
    await use(async (client, { deviceState, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const { apiUrl, previewUrl } = stack;
      await context.addInitScript(preparePreview, { apiUrl, previewUrl, session: client?.session, deviceState });
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(previewUrl);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** `waitForEmail(address)` resolves to MailDev's newest message to that address, with `subject`, `text` and `html`. */
  waitForEmail: ({ stack }, use) =>
    use(async (address) => {
      const fetchJson = async (route) => (await fetch(`${stack.inboxUrl}/api/email${route}`)).json();
      const findMessage = async () =>
        (await fetchJson('')).findLast((message) => message.to.some((to) => to.address === address));
      await expect.poll(findMessage, { message: `an email to ${address}` }).toBeDefined();
      return fetchJson(`/${(await findMessage()).id}`);
    }),
});

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const clickButton = (scope, name) => scope.getByRole('button', { name, exact: true }).last().click();
const fillField = (scope, name, text) => scope.getByRole('textbox', { name, exact: true }).fill(text);

module.exports = { clickButton, expect, fillField, generateEmail, openTab, test };
