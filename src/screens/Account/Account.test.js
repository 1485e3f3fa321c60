import { fireEvent, screen } from '@testing-library/react-native';

import { buildAgent } from '../../../test/records';
import { findDialog, getCurrentRoute, renderApp } from '../../../test/renderApp';
import { buildErrorResponse } from '../../../test/server.fake';

const PASSWORD = 'Tr4ck-Leads!';
const NEW_EMAIL = 'dana@whitfield.example';

const findButton = (name) => screen.findByRole('button', { name });
const fillField = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const listRequests = (server, path) => server.requests.filter((request) => request.path === path);
const listTokens = (server, path) =>
  listRequests(server, path).map(({ headers }) => headers['X-Reauthentication-Token']);

async function renderAccountScreen(routeName, loginMethods = ['password']) {
  const context = await renderApp({ agent: buildAgent({ loginMethods }), route: [routeName] });
  const { agent, server, services, user } = context;
  const pressButton = async (name) => user.press(await findButton(name));
  services.browserAuthentication.openAuthorization.mockResolvedValue('doorbook://auth?code=one-time');
  server.handle('POST /auth/reauthenticate', () => ({
    body: { reauthenticationToken: `token-${listRequests(server, '/auth/reauthenticate').length}` },
  }));

  return {
    ...context,
    pressButton,
    acceptChange: (route, changes) => server.handle(route, { body: { ...agent, ...changes, syncVersion: 2 } }),
    async confirmPassword() {
      await fillField('Current password', PASSWORD);
      await pressButton('Confirm');
    },
  };
}

describe('email change', () => {
  async function submitNewEmail() {
    const context = await renderAccountScreen('ChangeEmail');
    context.acceptChange('PUT /account/email', { email: NEW_EMAIL });
    await fillField('New email', NEW_EMAIL);
    await context.pressButton('Save email');
    return context;
  }

  test('sends the address with the reauthentication token and closes', async () => {
    const { server, confirmPassword } = await submitNewEmail();

    await confirmPassword();

    expect(await screen.findByText(`Your email is now ${NEW_EMAIL}.`)).toBeOnTheScreen();
    expect(listTokens(server, '/account/email')).toEqual(['token-1']);
    expect(getCurrentRoute().name).toBe('Listings');
  });

  test('sends no change when the password is wrong', async () => {
    const { server, confirmPassword } = await submitNewEmail();
    server.handle('POST /auth/reauthenticate', buildErrorResponse(403, 'wrong_password'));

    await confirmPassword();

    expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
    expect(listRequests(server, '/account/email')).toEqual([]);
  });

  test('keeps the input when the sheet is closed', async () => {
    const { pressButton } = await submitNewEmail();

    await pressButton('Close');

    await screen.findByRole('button', { name: 'Save email', busy: false });
    expect(screen.getByLabelText('New email')).toHaveDisplayValue(NEW_EMAIL);
  });

  test('reuses the token after a refused address', async () => {
    const { server, acceptChange, confirmPassword, pressButton } = await submitNewEmail();
    server.handle('PUT /account/email', buildErrorResponse(409, 'email_taken'));
    await confirmPassword();
    await screen.findByText(/already has a Doorbook account/);
    acceptChange('PUT /account/email', { email: 'dana@other.example' });

    await fillField('New email', 'dana@other.example');
    await pressButton('Save email');

    await screen.findByText(/Your email is now/);
    expect(listTokens(server, '/account/email')).toEqual(['token-1', 'token-1']);
  });
});

test('sets a first password after the provider prompt', async () => {
  const { server, acceptChange, pressButton } = await renderAccountScreen('ChangePassword', ['apple']);
  acceptChange('PUT /account/password', { loginMethods: ['password', 'apple'] });

  await fillField('New password', PASSWORD);
  await pressButton('Save password');
  await pressButton('Confirm with Apple');

  expect(await screen.findByText('Password set')).toBeOnTheScreen();
  expect(listRequests(server, '/account/password')).toMatchObject([{ body: { password: PASSWORD } }]);
});

describe('login methods', () => {
  test('links a provider with the reauthentication token', async () => {
    const { server, acceptChange, confirmPassword, pressButton } = await renderAccountScreen('LoginMethods');
    acceptChange('PUT /account/identities/google', { loginMethods: ['password', 'google'] });

    await pressButton('Link Google');
    await confirmPassword();

    expect(await findButton('Unlink Google')).toBeOnTheScreen();
    expect(listTokens(server, '/account/identities/google')).toEqual(['token-1']);
  });

  test('unlinks a provider, and offers no unlinking of the last one', async () => {
    const { user, acceptChange, pressButton } = await renderAccountScreen('LoginMethods', ['google', 'apple']);
    acceptChange('DELETE /account/identities/google', { loginMethods: ['apple'] });

    await pressButton('Unlink Google');
    await user.press((await findDialog()).getByRole('button', { name: 'Unlink' }));

    expect(await screen.findByText(/Your only way to sign in/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Unlink Apple' })).toBeNull();
  });
});

describe('deletion', () => {
  async function renderConfirmation(typedWord, response) {
    const context = await renderAccountScreen('DeleteAccount');
    context.server.handle('DELETE /account', response);
    await context.pressButton('Continue to delete');
    await context.confirmPassword();
    await fillField('Type DELETE to confirm', typedWord);
    return context;
  }

  const listAgentKeys = ({ agent, services }) =>
    [...services.storage.items.keys()].filter((key) => key.includes(agent.id));

  test('offers an export and says where to cancel a subscription', async () => {
    await renderAccountScreen('DeleteAccount');

    expect(await findButton(/Export your leads/)).toBeOnTheScreen();
    expect(screen.getByText(/Cancel it in the App Store or Google Play/)).toBeOnTheScreen();
  });

  test('disables the button until the word is complete', async () => {
    await renderConfirmation('DELET', { status: 204 });

    expect(await findButton('Delete my account')).toBeDisabled();
  });

  test('erases the device and signs out', async () => {
    const context = await renderConfirmation('delete ', { status: 204 });

    await context.pressButton('Delete my account');

    expect(await screen.findByText('Your account and all of its data were deleted.')).toBeOnTheScreen();
    expect(listAgentKeys(context)).toEqual([]);
    expect(context.services.secureStorage.items.size).toBe(0);
  });

  test('erases nothing when the request fails', async () => {
    const context = await renderConfirmation('DELETE', buildErrorResponse(503, 'unavailable'));

    await context.pressButton('Delete my account');

    expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
    expect(listAgentKeys(context)).not.toEqual([]);
  });

  test('reauthenticates again when the token has expired', async () => {
    const { server, confirmPassword, pressButton } = await renderConfirmation('DELETE', ({ headers }) =>
      headers['X-Reauthentication-Token'] === 'token-1'
        ? buildErrorResponse(403, 'reauthentication_required')
        : { status: 204 },
    );

    await pressButton('Delete my account');
    await confirmPassword();

    await screen.findByText('Your account and all of its data were deleted.');
    expect(listTokens(server, '/account')).toEqual(['token-1', 'token-2']);
  });
});
