import { completeLogin } from './sessionActions';
import { getRemainingPinDelay, verifyPin } from '../../lib/kioskPin';
import { dispatchDurably } from '../persistence';
import { loadPinHash, savePinHash } from '../pinCache';
import {
  KIOSK_LOCKED,
  KIOSK_UNLOCKED,
  PIN_ACCEPTED,
  PIN_REJECTED,
  PINNING_TIP_SEEN,
  PRACTICE_RUN_ENDED,
} from '../types/kioskTypes';

const getAgent = (engine) => engine.getView('agents').get(engine.agentId);

/** The lock is stored before the kiosk appears, so a restart cannot escape it. */
export const lockKiosk = (lock) => dispatchDurably({ type: KIOSK_LOCKED, lock });
export const unlockKiosk = () => ({ type: KIOSK_UNLOCKED });
export const endPracticeRun = () => ({ type: PRACTICE_RUN_ENDED });
export const markPinningTipSeen = () => ({ type: PINNING_TIP_SEEN });

export const cachePinHash =
  (pinHash) =>
  (_, getState, { services }) =>
    savePinHash(services.secureStorage, getState().session.agentId, pinHash).catch((error) =>
      console.warn('Caching the PIN hash failed', error),
    );

/** Resolves to whether `pin` is correct. It uses no network, and accepts no PIN during a delay. */
export const checkPin =
  (pin) =>
  async (dispatch, getState, { services, clock, sync }) => {
    const { kiosk, session } = getState();
    if (getRemainingPinDelay(kiosk.pinFailures, clock.getTime()) > 0) return false;
    const pinHash =
      getAgent(sync.getEngine())?.kioskPinHash ?? (await loadPinHash(services.secureStorage, session.agentId));
    const isCorrect = await verifyPin(pin, pinHash);
    dispatch(isCorrect ? { type: PIN_ACCEPTED } : { type: PIN_REJECTED, time: clock.getTime() });
    return isCorrect;
  };

/** Replaces an expired session. Only the kiosk's own agent is accepted. */
const renewSession =
  (password) =>
  async (dispatch, getState, { api, sync }) => {
    const body = { email: getAgent(sync.getEngine())?.email, password };
    const session = await api.requestPublic('POST', '/auth/login', { body });
    const { agentId } = getState().session;
    if (session.agent.id !== agentId) throw new Error(`The login is for agent ${session.agent.id}, not ${agentId}`);
    await dispatch(completeLogin(session));
  };

/** Replaces the PIN once the server accepts `credential`, which is `{ password }` or `{ code }`. */
export const resetPin =
  (credential, kioskPinHash) =>
  async (dispatch, getState, { api, sync }) => {
    try {
      await api.request('POST', '/account/pin-reset', { body: { ...credential, kioskPinHash } });
    } catch (error) {
      if (!credential.password || !getState().session.isExpired) throw error;
      await dispatch(renewSession(credential.password));
    }
    // The mutation supersedes any older PIN in the outbox. Full storage must not keep the agent in the kiosk.
    const engine = sync.getEngine();
    await engine
      .enqueueMutations([{ type: 'patchAccount', recordId: engine.agentId, body: { kioskPinHash } }])
      .catch((error) => console.warn('Storing the new PIN hash failed', error));
    await dispatch(cachePinHash(kioskPinHash));
    dispatch({ type: PIN_ACCEPTED });
  };
