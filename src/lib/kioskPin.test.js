import { getRemainingPinDelay, hashPin, verifyPin } from './kioskPin';

test('verifies only the PIN that was hashed', async () => {
  const pinHash = await hashPin('0042');

  expect([await verifyPin('0042', pinHash), await verifyPin('0043', pinHash)]).toEqual([true, false]);
});

test('salts each hash', async () => {
  expect(await hashPin('2468')).not.toBe(await hashPin('2468'));
});

test.each([undefined, '', '2468'])('verifies no PIN against the hash %j', async (pinHash) => {
  expect(await verifyPin('2468', pinHash)).toBe(false);
});

test.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [7, 120_000],
  [2000, 900_000],
])('delays the attempt after %d failures by %d ms', (count, expectedDelay) => {
  expect(getRemainingPinDelay({ count, lastFailedAt: 1000 }, 1000)).toBe(expectedDelay);
});

test('ends the delay when the clock is set back by a day', () => {
  expect(getRemainingPinDelay({ count: 5, lastFailedAt: 86_400_000 }, 0)).toBe(0);
});
