import { isAnyOf } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import { isTransient } from '../../api/failure';
import { getBackoffDelayMs } from '../../utils/backoff';
import { loadAccount } from '../accountSlice';
import { announceMatch } from '../announcementsSlice';
import { loadCommunities } from '../communitiesSlice';
import { loadDeck } from '../deckSlice';
import { connectivityChanged, deviceLanguageChanged, foregroundChanged } from '../deviceSlice';
import { socketOpened } from '../events';
import { loadFilter } from '../filterSlice';
import { loadInboundLikes } from '../inboundLikesSlice';
import { loadMatches } from '../matchThunks';
import { loadOwnProfile } from '../ownProfileSlice';
import type { RootState } from '../rootReducer';
import {
  deliverLogOut,
  logOut,
  restoreSession,
  selectIsReady,
  selectIsSignedIn,
  selectUserId,
} from '../sessionSlice';
import { listenToChange, selectIsActive, type ListenerApi, type StartListening } from './listen';

const BACKGROUND = { isBlocking: false };

function subscribeToDevice({ dispatch, extra: { api, services, push } }: ListenerApi) {
  dispatch(deviceLanguageChanged(services.system.getDeviceLanguage()));
  services.connectivity.subscribe(isOnline => {
    api.setOnline(isOnline);
    dispatch(connectivityChanged(isOnline));
  });
  AppState.addEventListener('change', status => {
    dispatch(deviceLanguageChanged(services.system.getDeviceLanguage()));
    dispatch(foregroundChanged(status !== 'background'));
  });
  push.onMatch(notice => dispatch(announceMatch(notice)));
}

function refreshAccount({ dispatch }: ListenerApi) {
  void dispatch(loadAccount());
  void dispatch(loadOwnProfile(BACKGROUND));
}

function refreshContent({ dispatch }: ListenerApi) {
  void dispatch(loadDeck(BACKGROUND));
  void dispatch(loadMatches(BACKGROUND));
  void dispatch(loadInboundLikes(BACKGROUND));
  void dispatch(loadFilter());
  void dispatch(loadCommunities(BACKGROUND));
}

function selectHasRefreshFailed(state: RootState): boolean {
  const { account, ownProfile, deck, inboundLikes, filter, communities } = state;
  return [account, ownProfile, deck, inboundLikes, filter, communities].some(
    ({ load }) => load.status === 'failed',
  );
}

/** Starts the app, and keeps the socket and the cache in step with the session and the device. */
export function addLifecycleListeners(startListening: StartListening): void {
  startListening({
    type: REMEMBER_REHYDRATED,
    effect: (_action, listenerApi) => {
      subscribeToDevice(listenerApi);
      void listenerApi.dispatch(restoreSession());
    },
  });

  listenToChange(
    startListening,
    state => (selectIsSignedIn(state) ? selectUserId(state) : null),
    (userId, { extra }) => extra.services.crashReporter.setUserId(userId),
  );

  listenToChange(
    startListening,
    state => selectIsReady(state) && selectIsActive(state) && !state.session.isDeletingAccount,
    (isEnabled, { extra }) => extra.socket.setEnabled(isEnabled),
  );

  // Offline too: the failure ends `loadingProfile` when there is no cached profile.
  listenToChange(
    startListening,
    state => selectIsSignedIn(state) && (selectIsActive(state) ? 'active' : 'inactive'),
    (activity, listenerApi) => {
      if (activity === 'active' || (activity && !listenerApi.getState().ownProfile.isKnown)) {
        refreshAccount(listenerApi);
      }
    },
  );

  listenToChange(
    startListening,
    state => selectIsReady(state) && selectIsActive(state),
    (isActive, listenerApi) => isActive && refreshContent(listenerApi),
  );

  // The socket proves that the server is reachable again, and missed every event until now.
  startListening({
    actionCreator: socketOpened,
    effect: (_action, listenerApi) => {
      if (selectHasRefreshFailed(listenerApi.getState())) {
        refreshAccount(listenerApi);
        refreshContent(listenerApi);
      } else {
        void listenerApi.dispatch(loadMatches(BACKGROUND));
      }
    },
  });

  startListening({
    matcher: isAnyOf(logOut.fulfilled, restoreSession.fulfilled, connectivityChanged),
    effect: async (_action, { dispatch, getState, delay, cancelActiveListeners }) => {
      cancelActiveListeners();
      for (let attempt = 1; getState().device.isOnline; attempt++) {
        const result = await dispatch(deliverLogOut());
        if (!deliverLogOut.rejected.match(result) || !isTransient(result.error)) {
          return;
        }
        await delay(getBackoffDelayMs(attempt));
      }
    },
  });
}
