const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');

const { expect, test } = require('./support/fixtures');
const { expectGuarantees } = require('./support/guarantees');

const WORKERS_PER_INSTANCE = 8;

test('loses nothing when an instance is killed while it sends email', async ({ scenario }) => {
  const { instances, relay } = scenario.cluster;
  relay.withholdReplies();
  await scenario.traffic.triggerFollowUps(2 * WORKERS_PER_INSTANCE);
  await expect.poll(() => relay.unconfirmedRecipients.size).toBeGreaterThan(WORKERS_PER_INSTANCE);

  await instances[0].stop('SIGKILL');
  relay.releaseReplies();
  await scenario.traffic.waitForSignIns();
  await instances[0].start();

  await expectGuarantees(scenario);
});

for (const [event, signal] of [
  ['restarts', 'SIGINT'],
  ['crashes', 'SIGQUIT'],
]) {
  test(`loses nothing when PostgreSQL ${event}`, async ({ scenario }) => {
    const { instances, postgres, relay } = scenario.cluster;
    relay.withholdReplies();
    await expect.poll(() => relay.unconfirmedRecipients.size).toBeGreaterThan(0);

    await postgres.stop(signal);
    relay.releaseReplies();
    await scenario.traffic.waitForSignIns(['kiosk']);
    expect((await fetch(`${instances[0].url}/readyz`)).status).toBe(503);
    await postgres.start();

    await expectGuarantees(scenario);
  });
}

test('accepts sign-ins without Redis, and loses nothing when it comes back empty', async ({ scenario }) => {
  const { instances, redis } = scenario.cluster;

  await redis.stop('SIGKILL');
  await scenario.traffic.waitForSignIns();
  expect(await instances[0].stop()).toBe(0);
  await instances[0].start();
  await scenario.traffic.waitForSignIns();
  await redis.start();

  await expectGuarantees(scenario);
});

test('refuses only photos while the media directory is unwritable', async ({ cluster, client, scenario }) => {
  const mediaDirectory = cluster.environment.MEDIA_DIRECTORY;

  fs.chmodSync(mediaDirectory, 0o550);
  await expect(client.createListing()).rejects.toMatchObject({ status: 503 });
  await scenario.traffic.waitForSignIns();
  fs.chmodSync(mediaDirectory, 0o750);
  await client.createListing();

  await expectGuarantees(scenario);
  const { photos } = await client.fetchRecords();
  expect(photos.map((photo) => photo.storagePath)).toEqual(
    fs.readdirSync(mediaDirectory).map((name) => `${name}/large.jpg`),
  );
});

test('serves other devices and shuts down while a stream client does not read', async ({ client, scenario }) => {
  const [instance] = scenario.cluster.instances;
  const headers = { Authorization: `Bearer ${client.session.accessToken}` };
  const [response] = await once(http.get(`${instance.url}/leads/stream`, { headers }), 'response');
  expect(response.statusCode).toBe(200);

  response.socket.pause();
  await scenario.traffic.triggerFollowUps(50);

  await expectGuarantees(scenario);
  expect(await instance.stop()).toBe(0);
  response.destroy();
});
