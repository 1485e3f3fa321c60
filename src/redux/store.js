import { applyMiddleware, legacy_createStore as createStore } from 'redux';
import { withExtraArgument } from 'redux-thunk';

import { createPersistenceMiddleware } from './persistence';
import rootReducer from './reducers';

/** Thunks receive `dependencies`: `{ services, api, tokenStore, clock, sync }`. */
export function createAppStore(dependencies) {
  const middleware = [withExtraArgument(dependencies), createPersistenceMiddleware(dependencies.services.storage)];
  return createStore(rootReducer, applyMiddleware(...middleware));
}
