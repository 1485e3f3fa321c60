const { clickButton, expect, fillField, test: baseTest } = require('./fixtures');
const { HOUR_MS } = require('../../dev/stack/agentClient');

const test = baseTest.extend({
  baseURL: ({ stack }, use) => use(stack.apiUrl),

  /** A live open house with one required question: `{ client, openHouse, path, listVisitors }`. */
  async signInForm({ createAgent }, use) {
    const client = await createAgent();
    const questionSet = await client.createQuestionSet([
      { type: 'yes_no', label: 'Are you working with an agent?', required: true },
    ]);
    const openHouse = await client.createOpenHouse(await client.createListing({ photos: [] }), {
      questionSetId: questionSet.id,
    });
    const listVisitors = async () => (await client.fetchRecords()).visitors;
    await use({ client, openHouse, path: `/v/${openHouse.publicToken}`, listVisitors });
  },

  /** Maps a name for each public page to its path, on the demo data. */
  async publicPaths({ demo: { client, listings, openHouses }, createAgent }, use) {
    const { openHouses: records } = await client.fetchRecords();
    const { reportToken } = records.find(({ id }) => id === openHouses.past.id);
    await client.createOpenHouse(listings.alder, { startsAt: new Date(Date.now() + HOUR_MS / 2) });
    await use({
      form: `/v/${openHouses.live.publicToken}`,
      thanks: `/v/${openHouses.live.publicToken}/thanks`,
      notStarted: `/v/${openHouses.upcoming.publicToken}`,
      ended: `/v/${openHouses.past.publicToken}`,
      unknownLink: '/v/unknown',
      property: `/p/${listings.ridgeline.pageSlug}`,
      unpublishedProperty: `/p/${listings.alder.pageSlug}`,
      report: `/r/${reportToken}`,
      homeChoice: `/a/${client.agent.publicToken}`,
      nothingScheduled: `/a/${(await createAgent()).agent.publicToken}`,
    });
  },
});

/** Fills the form of the `signInForm` fixture. `fields` maps a label to its text. */
async function fillSignInForm(page, fields) {
  const texts = { 'First name': 'Maya', 'Last name': 'Okafor', Email: 'maya@example.com', ...fields };
  for (const [label, text] of Object.entries(texts)) await fillField(page, label, text);
  await page.getByRole('radio', { name: 'No' }).check();
}

async function completeSignIn(page) {
  await clickButton(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
}

async function searchCountries(page, query) {
  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByRole('searchbox', { name: 'Search countries' }).fill(query);
}

module.exports = { completeSignIn, fillSignInForm, searchCountries, test };
