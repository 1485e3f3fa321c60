import { screen, waitFor } from '@testing-library/react-native';

import { buildAgent, buildPremiumAgent } from '../../../test/records';
import { findDialog, getCurrentRoute, renderApp } from '../../../test/renderApp';
import { buildErrorResponse } from '../../../test/server.fake';
import { DEVICE_STATE_KEY } from '../../sync/storageKeys';

const SETTINGS_ROUTE = ['Tabs', { screen: 'Settings' }];

const pressButton = async ({ user }, name) => user.press(await screen.findByRole('button', { name }));
const pressDialogButton = async ({ user }, name) =>
  user.press(await (await findDialog()).findByRole('button', { name }));
const readDeviceState = ({ services }) => JSON.parse(services.storage.items.get(DEVICE_STATE_KEY));

async function fillField({ user }, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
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
