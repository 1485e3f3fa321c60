import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildAgent,
  buildListing,
  buildOpenHouse,
  buildPremiumAgent,
  buildVisitor,
  getTimestamp,
} from '../../../test/records';
import { findDialog, getCurrentRoute, renderApp } from '../../../test/renderApp';
import { buildErrorResponse } from '../../../test/server.fake';
import { DEVICE_STATE_KEY, getOutboxPrefix } from '../../sync/storageKeys';

const SETTINGS_ROUTE = ['Tabs', { screen: 'Settings' }];
const listing = buildListing();
const openHouse = buildOpenHouse(listing);

const pressButton = async ({ user }, name) => user.press(await screen.findByRole('button', { name }));
const pressDialogButton = async ({ user }, name) =>
  user.press(await (await findDialog()).findByRole('button', { name }));
const readDeviceState = ({ services }) => JSON.parse(services.storage.items.get(DEVICE_STATE_KEY));

async function fillField({ user }, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

/** Returns a stored mutation that puts `record`, failed when there is an `errorCode`. */
function buildPut(type, { id, syncVersion, ...body }, errorCode) {
  return { type, recordId: id, body, state: errorCode ? 'failed' : 'pending', error: errorCode && { code: errorCode } };
}

function renderWithOutbox(mutations, route = ['SyncStatus']) {
  const agent = buildAgent();
  const prepare = ({ services }) =>
    mutations.forEach((mutation, index) => {
      const stored = { id: `mutation-${index}`, sequence: index + 1, createdAt: getTimestamp(), ...mutation };
      services.storage.items.set(getOutboxPrefix(agent.id) + stored.id, JSON.stringify(stored));
    });
  return renderApp({ agent, records: { listings: [listing], openHouses: [openHouse] }, route, prepare });
}

describe('settings tab', () => {
  test('shows the sync state and the value of each setting', async () => {
    const agent = buildPremiumAgent({
      subscriptionProductId: 'premium_annual',
      loginMethods: ['password', 'google'],
      crmEmail: 'a@crm.example',
    });

    await renderApp({ agent, route: SETTINGS_ROUTE });

    expect(await screen.findByText('Everything is saved and synced')).toBeOnTheScreen();
    for (const name of [
      'Subscription, Annual',
      'Sign-in methods, Email, Google',
      'CRM connection, On',
      'Kiosk PIN, Not set',
    ]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  test('stores the appearance', async () => {
    const app = await renderApp({ route: SETTINGS_ROUTE });

    await pressButton(app, 'Appearance, System');
    await app.user.press(await screen.findByRole('radio', { name: 'Dark' }));

    await waitFor(() => expect(readDeviceState(app).appearance).toBe('dark'));
  });

  test('replays the tour', async () => {
    const app = await renderApp({ route: SETTINGS_ROUTE });

    await pressButton(app, 'Replay tour');

    await waitFor(() => expect(readDeviceState(app).tour.isActive).toBe(true));
  });

  test('names what has not uploaded before signing out, and keeps it', async () => {
    const app = await renderWithOutbox([buildPut('putVisitor', buildVisitor(openHouse))], SETTINGS_ROUTE);
    app.server.handle('POST /auth/logout', { status: 204, body: '' });

    await pressButton(app, 'Sign out');
    expect((await findDialog()).getByText(/Not uploaded yet: 1 visitor\. That stays on this device/)).toBeOnTheScreen();
    await pressDialogButton(app, 'Sign out anyway');

    await waitFor(() => expect(readDeviceState(app).session.agentId).toBeNull());
    expect(app.listMutations()).toHaveLength(1);
  });
});

describe('profile', () => {
  test('saves only the changed fields, cleaned', async () => {
    const app = await renderApp({ route: ['Profile'] });

    await app.user.clear(await screen.findByLabelText('Brokerage'));
    await fillField(app, 'Phone', '+49 30 1234567');
    await fillField(app, 'Reply-to email', ' Dana@Team.example ');
    await pressButton(app, 'Save profile');

    await waitFor(() => expect(getCurrentRoute().name).not.toBe('Profile'));
    expect(app.listMutations().map(({ body }) => body)).toEqual([
      { brokerage: null, phoneE164: '+49301234567', replyToEmail: 'dana@team.example' },
    ]);
  });

  test('shows each error on its field and saves nothing', async () => {
    const app = await renderApp({ route: ['Profile'] });

    await app.user.clear(await screen.findByLabelText('Name'));
    await fillField(app, 'Phone', '12');
    await fillField(app, 'Reply-to email', 'dana@');
    await pressButton(app, 'Save profile');

    for (const message of [
      'Enter your name.',
      'Check this number and its country.',
      'That doesn’t look like an email address.',
    ]) {
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
    expect(app.listMutations()).toEqual([]);
  });

  test('uploads a picked photo and deletes the device copy', async () => {
    const app = await renderApp({ route: ['Profile'] });
    app.server.handle('POST /account/photo', { body: { ...app.agent, syncVersion: 2, photoUrl: '/media/dana.jpg' } });

    await pressButton(app, 'Add a photo');
    await pressButton(app, 'Choose from library');

    expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
    await waitFor(() => expect(app.services.fileStore.deletePhoto).toHaveBeenCalledTimes(1));
  });

  test('says that the photo is unchanged when its removal fails', async () => {
    const app = await renderApp({ agent: buildAgent({ photoUrl: '/media/dana.jpg' }), route: ['Profile'] });
    app.server.isOffline = true;

    await pressButton(app, 'Change photo');
    await pressButton(app, 'Remove photo');

    expect(await screen.findByText(/Your photo wasn’t changed\. Doorbook can’t be reached/)).toBeOnTheScreen();
  });
});

describe('CRM connection', () => {
  const ADDRESS_LABEL = 'CRM lead email address';
  const openConnection = (fields) => renderApp({ agent: buildPremiumAgent(fields), route: ['CrmConnection'] });
  const listWrittenPaths = ({ server }) =>
    server.requests.filter(({ method }) => method !== 'GET').map(({ path }) => path);

  test('uploads a new address before it sends the test lead', async () => {
    const app = await openConnection();
    app.server.handle('PATCH /account', ({ body }) => ({ body: { ...app.agent, ...body, syncVersion: 2 } }));
    app.server.handle('POST /account/crm-test', { status: 204, body: '' });

    await fillField(app, ADDRESS_LABEL, 'Dana@CRM.example ');
    await pressButton(app, 'Send a test lead');

    expect(await screen.findByText(/Test lead sent to dana@crm.example/)).toBeOnTheScreen();
    expect(listWrittenPaths(app)).toEqual(['/account', '/account/crm-test']);
  });

  test('sends no test lead to the old address while the new one has not uploaded', async () => {
    const app = await openConnection({ crmEmail: 'old@crm.example' });
    app.server.handle('PATCH /account', buildErrorResponse(429, 'rate_limited'));

    await fillField(app, ADDRESS_LABEL, 'new@crm.example');
    await pressButton(app, 'Send a test lead');

    expect(await screen.findByText(/The test lead wasn’t sent/)).toBeOnTheScreen();
    expect(listWrittenPaths(app)).not.toContain('/account/crm-test');
  });

  test('rejects an invalid address', async () => {
    const app = await openConnection();

    await fillField(app, ADDRESS_LABEL, 'followupboss.me');
    await pressButton(app, 'Save address');

    expect(screen.getByText('That doesn’t look like an email address.')).toBeOnTheScreen();
    expect(app.listMutations()).toEqual([]);
  });

  test('shows the last error', async () => {
    await openConnection({ crmEmail: 'dana@crm.example', crmError: 'refused' });

    expect(await screen.findByText(/The mail server refused this address/)).toBeOnTheScreen();
  });

  test('clears the address on disconnect', async () => {
    const app = await openConnection({ crmEmail: 'dana@crm.example' });

    await pressButton(app, 'Disconnect CRM');
    await pressDialogButton(app, 'Disconnect');

    await waitFor(() => expect(app.listMutations()).toMatchObject([{ body: { crmEmail: null } }]));
  });
});

describe('sync status', () => {
  const unsentOpenHouse = buildOpenHouse(listing);
  const refusedOpenHouse = buildPut('putOpenHouse', unsentOpenHouse, 'plan_limit_reached');
  const buildBlockedVisitors = (errorCode) =>
    ['Maya', 'Omar'].map((firstName) =>
      buildPut('putVisitor', buildVisitor(unsentOpenHouse, { firstName }), errorCode),
    );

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
      expect(app.services.fileStore.writeExport).toHaveBeenCalledWith(
        expect.any(String),
        expect.stringMatching(/Omar/),
      ),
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
});
