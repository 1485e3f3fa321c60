import { buildEmailMessage, buildVisitor, getTimestamp } from '../../test/records';
import { advanceTime, startScenario } from '../../test/syncScenario';

const RESET = { isReset: true, epoch: 'epoch-2' };

const startWithVisitors = (visitorCount, overrides) =>
  startScenario((openHouse) => ({
    visitors: Array.from({ length: visitorCount }, () => buildVisitor(openHouse, overrides)),
  }));

test('uploads the visitors that the server has neither stored nor deleted', async () => {
  const { device, records, setFeed } = await startWithVisitors(3);
  const [stored, deleted, missing] = records.visitors;
  setFeed({ ...records, ...RESET, visitors: [stored], tombstones: [{ id: deleted.id, collection: 'visitors' }] });

  await device.engine.syncNow();

  expect(device.listMutations()).toMatchObject([
    { type: 'putVisitor', recordId: missing.id, body: { isRestored: true } },
  ]);
});

test('uploads missing parents before their visitors', async () => {
  const { device, setFeed } = await startWithVisitors(1, { rating: 5 });
  setFeed(RESET);

  await device.engine.syncNow();

  const types = device.listMutations().map(({ type }) => type);
  expect(types).toEqual(['putListing', 'patchListing', 'putOpenHouse', 'putVisitor', 'patchVisitor']);
});

test('repeats a manual end that the server has lost', async () => {
  const manuallyEndedAt = getTimestamp();
  const { device, listing, openHouse, setFeed } = await startScenario((live) => ({
    openHouses: [{ ...live, manuallyEndedAt }],
  }));
  setFeed({ ...RESET, listings: [listing], openHouses: [openHouse] });

  await device.engine.syncNow();

  expect(device.listMutations()).toMatchObject([{ type: 'endOpenHouse', body: { occurredAt: manuallyEndedAt } }]);
});

test('uploads locked visitors last', async () => {
  const { device, listing, openHouse, records, setFeed } = await startScenario((live) => ({
    visitors: [buildVisitor(live, { isLocked: true }), buildVisitor(live)],
  }));
  setFeed({ ...RESET, listings: [listing], openHouses: [openHouse] });

  await device.engine.syncNow();

  expect(device.listMutations().map(({ recordId }) => recordId)).toEqual(
    records.visitors.map(({ id }) => id).reverse(),
  );
});

test('repeats the notes and the withdrawn consent that the server has lost, and keeps its rating', async () => {
  const edits = { notes: 'Call on Monday', consent: false };
  const { device, records, setFeed } = await startWithVisitors(1, { ...edits, rating: 2, syncVersion: 9 });
  const serverVisitor = { ...records.visitors[0], notes: undefined, consent: true, rating: 5, syncVersion: 3 };
  setFeed({ ...records, ...RESET, visitors: [serverVisitor] });

  await device.engine.syncNow();

  expect(device.listMutations().map(({ type, body }) => [type, body])).toEqual([['patchVisitor', edits]]);
});

test.each([
  [24, ['patchOpenHouse']],
  [0, []],
])(
  'cancels follow-ups that went out after an hour only if the restored delay of %i h repeats them',
  async (sendDelayHours, expectedTypes) => {
    const { device, records, setFeed } = await startScenario((live) => ({
      openHouses: [{ ...live, sendDelayHours, endedAt: getTimestamp(-1) }],
      emailMessages: [buildEmailMessage(buildVisitor(live), { sentAt: getTimestamp() })],
    }));
    setFeed({ ...records, ...RESET, emailMessages: [] });

    await device.engine.syncNow();

    expect(device.listMutations().map(({ type }) => type)).toEqual(expectedTypes);
  },
);

test('repeats a cancellation before the end, and a kiosk start, that the server has lost', async () => {
  const lostFields = { isFollowUpCancelled: true, startedAt: getTimestamp(-1), manuallyEndedAt: getTimestamp() };
  const { device, listing, openHouse, setFeed } = await startScenario((live) => ({
    openHouses: [{ ...live, ...lostFields, syncVersion: 9 }],
  }));
  setFeed({ ...RESET, listings: [listing], openHouses: [openHouse] });

  await device.engine.syncNow();

  expect(device.listMutations().map(({ type }) => type)).toEqual(['patchOpenHouse', 'startOpenHouse', 'endOpenHouse']);
});

test('uploads missing visitors when the stored epoch was lost', async () => {
  const { device, records, setFeed } = await startWithVisitors(1);
  device.storage.items.delete([...device.storage.items.keys()].find((key) => key.endsWith('/metadata')));
  setFeed({ ...records, epoch: 'epoch-2', visitors: [] });

  await device.launchApp();
  await advanceTime();

  expect(device.listMutations()).toMatchObject([{ type: 'putVisitor', recordId: records.visitors[0].id }]);
});
