import { dispatchDurably, loadState } from '../persistence';
import { clearPinHash } from '../pinCache';
import { LOGGED_IN, LOGGED_OUT, SESSION_EXPIRED, STATE_RESTORED } from '../types/sessionTypes';

const clearSecrets = ({ secureStorage }, tokenStore) =>
  Promise.all([tokenStore.clearTokens(), clearPinHash(secureStorage)]);

/** Loads everything that the first frame needs. It uses no network. */
export const restoreSession =
  () =>
  async (dispatch, getState, { services, tokenStore, clock, sync }) => {
    const [state] = await Promise.all([loadState(services.storage), clock.loadOffset()]);
    // The iOS keychain outlives an uninstall.
    if (!state) return clearSecrets(services, tokenStore);

    dispatch({ type: STATE_RESTORED, state });
    const { agentId } = getState().session;
    if (!agentId) return;
    const tokens = await tokenStore.loadTokens();
    if (tokens?.agentId !== agentId) await dispatch(expireSession());
    await sync.startAgentSync(agentId);
  };

/** @param {import('../../api/schema').components['schemas']['Session']} session */
export const completeLogin =
  (session) =>
  async (dispatch, _, { tokenStore, sync }) => {
    // The previous agent's outbox must never upload with this session's token.
    sync.getEngine()?.stopEngine();
    await tokenStore.saveTokens(session);
    await sync.startAgentSync(session.agent.id, session.agent);
    await dispatch(dispatchDurably({ type: LOGGED_IN, agentId: session.agent.id }));
  };

/** Clears the replica and keeps the outbox, which uploads when the same agent logs in again. */
export const logOut =
  () =>
  async (dispatch, _, { services, api, tokenStore, sync }) => {
    const refreshToken = tokenStore.getTokens()?.refreshToken;
    dispatch({ type: LOGGED_OUT });
    await Promise.all([sync.getEngine().eraseReplica(), clearSecrets(services, tokenStore)]);
    if (!refreshToken) return;
    api
      .requestPublic('POST', '/auth/logout', { body: { refreshToken } })
      .catch((error) => console.warn('Revoking the session failed; it expires by itself', error.code));
  };

/** Removes every trace of a deleted account from the device. */
export const eraseAccount =
  () =>
  async (dispatch, _, { services, tokenStore, sync }) => {
    dispatch({ type: LOGGED_OUT });
    await Promise.all([
      sync.getEngine().eraseAgentData(),
      clearSecrets(services, tokenStore),
      services.fileStore.deleteAllFiles(),
    ]);
  };

export const expireSession =
  () =>
  async (dispatch, _, { tokenStore }) => {
    dispatch({ type: SESSION_EXPIRED });
    await tokenStore.clearTokens();
  };
