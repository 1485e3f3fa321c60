const fs = require('node:fs');

const { clickButton, expect, fillField, test: baseTest } = require('./fixtures');
const { getSamplePhotoPath, HOUR_MS } = require('../../dev/stack/agentClient');

const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh de la Cruz, ABR, CRS';
const LONG_ADDRESS =
  '12847 North Lake Shore Promenade Boulevard Building 14 Unit 2207, Rancho Santa Margarita, CA 92688';
const QUESTION_TYPES = ['yes_no', 'single', 'multi', 'text'];

async function uploadProfilePhoto(client) {
  const form = new FormData();
  form.set('photo', new Blob([fs.readFileSync(getSamplePhotoPath('townhouse-exterior'))]), 'photo.jpg');
  await client.request('POST', '/account/photo', form);
}

/** The pages of an agent with a profile photo, long texts, no price and 30 questions. */
async function createLongContentPaths(client) {
  await uploadProfilePhoto(client);
  await client.request('PATCH', '/account', {
    name: LONG_NAME,
    brokerage: 'Berkshire Meadowbrook International Luxury Properties of Southern California',
    licenseNumber: 'DRE 01234567',
    phoneE164: '+49301234567',
    replyToEmail: 'alexandria.montgomery-featherstonehaugh@berkshiremeadowbrook.example',
  });
  const { id: questionSetId, questions } = await client.createQuestionSet(
    Array.from({ length: 30 }, (_, index) => ({
      type: QUESTION_TYPES[index % QUESTION_TYPES.length],
      label: `${index + 1}. Would you like to hear about similar homes in this neighborhood before they are listed?`,
      options: ['Yes', 'Only if they are within walking distance of an elementary school and a park'],
      required: index < 3,
    })),
  );
  const listing = await client.createListing({ address: LONG_ADDRESS, photos: ['townhouse-exterior'] });
  await client.request('PATCH', `/listings/${listing.id}`, { pagePublished: true });
  const openHouse = await client.createOpenHouse(listing, { questionSetId, notice: 'Cameras are in use on site.' });
  await client.createVisitor(openHouse, { answers: { [questions[1].id]: questions[1].options[1] } });
  const { reportToken } = await client.request('PUT', `/open-houses/${openHouse.id}/report`, {
    questionIds: [questions[1].id],
  });
  return {
    longForm: `/v/${openHouse.publicToken}`,
    longThanks: `/v/${openHouse.publicToken}/thanks`,
    longProperty: `/p/${listing.pageSlug}`,
    longReport: `/r/${reportToken}`,
  };
}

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
      ...(await createLongContentPaths(await createAgent())),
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
