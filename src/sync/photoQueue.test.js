import { randomUUID } from 'node:crypto';

import { buildErrorResponse } from '../../test/server.fake';
import { advanceTime, buildVisitorWrite, echoRecord, startScenario } from '../../test/syncScenario';

const buildPhotoWrite = (listing) => ({ type: 'uploadPhoto', recordId: randomUUID(), body: { listingId: listing.id } });

test('uploads a visitor while a photo upload is unanswered', async () => {
  const { device, server, listing, openHouse } = await startScenario();
  server.handle('PUT /visitors', echoRecord);

  await device.write(buildPhotoWrite(listing), buildVisitorWrite(openHouse.id));
  await advanceTime();

  expect(device.listMutations()).toMatchObject([{ type: 'uploadPhoto' }]);
});

test('fails a photo after 3 retries', async () => {
  const { device, server, listing, listRequests } = await startScenario();
  server.handle('POST /listings', buildErrorResponse(503, 'unavailable'));

  await device.write(buildPhotoWrite(listing));
  await advanceTime(40_000);

  expect(listRequests('POST /listings')).toHaveLength(4);
  expect(device.listMutations()).toMatchObject([{ state: 'failed' }]);
});

test('waits before it retries a photo', async () => {
  const { device, server, listing, listRequests } = await startScenario();
  server.handle('POST /listings', buildErrorResponse(503, 'unavailable'));

  await device.write(buildPhotoWrite(listing));
  await advanceTime(999);

  expect(listRequests('POST /listings')).toHaveLength(1);
});

test('uses no attempt while offline', async () => {
  const { device, server, listing } = await startScenario();
  server.isOffline = true;

  await device.write(buildPhotoWrite(listing));
  await advanceTime(600_000);

  expect(device.listMutations()).toMatchObject([{ state: 'pending' }]);
  expect(device.listMutations()[0].attemptCount).toBeUndefined();
});

test('drops the upload of a photo that is deleted', async () => {
  const { device, server, listing } = await startScenario();
  const photoWrite = buildPhotoWrite(listing);
  server.isOffline = true;
  await device.write(photoWrite);

  await device.write({ type: 'deletePhoto', recordId: photoWrite.recordId });

  expect(device.listMutations()).toMatchObject([{ type: 'deletePhoto' }]);
});
