const { captureScreen, MAIN_SIZES } = require('../support/capture');
const { clickButton, expect, fillField, openTab, test } = require('../support/fixtures');

const FREE_VISITOR_LIMIT = 25;

const getLeadCard = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

async function captureSheet(page, title, name) {
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeInViewport();
  await captureScreen(page, name);
  await clickButton(page, 'Close');
}

test('the lead list, its filters and the export', async ({ demo, openApp }) => {
  const page = await openApp(demo.client);
  await openTab(page, 'Leads');
  await expect(page.getByText('17 leads')).toBeVisible();
  await captureScreen(page, 'leads', { sizes: MAIN_SIZES });

  await clickButton(page, 'All open houses');
  await captureSheet(page, 'Open house', 'leads-open-house-filter');
  await clickButton(page, 'Any rating');
  await captureSheet(page, 'Rating', 'leads-rating-filter');
  await fillField(page, 'Search name, email or phone', 'an');
  await expect(page.getByText(/of 17 leads/)).toBeVisible();
  await captureScreen(page, 'leads-search');
  await fillField(page, 'Search name, email or phone', 'nobody');
  await expect(page.getByText('No leads match')).toBeVisible();
  await captureScreen(page, 'leads-no-results');

  await clickButton(page, 'Export');
  await expect(page.getByText('Export 17 leads')).toBeVisible();
  await captureScreen(page, 'export', { sizes: ['small'] });
  await page.getByRole('radio', { name: 'Choose open houses' }).click();
  await page.getByRole('checkbox', { name: /^9 Waverly Row/ }).click();
  await captureSheet(page, 'Choose open houses', 'export-open-houses');
});

test('a lead with a follow-up, and its editor', async ({ demo, openApp }) => {
  await demo.client.request('PATCH', '/account', { crmEmail: 'dana@crm.example' });
  const page = await openApp(demo.client);
  await openTab(page, 'Leads');
  await fillField(page, 'Search name, email or phone', 'hannah');
  await getLeadCard(page, 'Hannah Lindqvist, 9 Waverly Row').click();
  await expect(page.getByText('Follow-up email')).toBeVisible();
  await captureScreen(page, 'lead-detail', { sizes: MAIN_SIZES });
  await page.getByText('Delete lead').scrollIntoViewIfNeeded();
  await captureScreen(page, 'lead-detail-end');

  await clickButton(page, 'Move to another open house');
  await captureSheet(page, 'Move to another open house', 'lead-move');
  await clickButton(page, 'Delete lead');
  await captureScreen(page, 'lead-delete');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Edit visitor');
  await fillField(page, 'Email', 'hannah@example.org');
  await captureScreen(page, 'lead-editor');
  await clickButton(page, 'Save changes');
  await page.getByText('Changes saved').waitFor({ state: 'hidden' });
  await page.getByText('Not sent yet').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'lead-corrected-address');

  await clickButton(page, 'Back');
  await clickButton(page, 'Add a visitor');
  await captureScreen(page, 'lead-add', { sizes: ['small'] });
  await clickButton(page, 'Save');
  await captureScreen(page, 'lead-add-errors');
});

test('empty, locked and offline leads with long text', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const page = await openApp(client);
  await openTab(page, 'Leads');
  await expect(page.getByText('No leads yet')).toBeVisible();
  await captureScreen(page, 'leads-empty');

  const listing = await client.createListing({
    address: '12045 North Lake Travis Scenic Overlook Boulevard Building C, Austin',
  });
  const openHouse = await client.createOpenHouse(listing);
  for (let index = 1; index < FREE_VISITOR_LIMIT; index++) await client.createVisitor(openHouse);
  await client.createVisitor(openHouse, {
    firstName: 'Maria-Alexandra Guadalupe',
    lastName: 'Wolfeschlegelstein-Featherstonehaugh',
    email: 'maria.alexandra.wolfeschlegelstein@international-relocation.example',
    phoneE164: '+49301234567',
    consent: false,
    noticeText: 'The host represents the seller. Anything you tell the host may be shared with the seller.',
  });
  await client.createVisitor(openHouse, { firstName: 'Noah' });
  await expect(getLeadCard(page, 'Noah')).toBeVisible();

  await page.context().setOffline(true);
  await getLeadCard(page, 'Maria-Alexandra').click();
  await page.getByRole('radio', { name: '3 stars' }).click();
  await expect(page.getByText(/^Saved on this device/)).toBeVisible();
  await captureScreen(page, 'lead-detail-offline', { sizes: ['small'] });
  await clickButton(page, 'Move to another open house');
  await captureSheet(page, 'Move to another open house', 'lead-move-no-options');
  await clickButton(page, 'Back');
  await captureScreen(page, 'leads-locked', { sizes: ['small'] });
  await clickButton(page, 'Export');
  await captureScreen(page, 'export-locked');
});
