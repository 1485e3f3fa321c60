import { randomUUID } from 'node:crypto';

import { buildErrorResponse } from '../../test/server.fake';
import { advanceTime, buildVisitorWrite, echoRecord, startScenario } from '../../test/syncScenario';

/** Delays every write to `storage` by a second. */
function delayWrites(storage) {
  const { multiSet } = storage;
  storage.multiSet = (pairs) => new Promise((resolve) => setTimeout(resolve, 1_000)).then(() => multiSet(pairs));
}

test('uploads a new template before the earlier open house that was edited to use it', async () => {
  const { device, server, listing, listRequests } = await startScenario();
  const openHouseWrite = { type: 'putOpenHouse', recordId: randomUUID(), body: { listingId: listing.id } };
  const templateWrite = { type: 'putEmailTemplate', recordId: randomUUID(), body: { subject: 'Hi', body: 'Hi' } };
  server.handle('PUT /open-houses', buildErrorResponse(402, 'plan_limit_reached'));
  await device.write(openHouseWrite);
  await advanceTime();
  server.handle('PUT /open-houses', echoRecord);
  server.handle('PUT /email-templates', echoRecord);

  await device.write(templateWrite, {
    ...openHouseWrite,
    body: { listingId: listing.id, templateId: templateWrite.recordId },
  });
  await advanceTime();

  expect(listRequests('PUT').map(({ path }) => path.split('/')[1])).toEqual([
    'open-houses',
    'email-templates',
    'open-houses',
  ]);
});

test('uploads an open house whose template was refused', async () => {
  const { device, server, listing } = await startScenario();
  const templateId = randomUUID();
  server.handle('PUT /email-templates', buildErrorResponse(422, 'invalid'));
  server.handle('PUT /open-houses', echoRecord);

  await device.write(
    { type: 'putEmailTemplate', recordId: templateId, body: { subject: '', body: '' } },
    { type: 'putOpenHouse', recordId: randomUUID(), body: { listingId: listing.id, templateId } },
  );
  await advanceTime();

  expect(device.listMutations()).toMatchObject([{ type: 'putEmailTemplate' }]);
});

test('keeps a correction that is being stored when the uncorrected visitor is refused', async () => {
  const { device, server, openHouse } = await startScenario();
  const visitorWrite = buildVisitorWrite(randomUUID());
  server.isOffline = true;
  await device.write(visitorWrite);
  await advanceTime();
  server.isOffline = false;
  server.handle('PUT /visitors', (request) =>
    request.body.openHouseId === openHouse.id ? echoRecord(request) : buildErrorResponse(409, 'parent_deleted'),
  );
  server.handle('PATCH /visitors', echoRecord);
  delayWrites(device.storage);

  device.write({ type: 'patchVisitor', recordId: visitorWrite.recordId, body: { openHouseId: openHouse.id } });
  device.engine.syncNow();
  await advanceTime(30_000);

  expect(device.listMutations()).toEqual([]);
  expect(await device.listRecords('visitors')).toMatchObject([{ openHouseId: openHouse.id }]);
});

test('uploads a photo only after an earlier photo deletion', async () => {
  const { device, server, listing, listRequests } = await startScenario();
  server.handle('DELETE /photos', buildErrorResponse(503, 'unavailable'));
  await device.write(
    { type: 'deletePhoto', recordId: randomUUID() },
    { type: 'uploadPhoto', recordId: randomUUID(), body: { listingId: listing.id } },
  );
  await advanceTime();
  expect(listRequests('POST')).toEqual([]);

  server.handle('DELETE /photos', { status: 204 });
  await advanceTime(1_000);

  expect(listRequests('POST')).toHaveLength(1);
});

test('ignores the second discard of a mutation', async () => {
  const { device, openHouse } = await startScenario();
  await device.write(buildVisitorWrite(openHouse.id));
  const [{ id }] = device.listMutations();
  await device.engine.discardMutation(id);

  await expect(device.engine.discardMutation(id)).resolves.toBeUndefined();
});
