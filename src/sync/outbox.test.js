import { randomUUID } from 'node:crypto';

import { buildPremiumAgent, buildVisitor } from '../../test/records';
import { buildErrorResponse } from '../../test/server.fake';
import { advanceTime, buildVisitorWrite, echoRecord, startScenario } from '../../test/syncScenario';
import { HTTP_TIMEOUT_MS } from '../api/transport';

const WIFI_LOGIN_PAGE = { body: '<html>Guest Wi-Fi</html>' };

const buildOpenHouseWrite = (listing) => ({
  type: 'putOpenHouse',
  recordId: randomUUID(),
  body: { listingId: listing.id },
});

/** Starts with an open house that the plan refused, and one visitor who waits for it. */
async function startWithRefusedOpenHouse() {
  const scenario = await startScenario();
  scenario.server.handle('PUT /open-houses', buildErrorResponse(402, 'plan_limit_reached'));
  scenario.server.handle('PUT /visitors', echoRecord);
  const openHouseWrite = buildOpenHouseWrite(scenario.listing);
  const visitorWrite = buildVisitorWrite(openHouseWrite.recordId);
  await scenario.device.write(openHouseWrite, visitorWrite);
  await advanceTime();
  return { ...scenario, openHouseWrite, visitorWrite };
}

test('moves an uploaded visitor from the outbox to the replica', async () => {
  const { device, server, openHouse } = await startScenario();
  server.handle('PUT /visitors', echoRecord);

  await device.write(buildVisitorWrite(openHouse.id));
  await advanceTime();

  expect(device.listMutations()).toEqual([]);
  expect(await device.listRecords('visitors')).toMatchObject([{ firstName: 'Maya', syncVersion: 100 }]);
});

test.each([
  ['status 408', buildErrorResponse(408, 'timeout')],
  ['status 429', buildErrorResponse(429, 'rate_limited')],
  ['status 500', buildErrorResponse(500, 'internal')],
  ['status 503', buildErrorResponse(503, 'unavailable')],
  ['a Wi-Fi login page', WIFI_LOGIN_PAGE],
  ['a proxy’s 403 page', { status: 403, body: '<html>Blocked</html>' }],
  ['foreign JSON with status 200', { body: { status: 'ok' } }],
  ['foreign JSON with status 400', { status: 400, body: { error: 'login required' } }],
  ['status 204', { status: 204 }],
])('keeps the mutation pending when the response is %s', async (_, response) => {
  const { device, server, openHouse } = await startScenario();
  server.handle('PUT /visitors', response);

  await device.write(buildVisitorWrite(openHouse.id));
  await advanceTime();

  expect(device.listMutations()).toMatchObject([{ state: 'pending' }]);
});

test('keeps the visitor pending through 500, 401 and a Wi-Fi login page', async () => {
  const { device, server, openHouse } = await startScenario();
  const responses = [buildErrorResponse(500, 'internal'), buildErrorResponse(401, 'unauthenticated')];
  server.handle('PUT /visitors', () => responses.shift() ?? WIFI_LOGIN_PAGE);
  server.handle('POST /auth/refresh', WIFI_LOGIN_PAGE);

  await device.write(buildVisitorWrite(openHouse.id));
  await advanceTime(10_000);

  expect(responses).toEqual([]);
  expect(device.listMutations()).toMatchObject([{ state: 'pending' }]);
  expect(device.sessionErrorCodes).toEqual([]);
});

test('repeats a request that times out, with the same idempotency key', async () => {
  const { device, openHouse, listRequests } = await startScenario();

  await device.write(buildVisitorWrite(openHouse.id));
  await advanceTime(HTTP_TIMEOUT_MS + 1_000);

  const { id } = device.listMutations()[0];
  expect(listRequests('PUT').map(({ headers }) => headers['Idempotency-Key'])).toEqual([id, id]);
});

test('resumes within 30 s of a server restart, without a network event', async () => {
  const { device, server, openHouse } = await startScenario();
  server.isOffline = true;
  await device.write(buildVisitorWrite(openHouse.id));
  await advanceTime(600_000);
  server.handle('PUT /visitors', echoRecord);
  server.isOffline = false;

  await advanceTime(30_000);

  expect(device.listMutations()).toEqual([]);
});

test('reports offline after a failed request', async () => {
  const { device, server, openHouse } = await startScenario();
  server.handle('PUT /visitors', WIFI_LOGIN_PAGE);

  await device.write(buildVisitorWrite(openHouse.id));
  await advanceTime();

  expect(device.engine.getStatus().isOnline).toBe(false);
});

