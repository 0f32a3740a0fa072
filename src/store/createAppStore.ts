import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { rememberReducer } from 'redux-remember';
import { createApi } from '../api/createApi';
import type { Match } from '../api/generated/schema';
import { createSocketManager } from '../services/socketManager';
import type { Services } from '../services/types';
import { toError } from '../utils/toError';
import { waitingPhaseChanged } from './deviceSlice';
import { sessionExpired, socketOpened, toFrameAction } from './events';
import { addListeners } from './listeners';
import { createPersistenceEnhancer } from './persistence';
import { rootReducer, type RootState } from './rootReducer';
import type { AppDispatch, StoreDependencies } from './thunks';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function createDependencies(services: Services, getDispatch: () => AppDispatch): StoreDependencies {
  const newMatchListeners = new Set<(match: Match) => void>();

  const api = createApi({
    apiUrl: services.config.apiUrl,
    tokenStore: services.tokenStore,
    onWaitingPhaseChange: phase => getDispatch()(waitingPhaseChanged(phase)),
    onSessionExpired: () => getDispatch()(sessionExpired()),
  });

  const socket = createSocketManager({
    services,
    getAccessToken: api.session.getAccessToken,
    refreshTokens: api.session.refreshTokens,
    verifySession: api.account.getAccount,
    onOpen: () => getDispatch()(socketOpened()),
    onFrame(frame) {
      const action = toFrameAction(frame);
      if (action !== null) {
        getDispatch()(action);
      }
      if (frame.type === 'match.new') {
        newMatchListeners.forEach(listener => listener(frame.data));
      }
    },
  });

  const push = services.createPushService({
    uploadDeviceToken: api.account.putDeviceToken,
    async deleteDeviceToken() {
      // The server removes the token of an ended session by itself.
      if (api.session.getAccessToken() !== null) {
        await api.account.deleteDeviceToken();
      }
    },
    subscribeToNewMatches(listener) {
      newMatchListeners.add(listener);
      return () => newMatchListeners.delete(listener);
    },
  });

  return { api, services, socket, push };
}

/** Creates the store, which loads the persisted state and then restores the session. */
export function createAppStore(services: Services): AppStore {
  const dependencies = createDependencies(services, () => store.dispatch);

  const listenerMiddleware = createListenerMiddleware({
    extra: dependencies,
    onError: error => services.crashReporter.recordError(toError(error)),
  });
  addListeners(
    listenerMiddleware.startListening.withTypes<RootState, AppDispatch, StoreDependencies>(),
  );

  const store: AppStore = configureStore({
    reducer: rememberReducer(rootReducer),
    devTools: __DEV__,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole state on each action, which stalls a debug build.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
    // Prepended, so that its actions pass through the middleware.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().prepend(
        createPersistenceEnhancer(services, () => store.getState().session.userId),
      ),
  });
  return store;
}
