import { screen } from '@testing-library/react-native';

import { enterPin, KIOSK_PIN, pressButton } from '../../../test/kiosk';
import { buildAgent, buildListing, buildOpenHouse, getTimestamp } from '../../../test/records';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import { hashPin, verifyPin } from '../../lib/kioskPin';
import { loadPinHash } from '../../redux/pinCache';

const TOMORROW = { startsAt: getTimestamp(24), endsAt: getTimestamp(27) };

async function renderOpenHouse({ schedule, hasPin = true, hasSeenPinningTip = true } = {}) {
  const listing = buildListing();
  const openHouse = buildOpenHouse(listing, schedule);
  const app = await renderApp({
    agent: buildAgent({ kioskPinHash: hasPin ? await hashPin(KIOSK_PIN) : undefined }),
    records: { listings: [listing], openHouses: [openHouse] },
    deviceState: { kiosk: { lock: null, hasSeenPinningTip } },
    route: ['OpenHouseDetail', { openHouseId: openHouse.id }],
  });
  await screen.findByRole('button', { name: 'Start kiosk' });
  return { ...app, listMutationTypes: () => app.listMutations().map(({ type }) => type) };
}

test('asks for a PIN and shows the tip before the first start', async () => {
  const app = await renderOpenHouse({ hasPin: false, hasSeenPinningTip: false });

  await pressButton('Start kiosk');
  await enterPin(KIOSK_PIN + KIOSK_PIN);
  expect(screen.getByText(/Guided Access|App pinning/)).toBeOnTheScreen();
  await pressButton('Got it');

  expect(await screen.findByLabelText('First name')).toBeOnTheScreen();
  expect(app.listMutationTypes()).toEqual(['patchAccount', 'startOpenHouse']);
});

test('starts without a question shortly before the start time, and stays locked after a restart', async () => {
  const app = await renderOpenHouse({ schedule: { startsAt: getTimestamp(0.5) } });

  await pressButton('Start kiosk');
  await app.restartApp();

  expect(getCurrentRoute().name).toBe('KioskForm');
  expect(app.listMutationTypes()).toEqual(['startOpenHouse']);
});

test.each([
  ['Practice run', 'KioskForm', []],
  ['Start now', 'KioskForm', ['startOpenHouse']],
  ['Cancel', 'OpenHouseDetail', []],
])('asks before an early start, where "%s" leads to %s and stores %j', async (choice, expectedRoute, expectedTypes) => {
  const app = await renderOpenHouse({ schedule: TOMORROW });

  await pressButton('Start kiosk');
  await pressButton(choice);

  expect(getCurrentRoute().name).toBe(expectedRoute);
  expect(app.listMutationTypes()).toEqual(expectedTypes);
});

test('syncs and caches the hash of a PIN that is set from Settings', async () => {
  const { agent, services, listMutations } = await renderApp({ route: ['KioskPin'] });

  await enterPin('13571357');

  const [{ body }] = listMutations();
  expect(await verifyPin('1357', body.kioskPinHash)).toBe(true);
  expect(await loadPinHash(services.secureStorage, agent.id)).toBe(body.kioskPinHash);
});

test('saves no PIN when its two entries differ', async () => {
  const { listMutations } = await renderApp({ route: ['KioskPin'] });

  await enterPin('13571358');

  expect(screen.getByText('Those didn’t match. Please start again.')).toBeOnTheScreen();
  expect(listMutations()).toEqual([]);
});
