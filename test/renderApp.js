import { act, render, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import App from '../App';
import { buildAgent, buildSyncPage } from './records';
import { createFakeServer } from './server.fake';
import { createFakeServices } from './services.fake';
import navigationRef from '../src/navigation/navigationRef';
import { DEVICE_STATE_KEY, getOutboxPrefix, getReplicaPrefix } from '../src/sync/storageKeys';

const openServers = [];

afterEach(() => openServers.splice(0).forEach((server) => server.closeServer()));

function storeSession({ storage, secureStorage }, agent, deviceState) {
  const state = { session: { agentId: agent.id, isExpired: false }, tour: { isActive: false }, ...deviceState };
  storage.items.set(DEVICE_STATE_KEY, JSON.stringify(state));
  secureStorage.items.set(
    'doorbook.tokens',
    JSON.stringify({ agentId: agent.id, accessToken: 'access', refreshToken: 'refresh' }),
  );
}

async function mountApp(services) {
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/**
 * Renders the whole app on fake services, logged in and synced.
 *
 * @param {object} [options]
 * @param {object | null} [options.agent] `null` renders a new installation.
 * @param {object} [options.records] Maps a collection to the records that the first sync returns.
 * @param {[string, object?]} [options.route] The route, and its parameters, to open.
 * @param {object} [options.deviceState] Redux slices to restore, such as `kiosk`.
 * @param {(context: { server, services }) => void} [options.prepare] Runs before the first render.
 */
export async function renderApp({ agent = buildAgent(), records, route, deviceState, prepare } = {}) {
  const server = createFakeServer();
  const services = createFakeServices(server);
  const syncPage = buildSyncPage(agent ?? buildAgent(), records);
  openServers.push(server);
  server.handle('GET /settings', { body: syncPage.serverSettings });
  server.handle('GET /sync', { body: syncPage });
  if (agent) storeSession(services, agent, deviceState);
  prepare?.({ server, services });

  await mountApp(services);
  if (agent && !server.isOffline) {
    await waitFor(() => expect(services.storage.items.has(`${getReplicaPrefix(agent.id)}metadata`)).toBe(true));
  }
  if (route) await navigateTo(...route);

  return {
    agent,
    server,
    services,
    user: userEvent.setup(),
    /** Returns the stored mutations, oldest first. */
    listMutations: () =>
      [...services.storage.items]
        .filter(([key]) => key.startsWith(getOutboxPrefix(agent.id)))
        .map(([, value]) => JSON.parse(value))
        .sort((first, second) => first.sequence - second.sequence),
    /** Mounts the app again on the same storage. */
    async restartApp() {
      screen.unmount();
      await mountApp(services);
    },
  };
}

export const navigateTo = (name, params) => act(async () => navigationRef.navigate(name, params));
export const getCurrentRoute = () => navigationRef.getCurrentRoute();

/** Returns the queries of the open dialog. */
export const findDialog = async () => within(await screen.findByTestId('dialog'));
