import { readUnsentData } from '../../sync/photoCache';
import { dispatchDurably, loadState } from '../persistence';
import { clearPinHash } from '../pinCache';
import { LOGGED_IN, LOGGED_OUT, SESSION_EXPIRED, STATE_RESTORED } from '../types/sessionTypes';

const MAX_NEW_ACCOUNT_AGE_MS = 60_000;

/** A failure of secure storage must never stop a launch or a logout. */
const reportSecureStorageError = (error) => console.warn('Secure storage failed', error.name);

const clearSecrets = ({ secureStorage }, tokenStore) =>
  Promise.all([tokenStore.clearTokens(), clearPinHash(secureStorage)]).catch(reportSecureStorageError);

/** Keeps only the photos that a stored outbox or draft refers to, because they exist nowhere else. */
async function deleteAccountFiles({ fileStore, storage }) {
  const [photos, unsentData] = await Promise.all([fileStore.listPhotos(), readUnsentData(storage)]);
  const unusedPhotos = photos.filter(({ id }) => !unsentData.includes(id));
  await Promise.all([...unusedPhotos.map(({ id }) => fileStore.deletePhoto(id)), fileStore.clearCaches()]);
}

/** Loads everything that the first frame needs. It uses no network. */
export const restoreSession =
  () =>
  async (dispatch, getState, { services, tokenStore, clock, sync }) => {
    const [state] = await Promise.all([loadState(services.storage), clock.loadOffset()]);
    // The iOS keychain outlives an uninstall, and a corrupt state may have held a kiosk lock. Both need a login.
    if (!state) return clearSecrets(services, tokenStore);

    dispatch({ type: STATE_RESTORED, state });
    const { agentId } = getState().session;
    if (!agentId) return;
    // Unreadable tokens are kept, so the session resumes at a later launch that can read them.
    const tokens = await tokenStore.loadTokens().catch(reportSecureStorageError);
    if (tokens?.agentId === agentId) dispatch({ type: LOGGED_IN, agentId });
    else await dispatch(tokens ? expireSession() : { type: SESSION_EXPIRED });
    await sync.startAgentSync(agentId);
  };

/** @param {import('../../api/schema').components['schemas']['Session']} session */
export const completeLogin =
  (session) =>
  async (dispatch, getState, { tokenStore, clock, sync }) => {
    const { id: agentId, createdAt } = session.agent;
    const isNewAccount =
      agentId !== getState().session.agentId && clock.getTime() - Date.parse(createdAt) < MAX_NEW_ACCOUNT_AGE_MS;
    // The previous agent's outbox must never upload with this session's token.
    sync.getEngine()?.stopEngine();
    await tokenStore.saveTokens(session);
    await sync.startAgentSync(agentId, session.agent);
    await dispatch(dispatchDurably({ type: LOGGED_IN, agentId, isNewAccount }));
  };

/** Clears the replica and keeps the outbox, which uploads when the same agent logs in again. */
export const logOut =
  () =>
  async (dispatch, _, { services, api, tokenStore, sync }) => {
    const refreshToken = tokenStore.getTokens()?.refreshToken;
    dispatch({ type: LOGGED_OUT });
    if (refreshToken) {
      api
        .requestPublic('POST', '/auth/logout', { body: { refreshToken } })
        .catch((error) => console.warn('Revoking the session failed; it expires by itself', error.code));
    }
    await Promise.all([sync.getEngine().eraseReplica(), clearSecrets(services, tokenStore)]);
    await deleteAccountFiles(services);
  };

/** Removes every trace of a deleted account from the device. */
export const eraseAccount =
  () =>
  async (dispatch, _, { services, tokenStore, sync }) => {
    dispatch({ type: LOGGED_OUT });
    await Promise.all([sync.getEngine().eraseAgentData(), clearSecrets(services, tokenStore)]);
    await deleteAccountFiles(services);
  };

export const expireSession =
  () =>
  async (dispatch, _, { tokenStore }) => {
    dispatch({ type: SESSION_EXPIRED });
    await tokenStore.clearTokens().catch(reportSecureStorageError);
  };
