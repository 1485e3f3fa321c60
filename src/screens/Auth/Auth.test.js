import { fireEvent, screen } from '@testing-library/react-native';

import { buildPut, storeMutations } from '../../../test/outbox';
import { buildAgent, buildListing, buildOpenHouse, buildVisitor, getTimestamp } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { buildErrorResponse } from '../../../test/server.fake';
import { computeCodeChallenge } from '../../lib/pkce';
import { DEVICE_STATE_KEY } from '../../sync/storageKeys';

const PASSWORD = 'Tr4ck-Leads!';
const EMAIL = 'dana@larkspur.example';

const buildSession = (agent = buildAgent()) => ({ body: { agent, accessToken: 'access', refreshToken: 'refresh' } });
const getButton = (name) => screen.getByRole('button', { name });
const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const listRequests = (server, path) => server.requests.filter((request) => request.path === path);

const renderSignedOut = (route, identityProviders = ['apple', 'google']) =>
  renderApp({
    agent: null,
    route,
    prepare: ({ server }) => server.handle('GET /settings', { body: { identityProviders } }),
  });

async function renderFilledSignUp() {
  const context = await renderSignedOut(['SignUp']);
  fillField('Full name', ' Dana Whitfield ');
  fillField('Email', ' Dana@Larkspur.example ');
  fillField('Password', PASSWORD);
  return context;
}

describe('sign-up', () => {
  test('disables the submit button and the return key while the password is weak', async () => {
    const { server } = await renderFilledSignUp();

    fillField('Password', 'abc');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');

    expect(screen.getByText('Weak')).toBeOnTheScreen();
    expect(getButton('Create account')).toBeDisabled();
    expect(listRequests(server, '/auth/signup')).toEqual([]);
  });

  test('sends the cleaned values and starts the tour', async () => {
    const { server, user } = await renderFilledSignUp();
    server.handle('POST /auth/signup', buildSession());

    await user.press(getButton('Create account'));

    expect(await screen.findByText('Step 1 of 5')).toBeOnTheScreen();
    expect(listRequests(server, '/auth/signup')[0].body).toEqual({
      name: 'Dana Whitfield',
      email: EMAIL,
      password: PASSWORD,
    });
  });

  test('sends one request for two submissions', async () => {
    const { server } = await renderFilledSignUp();

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');

    expect(listRequests(server, '/auth/signup')).toHaveLength(1);
  });

  test('shows an invalid email on its field', async () => {
    const { user } = await renderFilledSignUp();
    fillField('Email', 'dana@larkspur');

    await user.press(getButton('Create account'));

    expect(screen.getByRole('alert', { name: /doesn’t look like an email/ })).toBeOnTheScreen();
  });

  test.each([
    ['weak_password', buildErrorResponse(422, 'validation_failed', { password: 'weak_password' }), /too easy to guess/],
    ['email_taken', buildErrorResponse(409, 'email_taken'), /already has a Doorbook account/],
    ['an HTML body', { body: '<html>' }, /can’t be reached/],
  ])('keeps the input and explains the response %s', async (_, response, expectedMessage) => {
    const { server, user } = await renderFilledSignUp();
    server.handle('POST /auth/signup', response);

    await user.press(getButton('Create account'));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  });
});

