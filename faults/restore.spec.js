const { expect, test } = require('./support/fixtures');
const {
  expectGuarantees,
  expectReplicasEqualServer,
  expectVisitorsStoredOnce,
  waitForDeliveries,
} = require('./support/guarantees');
const demoLogin = require('../dev/demoLogin');
const { authenticate } = require('../dev/stack/agentClient');

/** Stops the traffic, and resolves once every follow-up is sent and both devices hold every record. */
async function drainTraffic(scenario) {
  await scenario.traffic.stop();
  await expectVisitorsStoredOnce(scenario);
  await waitForDeliveries(scenario);
  await expectReplicasEqualServer(scenario);
}

async function restoreDatabase(cluster) {
  await cluster.stopInstances();
  await cluster.postgres.restoreBackup();
  await cluster.runDoorbook('reset-sync');
  await cluster.startInstances();
}

test('gets every visitor back after a restore, and repeats no follow-up', async ({ cluster, scenario }) => {
  cluster.relay.isDeferring = true;
  await expect.poll(() => cluster.relay.deferredCount).toBeGreaterThan(0);
  await cluster.postgres.createBackup();
  cluster.relay.isDeferring = false;
  await expectGuarantees(scenario);
  const messageCount = cluster.relay.messages.length;

  await restoreDatabase(cluster);

  await drainTraffic(scenario);
  expect(cluster.relay.messages.length).toBe(messageCount);
  await scenario.traffic.triggerFollowUps(1);
  await expect.poll(() => cluster.relay.messages.length).toBe(messageCount + 1);
});

test('gets every visitor back from a device whose session the restore lost', async ({ cluster, scenario }) => {
  const { kiosk, phone, traffic } = scenario;
  const logInKiosk = async () =>
    kiosk.logIn((await authenticate(cluster.instances[0].url, '/auth/login', demoLogin)).session);
  await cluster.postgres.createBackup();
  await traffic.waitForSignIns();
  await drainTraffic(scenario);
  await logInKiosk();
  phone.killApp();

  await restoreDatabase(cluster);
  await expect.poll(() => kiosk.sessionErrorCodes).toContain('unauthenticated');
  await logInKiosk();

  await drainTraffic({ ...scenario, devices: [kiosk] });
});

test('keeps the edits made before a restore, and between it and reset-sync', async ({ cluster, client, scenario }) => {
  const { phone, traffic } = scenario;
  await drainTraffic(scenario);
  await cluster.postgres.createBackup();
  const [{ id: recordId }] = await phone.listRecords('visitors');
  await traffic.triggerFollowUps();
  await phone.write({ type: 'patchVisitor', recordId, body: { notes: 'Wants a second showing' } });
  await drainTraffic(scenario);

  await cluster.stopInstances();
  await cluster.postgres.restoreBackup();
  await phone.write({ type: 'patchVisitor', recordId, body: { rating: 5 } });
  await cluster.startInstances();
  await expect.poll(() => phone.listMutations()).toEqual([]);
  await cluster.runDoorbook('reset-sync');

  await expectVisitorsStoredOnce(scenario);
  await expect
    .poll(async () => (await client.fetchRecords()).visitors.find(({ id }) => id === recordId))
    .toMatchObject({ rating: 5, notes: 'Wants a second showing' });
  await expectReplicasEqualServer(scenario);
});
