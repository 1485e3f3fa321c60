const { expect, test } = require('./support/fixtures');
const { expectGuarantees, expectReplicasEqualServer } = require('./support/guarantees');
const { HOUR_MS } = require('../dev/stack/agentClient');

const countBytes = (items) => [...items.values()].reduce((sum, value) => sum + value.length, 0);
const listShardKeys = (device, collection) =>
  [...device.storage.items.keys()].filter((key) => key.includes(`/replica/${collection}/`));

/** Refuses every write that would make `storage` larger than it is now. */
function limitCapacity(storage) {
  const capacity = countBytes(storage.items);
  const { multiSet } = storage;
  storage.multiSet = async (pairs) => {
    if (countBytes(new Map([...storage.items, ...pairs])) > capacity) throw new Error('database or disk is full');
    return multiSet(pairs);
  };
}

test('drops visitor shards to keep accepting sign-ins when the device’s storage fills up', async ({ scenario }) => {
  const { kiosk, traffic } = scenario;
  await traffic.triggerFollowUps(100);
  await kiosk.engine.syncNow();

  limitCapacity(kiosk.storage);

  await expect.poll(() => listShardKeys(kiosk, 'visitors')).toEqual([]);
  await expectGuarantees(scenario);
  expect(traffic.kioskRefusalCount).toBe(0);
});

test('acknowledges no visitor that the device cannot store, and recovers with its storage', async ({ scenario }) => {
  const { kiosk, traffic } = scenario;

  kiosk.storage.isFull = true;
  await expect.poll(() => traffic.kioskRefusalCount).toBeGreaterThan(0);
  await traffic.waitForSignIns(['form', 'api']);
  kiosk.storage.isFull = false;

  await expectGuarantees(scenario);
  await kiosk.launchApp();
  await expectReplicasEqualServer(scenario);
});

test('fetches the records of corrupt shards again', async ({ scenario }) => {
  const { phone } = scenario;
  await phone.engine.syncNow();
  phone.killApp();

  for (const collection of ['openHouses', 'visitors']) {
    phone.storage.items.set(listShardKeys(phone, collection)[0], '[{"id":');
  }
  await phone.launchApp();

  await expectGuarantees(scenario);
});

for (const [direction, errorMs] of [
  ['ahead', 24 * HOUR_MS],
  ['behind', -24 * HOUR_MS],
]) {
  test(`stores correct times when the device’s clock is a day ${direction}`, async ({ cluster, scenario }) => {
    const { deviceClock, kiosk, traffic } = scenario;
    await traffic.stop();

    deviceClock.errorMs = errorMs;
    await kiosk.engine.syncNow();
    await cluster.instances[0].stop();
    await kiosk.launchApp();
    traffic.start();
    await traffic.waitForSignIns();
    await cluster.instances[0].start();

    await expectGuarantees(scenario);
    const query = "SELECT id FROM visitors WHERE created_at NOT BETWEEN now() - interval '1 hour' AND now()";
    expect(await cluster.postgres.listValues(query)).toEqual([]);
  });
}
