import { act, screen } from '@testing-library/react-native';

import { buildListing, buildOpenHouse } from '../../test/records';
import { renderApp } from '../../test/renderApp';

test('shows the offline banner when a response in flight arrives after the disconnect', async () => {
  const listing = buildListing();
  const openHouse = buildOpenHouse(listing);
  const { server, services } = await renderApp({
    records: { listings: [listing], openHouses: [openHouse] },
    deviceState: { kiosk: { lock: { openHouseId: openHouse.id, mode: 'form' } } },
  });
  const syncResponse = await server.fetch(`${services.apiUrl}/sync`, {});
  const body = await syncResponse.text();
  let sendResponse;
  server.handle('GET /sync', () => new Promise((resolve) => (sendResponse = () => resolve({ body }))));
  await act(async () => services.network.setConnected(true));

  await act(async () => services.network.setConnected(false));
  await act(async () => sendResponse());

  expect(await screen.findByText('Offline – saving on device')).toBeOnTheScreen();
});