describe('login', () => {
  test('explains invalid credentials', async () => {
    const { server, user } = await renderSignedOut(['Login', { email: EMAIL }]);
    server.handle('POST /auth/login', buildErrorResponse(401, 'invalid_credentials'));
    fillField('Password', 'wrong');

    await user.press(getButton('Sign in'));

    expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
  });

  test('resumes an expired session with the email filled in', async () => {
    const { agent, server, services, user, restartApp } = await renderApp();
    services.secureStorage.items.clear();
    await restartApp();
    server.handle('POST /auth/login', buildSession(agent));

    expect(screen.getByText(/Your session ended/)).toBeOnTheScreen();
    fillField('Password', PASSWORD);
    await user.press(getButton('Sign in'));

    expect(await screen.findByRole('tab', { name: 'Listings' })).toBeOnTheScreen();
    expect(listRequests(server, '/auth/login')[0].body).toEqual({ email: agent.email, password: PASSWORD });
  });

  test('says how many visitors wait on the device of an expired session', async () => {
    const { agent, services, restartApp } = await renderApp();
    const openHouse = buildOpenHouse(buildListing());
    const visitors = [buildVisitor(openHouse), buildVisitor(openHouse)];
    storeMutations(
      services.storage,
      agent.id,
      visitors.map((visitor) => buildPut('putVisitor', visitor)),
    );
    services.secureStorage.items.clear();

    await restartApp();

    expect(screen.getByText(/2 visitors are safe on this device/)).toBeOnTheScreen();
  });

  test('requests a reset link for the typed email', async () => {
    const { server, user } = await renderSignedOut(['Login', { email: EMAIL }]);
    server.handle('POST /auth/forgot-password', { status: 204 });

    await user.press(getButton('Forgot password?'));
    await user.press(getButton('Send reset link'));

    expect(await screen.findByText(`If ${EMAIL} has a Doorbook account, a link is on its way.`)).toBeOnTheScreen();
  });
});

describe('a device on which the tour was finished', () => {
  async function logInAgent(agent) {
    const { server, user } = await renderApp({
      agent: null,
      route: ['Login', { email: EMAIL }],
      prepare: ({ services }) =>
        services.storage.items.set(DEVICE_STATE_KEY, JSON.stringify({ tour: { isActive: false } })),
    });
    server.handle('POST /auth/login', buildSession(agent));
    fillField('Password', PASSWORD);
    await user.press(getButton('Sign in'));
  }

  test('starts the tour for a new account', async () => {
    await logInAgent(buildAgent({ createdAt: getTimestamp() }));

    expect(await screen.findByText('Step 1 of 5')).toBeOnTheScreen();
  });

  test('starts no tour for an existing account', async () => {
    await logInAgent(buildAgent({ createdAt: getTimestamp(-1) }));

    expect(await screen.findByRole('tab', { name: 'Listings' })).toBeOnTheScreen();
  });
});

describe('provider login', () => {
  async function pressGoogle(finalUrl, response = buildSession()) {
    const context = await renderSignedOut();
    context.services.browserAuthentication.openAuthorization.mockResolvedValue(finalUrl);
    context.server.handle('POST /auth/google', response);
    await context.user.press(await screen.findByRole('button', { name: 'Continue with Google' }));
    return context;
  }

  test('hides a provider that the server has not configured', async () => {
    await renderSignedOut(undefined, ['apple']);

    expect(await screen.findByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
  });

  test('shows the providers after a retry when the server was unreachable', async () => {
    const { server, user } = await renderApp({ agent: null, prepare: ({ server }) => (server.isOffline = true) });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    server.isOffline = false;
    server.handle('GET /settings', { body: { identityProviders: ['google'] } });

    await user.press(retryButton);

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });

  test('exchanges the code with the verifier of the challenge', async () => {
    const { server, services } = await pressGoogle('doorbook://auth?code=one-time');

    await screen.findByText('Step 1 of 5');
    const { body } = listRequests(server, '/auth/google')[0];
    const startUrl = new URL(services.browserAuthentication.openAuthorization.mock.calls[0][0]);
    expect(body.code).toBe('one-time');
    expect(startUrl.searchParams.get('codeChallenge')).toBe(await computeCodeChallenge(body.codeVerifier));
  });

  test.each([null, 'doorbook://auth?error=cancelled'])(
    'shows no error when the prompt ends with %s',
    async (finalUrl) => {
      const { server } = await pressGoogle(finalUrl);

      await screen.findByRole('button', { name: 'Continue with Google', busy: false });
      expect(screen.queryByRole('alert')).toBeNull();
      expect(listRequests(server, '/auth/google')).toEqual([]);
    },
  );

  test('explains a failed prompt', async () => {
    await pressGoogle('doorbook://auth?error=failed');

    expect(await screen.findByText(/couldn’t be confirmed/)).toBeOnTheScreen();
  });

  test('says how to link when the email has an account', async () => {
    await pressGoogle('doorbook://auth?code=one-time', buildErrorResponse(409, 'email_taken'));

    expect(await screen.findByText(/then link Google in Settings/)).toBeOnTheScreen();
  });
});
