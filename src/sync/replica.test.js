import { buildSyncPage, buildVisitor } from '../../test/records';
import { advanceTime, buildVisitorWrite, startScenario } from '../../test/syncScenario';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

const startWithVisitors = (visitorCount, overrides) =>
  startScenario((openHouse) => ({
    visitors: Array.from({ length: visitorCount }, () => buildVisitor(openHouse, overrides)),
  }));

const listVisitorKeys = (device) => [...device.storage.items.keys()].filter((key) => key.includes('/visitors/'));

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('shows its records after a restart without a network', async () => {
  const { device, server, records } = await startWithVisitors(1);
  server.isOffline = true;

  await device.launchApp();

  expect(await device.listRecords('visitors')).toEqual(records.visitors);
});

test('reads no visitor shard at launch', async () => {
  const { device, server } = await startWithVisitors(5);
  server.isOffline = true;
  const getItem = jest.spyOn(device.storage, 'getItem');

  await device.launchApp();

  expect(getItem.mock.calls.flat().filter((key) => key.includes('/visitors/'))).toEqual([]);
});

test('keeps a newer record when an older version arrives', async () => {
  const { device, records, setFeed } = await startWithVisitors(1, { syncVersion: 5, rating: 4 });
  setFeed({ visitors: [{ ...records.visitors[0], syncVersion: 4, rating: 1 }] });

  await device.engine.syncNow();

  expect(await device.listRecords('visitors')).toMatchObject([{ rating: 4 }]);
});

test('keeps a tombstone when its record arrives again', async () => {
  const { device, records, setFeed } = await startWithVisitors(1);
  setFeed({ tombstones: [{ id: records.visitors[0].id, collection: 'visitors', syncVersion: 2 }] });
  await device.engine.syncNow();

  await device.engine.applyServerRecord('visitors', records.visitors[0]);

  expect(await device.listRecords('visitors')).toEqual([]);
});

test('follows hasMore to the last page', async () => {
  const { agent, device, server, openHouse } = await startScenario();
  const buildPage = (fields) => ({ body: buildSyncPage(agent, { visitors: [buildVisitor(openHouse)], ...fields }) });
  server.handle('GET /sync?since=cursor-1', buildPage({ cursor: 'cursor-2', hasMore: true }));
  server.handle('GET /sync?since=cursor-2', buildPage({ cursor: 'cursor-3' }));

  await device.engine.syncNow();

  expect(await device.listRecords('visitors')).toHaveLength(2);
});

test('rewrites one shard for one change, and then the cursor', async () => {
  const { device, records, setFeed } = await startWithVisitors(50);
  setFeed({ visitors: [{ ...records.visitors[0], syncVersion: 2 }] });
  const multiSet = jest.spyOn(device.storage, 'multiSet');

  await device.engine.syncNow();

  const writtenKeys = multiSet.mock.calls.flatMap(([pairs]) => pairs.map(([key]) => key));
  expect(writtenKeys).toEqual([expect.stringContaining('/visitors/'), expect.stringContaining('/metadata')]);
});

test('loads a replica of over 2 MB from keys under Android’s row limit, and leaves the outbox untouched', async () => {
  const { device, server, openHouse } = await startWithVisitors(3_000, { notes: 'n'.repeat(1_000) });
  server.isOffline = true;
  await device.write(buildVisitorWrite(openHouse.id));

  await device.launchApp();

  const valueLengths = [...device.storage.items.values()].map((value) => value.length);
  expect(valueLengths.reduce((sum, length) => sum + length)).toBeGreaterThan(ANDROID_ROW_LIMIT_BYTES);
  expect(Math.max(...valueLengths)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES / 10);
  expect(await device.listRecords('visitors')).toHaveLength(3_001);
  expect(device.listMutations()).toHaveLength(1);
});

test.each([
  ['corrupt', (items, key) => items.set(key, '[{"id":')],
  ['missing', (items, key) => items.delete(key)],
])('fetches everything again when a shard is %s', async (_, damageShard) => {
  const { agent, device, server, records } = await startWithVisitors(5);
  server.handle('GET /sync', ({ path }) => ({ body: buildSyncPage(agent, path === '/sync' ? records : {}) }));
  damageShard(device.storage.items, listVisitorKeys(device)[0]);

  await device.launchApp();
  await device.listRecords('visitors');
  await advanceTime();

  expect(await device.listRecords('visitors')).toHaveLength(5);
});

test('drops visitor shards, and keeps the open house, to store a mutation when storage is full', async () => {
  const { device, server, openHouse } = await startWithVisitors(5);
  server.isOffline = true;
  jest.spyOn(device.storage, 'multiSet').mockRejectedValueOnce(new Error('database or disk is full'));

  await device.write(buildVisitorWrite(openHouse.id));
  await device.launchApp();

  expect(listVisitorKeys(device)).toEqual([]);
  expect(device.listMutations()).toHaveLength(1);
  expect(await device.listRecords('openHouses')).toEqual([openHouse]);
});

test('keeps the outbox when the replica is erased', async () => {
  const { device, openHouse } = await startWithVisitors(1);
  await device.write(buildVisitorWrite(openHouse.id));

  await device.engine.eraseReplica();

  expect([...device.storage.items.keys()]).toEqual([expect.stringContaining('/outbox/')]);
});

test('leaves no key when the agent’s data is erased', async () => {
  const { device, openHouse } = await startWithVisitors(1);
  await device.write(buildVisitorWrite(openHouse.id));

  await device.engine.eraseAgentData();

  expect([...device.storage.items.keys()]).toEqual([]);
});
