import { createClock } from './clock';
import { createFakeStorage } from '../../test/storage.fake';
import { DAY_MS } from '../lib/time';

const SERVER_TIME = Date.parse('2027-01-10T19:30:00Z');

test('corrects a device clock that is a day wrong, also after a restart', async () => {
  const options = { storage: createFakeStorage(), getDeviceTime: () => SERVER_TIME + DAY_MS };
  createClock(options).recordServerTime(SERVER_TIME);
  const restartedClock = createClock(options);

  await restartedClock.loadOffset();

  expect(restartedClock.getTime()).toBe(SERVER_TIME);
});

test.each([
  ['a difference of seconds', SERVER_TIME - 2_000],
  ['a response without a date', NaN],
])('ignores %s', (_, serverTime) => {
  const clock = createClock({ storage: createFakeStorage(), getDeviceTime: () => SERVER_TIME });

  clock.recordServerTime(serverTime);

  expect(clock.getTime()).toBe(SERVER_TIME);
});
