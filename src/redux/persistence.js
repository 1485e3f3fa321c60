import rootReducer from './reducers';
import { DEVICE_STATE_KEY } from '../sync/storageKeys';

const storeState = (storage, state) => storage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));

/** Resolves to null on the first launch after an installation, and when the stored value is corrupt. */
export async function loadState(storage) {
  // A failed read rejects, because the next one may succeed.
  const json = await storage.getItem(DEVICE_STATE_KEY);
  try {
    return JSON.parse(json);
  } catch (error) {
    console.warn('The device state is unreadable', error.name);
    return null;
  }
}

/** A middleware that stores the state after each change. */
export const createPersistenceMiddleware = (storage) => (store) => (next) => (action) => {
  const previousState = store.getState();
  const result = next(action);
  if (store.getState() !== previousState) {
    storeState(storage, store.getState()).catch((error) => console.warn('Storing the device state failed', error));
  }
  return result;
};

/** A thunk that stores the result of `action` before dispatching it, and rejects when storage fails. */
export const dispatchDurably =
  (action) =>
  async (dispatch, getState, { services }) => {
    await storeState(services.storage, rootReducer(getState(), action));
    dispatch(action);
  };