test('uploads in order after a restart', async () => {
  const { device, server, openHouse, listRequests } = await startScenario();
  const firstNames = Array.from({ length: 12 }, (_, index) => `Visitor ${index}`);
  server.isOffline = true;
  for (const firstName of firstNames) await device.write(buildVisitorWrite(openHouse.id, { firstName }));
  server.handle('PUT /visitors', echoRecord);
  server.isOffline = false;

  await device.launchApp();
  await advanceTime();

  expect(listRequests('PUT').map(({ body }) => body.firstName)).toEqual(firstNames);
});

test('fails a mutation that the server refuses, and keeps the reason', async () => {
  const { device } = await startWithRefusedOpenHouse();

  expect(device.listMutations()[0]).toMatchObject({ state: 'failed', error: { code: 'plan_limit_reached' } });
});

test('holds back only the mutations that depend on a failed one', async () => {
  const { device, openHouse, listRequests } = await startWithRefusedOpenHouse();

  await device.write(buildVisitorWrite(openHouse.id));
  await advanceTime();

  expect(listRequests('PUT /visitors').map(({ body }) => body.openHouseId)).toEqual([openHouse.id]);
});

test('keeps dependent visitors when a failed open house is discarded', async () => {
  const { device, server, visitorWrite } = await startWithRefusedOpenHouse();
  server.handle('PUT /visitors', buildErrorResponse(404, 'not_found'));

  await device.engine.discardMutation(device.listMutations()[0].id);
  await advanceTime();

  expect(await device.listRecords('visitors')).toMatchObject([{ id: visitorWrite.recordId, syncState: 'failed' }]);
});

test('uploads a held visitor who is moved to another open house', async () => {
  const { device, server, openHouse, visitorWrite } = await startWithRefusedOpenHouse();
  server.handle('PATCH /visitors', echoRecord);

  await device.write({ type: 'patchVisitor', recordId: visitorWrite.recordId, body: { openHouseId: openHouse.id } });
  await advanceTime();

  expect(device.listMutations()).toMatchObject([{ type: 'putOpenHouse' }]);
});

test('replaces a failed put with the edit of its record', async () => {
  const { device, server, openHouseWrite } = await startWithRefusedOpenHouse();
  server.handle('PUT /open-houses', echoRecord);

  await device.write({ ...openHouseWrite, body: { ...openHouseWrite.body, sendDelayHours: 2 } });
  await advanceTime();

  expect(device.listMutations()).toEqual([]);
});

test('retries mutations that the plan refused after an upgrade', async () => {
  const { device, server, agent } = await startWithRefusedOpenHouse();
  server.handle('PUT /open-houses', echoRecord);

  await device.engine.applyServerRecord('agents', buildPremiumAgent({ id: agent.id, syncVersion: 2 }));
  await advanceTime();

  expect(device.listMutations()).toEqual([]);
});

test('drops an edit of a record that was deleted on another device', async () => {
  const { device, server, records } = await startScenario((openHouse) => ({ visitors: [buildVisitor(openHouse)] }));
  server.handle('PATCH /visitors', buildErrorResponse(410, 'record_deleted'));

  await device.write({ type: 'patchVisitor', recordId: records.visitors[0].id, body: { rating: 4 } });
  await advanceTime();

  expect(device.listMutations()).toEqual([]);
  expect(await device.listRecords('visitors')).toEqual([]);
});

test('hides the visitors of a listing whose deletion is pending', async () => {
  const { device, listing } = await startScenario((openHouse) => ({ visitors: [buildVisitor(openHouse)] }));

  await device.write({ type: 'deleteListing', recordId: listing.id, body: { visitorCount: 1 } });

  expect(await device.listRecords('visitors')).toEqual([]);
});

test('shows an open house again when its deletion is refused', async () => {
  const { device, server, openHouse } = await startScenario();
  server.handle(`DELETE /open-houses/${openHouse.id}?visitorCount=0`, buildErrorResponse(409, 'has_new_visitors'));

  await device.write({ type: 'deleteOpenHouse', recordId: openHouse.id, body: { visitorCount: 0 } });
  await advanceTime();

  expect(await device.listRecords('openHouses')).toEqual([openHouse]);
});

test('rejects a write that storage cannot hold, and does not show it', async () => {
  const { device, openHouse } = await startScenario();
  device.storage.isFull = true;

  await expect(device.write(buildVisitorWrite(openHouse.id))).rejects.toThrow('full');

  expect(device.listMutations()).toEqual([]);
});
