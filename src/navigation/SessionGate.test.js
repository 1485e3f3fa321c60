import { buildPut, storeMutations } from '../../test/outbox';
import { buildListing, buildOpenHouse, buildVisitor } from '../../test/records';
import { getCurrentRoute, renderApp } from '../../test/renderApp';
import { DEVICE_STATE_KEY } from '../sync/storageKeys';

const listing = buildListing();
const openHouse = buildOpenHouse(listing);

/** Renders a locked kiosk whose outbox holds one visitor. */
async function renderKiosk() {
  const app = await renderApp({
    records: { listings: [listing], openHouses: [openHouse] },
    deviceState: { kiosk: { lock: { openHouseId: openHouse.id, mode: 'form' } } },
  });
  storeMutations(app.services.storage, app.agent.id, [buildPut('putVisitor', buildVisitor(openHouse))]);
  return app;
}

/** Makes every call of the secure storage reject. Returns the function that repairs it. */
function breakSecureStorage({ secureStorage }) {
  const spies = ['getItem', 'setItem', 'removeItem'].map((method) =>
    jest.spyOn(secureStorage, method).mockRejectedValue(new Error('The keychain is unavailable')),
  );
  return () => spies.forEach((spy) => spy.mockRestore());
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('requires a login and keeps the outbox when the device state is corrupt', async () => {
  const { services, restartApp, listMutations } = await renderKiosk();
  services.storage.items.set(DEVICE_STATE_KEY, '{"kiosk":{"lo');

  await restartApp();

  expect(getCurrentRoute().name).toBe('Welcome');
  expect(listMutations()).toHaveLength(1);
});

describe('when the secure storage rejects', () => {
  test('opens a new installation', async () => {
    await renderApp({ agent: null, prepare: ({ services }) => breakSecureStorage(services) });

    expect(getCurrentRoute().name).toBe('Welcome');
  });

  test('keeps the kiosk locked, with its outbox', async () => {
    const { services, restartApp, listMutations } = await renderKiosk();
    breakSecureStorage(services);

    await restartApp();

    expect(getCurrentRoute().name).toBe('KioskForm');
    expect(listMutations()).toMatchObject([{ state: 'pending' }]);
  });

  test('requires a login only until a launch can read the tokens', async () => {
    const { services, restartApp } = await renderApp();
    const repairSecureStorage = breakSecureStorage(services);
    await restartApp();
    expect(getCurrentRoute().name).toBe('Login');
    repairSecureStorage();

    await restartApp();

    expect(getCurrentRoute().name).toBe('Listings');
  });
});
