const path = require('node:path');

const { HOUR_MS } = require('../../dev/stack/agentClient');
const { ROOT_DIRECTORY } = require('../../dev/stack/settings');
const { captureScreen, MAIN_SIZES } = require('../support/capture');
const { clickButton, expect, openTab, test } = require('../support/fixtures');

const PAPER_SIZES = { letter: { width: 816, height: 1056 }, a4: { width: 794, height: 1123 } };
const LONG_ADDRESS =
  '12800 North Lakeshore Boulevard of the Hill Country Estates, Building C, Unit 1204, Dripping Springs';

const openCard = (page, name) => page.getByRole('button', { name }).first().click();
const scrollToText = (page, text) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));

async function captureSheet(page, name) {
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeInViewport();
  await captureScreen(page, name);
  await clickButton(page.getByRole('dialog'), 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function captureMenuDialog(page, action, name, cancelLabel) {
  await clickButton(page, 'More actions');
  await clickButton(page.getByRole('dialog'), action);
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, name);
  await clickButton(page.getByRole('alertdialog'), cancelLabel);
}

async function captureSign(page, name) {
  const [sign] = await Promise.all([page.waitForEvent('popup'), clickButton(page, 'Print sign')]);
  await sign.waitForLoadState('load');
  await sign.emulateMedia({ media: 'print' });
  for (const [paper, size] of Object.entries(PAPER_SIZES)) {
    await sign.setViewportSize(size);
    await sign.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.${paper}.png`) });
  }
  await sign.close();
}

test('open houses of a busy agent', async ({ demo, openApp }) => {
  const page = await openApp(demo.client);
  await openTab(page, 'Open Houses');
  await expect(page.getByText(/\d opened/)).toBeVisible();
  await captureScreen(page, 'open-houses', { sizes: MAIN_SIZES });

  await openCard(page, /, live$/);
  await expect(page.getByText(/follow-ups go out/)).toBeVisible();
  await captureScreen(page, 'open-house-live', { sizes: MAIN_SIZES });
  await captureSign(page, 'open-house-sign');
  await scrollToText(page, 'Add a visitor');
  await captureScreen(page, 'open-house-visitors');
  await clickButton(page, 'More actions');
  await captureSheet(page, 'open-house-menu');
  await captureMenuDialog(page, 'End open house', 'open-house-end', 'Keep it open');
  await captureMenuDialog(page, 'Delete', 'open-house-delete', 'Cancel');
  await clickButton(page, 'Back');

  await openCard(page, /^9 Waverly Row.*ended/);
  await expect(page.getByText('Follow-ups sent')).toBeVisible();
  await captureScreen(page, 'open-house-ended');
  await clickButton(page, 'Back');

  await clickButton(page, 'New open house');
  await page.getByRole('button', { name: /^Listing:/ }).click();
  await captureSheet(page, 'open-house-editor-listings');
  await page.getByRole('button', { name: /^Date:/ }).click();
  await captureSheet(page, 'open-house-editor-date');
  await page.getByRole('button', { name: /^Questions:/ }).click();
  await captureSheet(page, 'open-house-editor-questions');
  await page.getByRole('button', { name: /^Template:/ }).click();
  await captureSheet(page, 'open-house-editor-templates');
  await clickButton(page, 'Create open house');
  await captureScreen(page, 'open-house-editor', { sizes: MAIN_SIZES });
  await scrollToText(page, 'Skip visitors who have an agent');
  await captureScreen(page, 'open-house-editor-follow-up', { sizes: ['small'] });
});

test('open houses of a new agent', async ({ createAgent, openApp }) => {
  const client = await createAgent({ name: 'Maximiliana Featherstonehaugh-Cholmondeley de la Santa Cruz' });
  const page = await openApp(client);
  await openTab(page, 'Open Houses');
  await expect(page.getByText('Start with the home')).toBeVisible();
  await captureScreen(page, 'open-houses-no-listing');

  const listing = await client.createListing({ address: LONG_ADDRESS, photos: ['townhouse-exterior'] });
  await expect(page.getByText('Plan your first open house')).toBeVisible();
  await captureScreen(page, 'open-houses-empty');
  await clickButton(page, 'Create an open house');
  await scrollToText(page, 'Use the suggested template');
  await captureScreen(page, 'open-house-editor-suggestions');
  await page.context().setOffline(true);

  await clickButton(page, 'Create open house');
  await expect(page.getByText('No QR code yet')).toBeVisible();
  await captureScreen(page, 'open-house-offline');

  await Promise.all([1, 2, 3].map(() => client.createOpenHouse(listing, { startsAt: new Date() })));
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Upgrade to Premium' })).toBeVisible();
  await captureScreen(page, 'open-house-refused', { sizes: ['small'] });
  await clickButton(page, 'Back');
  await expect(page.getByText('4 live', { exact: true })).toBeVisible();
  await captureScreen(page, 'open-houses-long-address', { sizes: ['small'] });
  await openCard(page, /, live$/);
  await captureSign(page, 'open-house-sign-long');
  await clickButton(page, 'Back');
  await clickButton(page, 'New open house');
  await captureScreen(page, 'open-house-editor-limit');
});

test('an open house past its end time', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const schedule = { startsAt: new Date(Date.now() - 3 * HOUR_MS), endsAt: new Date(Date.now() - HOUR_MS) };
  await client.createOpenHouse(await client.createListing(), schedule);
  const page = await openApp(client);
  await openTab(page, 'Open Houses');
  await openCard(page, /, live$/);
  await expect(page.getByRole('button', { name: 'End now' })).toBeVisible();
  await captureScreen(page, 'open-house-end-reminder');
});

test('follow-ups that wait for their delay', async ({ createAgent, openApp }) => {
  const client = await createAgent({ isPremium: true });
  const { id: templateId } = await client.createEmailTemplate();
  const openHouse = await client.createOpenHouse(await client.createListing(), { templateId, sendDelayHours: 24 });
  await client.createVisitor(openHouse);
  await client.endOpenHouse(openHouse);
  const page = await openApp(client);
  await openTab(page, 'Open Houses');
  await openCard(page, /, ended/);
  await expect(page.getByRole('button', { name: 'Send follow-up now' })).toBeVisible();
  await captureScreen(page, 'open-house-follow-up-scheduled');
});
