import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPut, storeMutations } from '../../../test/outbox';
import { buildAgent, buildListing, buildOpenHouse, buildVisitor } from '../../../test/records';
import { findDialog, getCurrentRoute, renderApp } from '../../../test/renderApp';
import { buildErrorResponse } from '../../../test/server.fake';

const listing = buildListing();
const openHouse = buildOpenHouse(listing);

const pressButton = async ({ user }, name) => user.press(await screen.findByRole('button', { name }));
const pressDialogButton = async ({ user }, name) =>
  user.press(await (await findDialog()).findByRole('button', { name }));

function renderWithOutbox(mutations, route = ['SyncStatus']) {
  const agent = buildAgent();
  const prepare = ({ services }) => storeMutations(services.storage, agent.id, mutations);
  return renderApp({ agent, records: { listings: [listing], openHouses: [openHouse] }, route, prepare });
}

const unsentOpenHouse = buildOpenHouse(listing);
const refusedOpenHouse = buildPut('putOpenHouse', unsentOpenHouse, 'plan_limit_reached');
const buildBlockedVisitors = (errorCode) =>
  ['Maya', 'Omar'].map((firstName) => buildPut('putVisitor', buildVisitor(unsentOpenHouse, { firstName }), errorCode));

test('counts what is waiting while offline', async () => {
  const app = await renderWithOutbox([buildPut('putVisitor', buildVisitor(openHouse))]);

  await act(async () => app.services.network.setConnected(false));

  expect(await screen.findByText('Offline – saving on device')).toBeOnTheScreen();
  expect(screen.getByText('1 visitor')).toBeOnTheScreen();
});

test('gives the reason of a failure, and uploads it on Retry', async () => {
  const app = await renderWithOutbox([refusedOpenHouse]);
  app.server.handle('PUT /open-houses', { body: unsentOpenHouse });
  expect(await screen.findByText(/The free plan includes 3 open houses/)).toBeOnTheScreen();

  await pressButton(app, 'Retry');

  expect(await screen.findByText('Everything is saved and synced')).toBeOnTheScreen();
});

test('opens the editor of a refused record', async () => {
  await pressButton(await renderWithOutbox([refusedOpenHouse]), 'Edit');

  expect(getCurrentRoute()).toMatchObject({ name: 'OpenHouseEditor', params: { openHouseId: unsentOpenHouse.id } });
});

test('keeps the visitors of a discarded open house', async () => {
  const app = await renderWithOutbox([refusedOpenHouse, ...buildBlockedVisitors()]);
  app.server.handle('PUT /visitors', buildErrorResponse(404, 'not_found'));

  await app.user.press((await screen.findAllByRole('button', { name: 'Discard' })).at(-1));
  await pressDialogButton(app, 'Discard');

  expect(await screen.findByText(/The open house is no longer in your account/)).toBeOnTheScreen();
  expect(await screen.findByText('2 visitors only on this device')).toBeOnTheScreen();
  expect(app.listMutations().map(({ type }) => type)).toEqual(['putVisitor', 'putVisitor']);
});

test('moves all visitors of a deleted open house at once', async () => {
  const app = await renderWithOutbox(buildBlockedVisitors('parent_deleted'));

  await pressButton(app, 'Move');
  await app.user.press(await screen.findByRole('radio', { name: /48 Ridgeline Terrace/ }));

  const expectedPut = { type: 'putVisitor', state: 'pending', body: { openHouseId: openHouse.id } };
  await waitFor(() => expect(app.listMutations().slice(0, 2)).toMatchObject([expectedPut, expectedPut]));
});

test('exports the visitors of a deleted open house', async () => {
  const app = await renderWithOutbox(buildBlockedVisitors('parent_deleted'));

  await pressButton(app, 'Export');
  await pressButton(app, 'Export 2 leads');

  await waitFor(() =>
    expect(app.services.fileStore.writeExport).toHaveBeenCalledWith(expect.any(String), expect.stringMatching(/Omar/)),
  );
});

test('discards visitors only after two confirmations', async () => {
  const app = await renderWithOutbox(buildBlockedVisitors('parent_deleted'));

  await pressButton(app, 'Discard');
  await pressDialogButton(app, 'Discard anyway');
  expect(app.listMutations()).toHaveLength(2);
  await pressDialogButton(app, 'Discard 2 visitors');

  await waitFor(() => expect(app.listMutations()).toEqual([]));
});

test('names what has not uploaded before signing out, and keeps it', async () => {
  const app = await renderWithOutbox(
    [buildPut('putVisitor', buildVisitor(openHouse))],
    ['Tabs', { screen: 'Settings' }],
  );
  app.server.handle('POST /auth/logout', { status: 204, body: '' });

  await pressButton(app, 'Sign out');
  expect((await findDialog()).getByText(/Not uploaded yet: 1 visitor\. That stays on this device/)).toBeOnTheScreen();
  await pressDialogButton(app, 'Sign out anyway');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Welcome'));
  expect(app.listMutations()).toHaveLength(1);
});
