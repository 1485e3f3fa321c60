import { screen } from '@testing-library/react-native';

import { buildListing, buildOpenHouse } from '../../test/records';
import { getCurrentRoute, renderApp } from '../../test/renderApp';

test('shows no tab on a new installation', async () => {
  await renderApp({ agent: null });

  expect(screen.queryByRole('tab')).toBeNull();
});

test('opens the tab that is pressed', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('tab', { name: 'Leads' }));

  expect(getCurrentRoute().name).toBe('Leads');
});

test('shows no tab when the stored state has a kiosk lock', async () => {
  const listing = buildListing();
  const openHouse = buildOpenHouse(listing);

  await renderApp({
    records: { listings: [listing], openHouses: [openHouse] },
    deviceState: { kiosk: { lock: { openHouseId: openHouse.id, mode: 'form' } } },
  });

  expect(screen.queryByRole('tab')).toBeNull();
});
