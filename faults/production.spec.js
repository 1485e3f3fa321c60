const { randomUUID } = require('node:crypto');

const { expect, test } = require('./support/fixtures');
const { submitForm } = require('./support/traffic');
const demoLogin = require('../dev/demoLogin');

const VISITOR = { firstName: 'Imogen', lastName: 'Thistlewood', email: 'imogen@example.com', phone: '5125550142' };

/** Runs an open house from its listing to an unsubscribe, and returns the private values that it used. */
async function holdOpenHouse({ instances, relay }, client) {
  const { url } = instances[0];
  const listing = await client.createListing();
  const openHouse = await client.createOpenHouse(listing, { templateId: (await client.createEmailTemplate()).id });
  expect(await (await fetch(`${url}/v/${openHouse.publicToken}`)).text()).toContain('Ridgeline Terrace');
  await submitForm(url, openHouse, { ...VISITOR, id: randomUUID(), phoneCountry: 'US' });
  await client.endOpenHouse(openHouse);

  await expect.poll(() => relay.messages).toMatchObject([{ recipient: VISITOR.email }]);
  const [, unsubscribeUrl, unsubscribeToken] = relay.messages[0].source.match(/^List-Unsubscribe: <(.+\/u\/(.+))>/m);
  await fetch(unsubscribeUrl, { method: 'POST', body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }) });
  const { accessToken, refreshToken } = client.session;
  return [listing.address, openHouse.publicToken, unsubscribeToken, accessToken, refreshToken];
}

test('runs an open house outside the checkout, with only its environment variables', async ({ cluster, client }) => {
  await holdOpenHouse(cluster, client);

  const records = await client.fetchRecords();
  expect(records).toMatchObject({
    visitors: [{ firstName: 'Imogen', phoneE164: '+15125550142', source: 'qr' }],
    suppressions: [{ email: VISITOR.email }],
  });
  const photo = await fetch(`${cluster.instances[0].url}/media/${records.photos[0].storagePath}`);
  expect(photo.headers.get('Content-Type')).toBe('image/jpeg');
});

test('logs JSON with request ids and no personal data or token, also for failures', async ({ cluster, client }) => {
  const privateValues = await holdOpenHouse(cluster, client);
  const { openHouses } = await client.fetchRecords();
  await cluster.redis.stop();
  await cluster.postgres.stop('SIGINT');
  await expect(client.createVisitor(openHouses[0], VISITOR)).rejects.toMatchObject({ status: 503 });
  const response = await fetch(`${cluster.instances[0].url}/v/${openHouses[0].publicToken}`);
  await cluster.stopInstances();

  const log = cluster.getLog();
  const requests = log
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .filter((entry) => entry.msg === 'request');
  expect(requests.filter((entry) => !entry.requestId)).toEqual([]);
  expect(requests).toContainEqual(
    expect.objectContaining({ requestId: response.headers.get('X-Request-Id'), level: 'ERROR', status: 503 }),
  );
  const forbiddenValues = [
    ...privateValues,
    ...Object.values(VISITOR),
    ...Object.values(demoLogin),
    cluster.environment.JWT_SECRET,
    '203.0.113.',
  ];
  expect(forbiddenValues.filter((value) => log.includes(value))).toEqual([]);
});

test('names a missing variable and exits with an error', async ({ cluster }) => {
  delete cluster.environment.JWT_SECRET;

  await expect(cluster.runDoorbook('serve')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('JWT_SECRET'),
  });
});
