import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import type {
  Credentials,
  PasswordResetConfirmation,
  PasswordResetRequest,
  Session,
} from '../api/generated/schema';
import { loadAccount } from './accountSlice';
import { selectLanguage } from './deviceSlice';
import { sessionEnded, sessionExpired, sessionStarted, socketOpened } from './events';
import type { RootState } from './rootReducer';
import { createApiThunk, type AppThunk } from './thunks';

type SessionState = {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** The account that the cache and the queue belong to. It outlives an expired session. */
  userId: string | null;
  hasExpired: boolean;
  isDeletingAccount: boolean;
  /** A deletion was requested, and the server has not accepted the session since. */
  isDeletionUnconfirmed: boolean;
};

export type AppPhase =
  'restoring' | 'signedOut' | 'loadingProfile' | 'profileFailed' | 'setup' | 'ready';

const initialState: SessionState = {
  status: 'restoring',
  userId: null,
  hasExpired: false,
  isDeletingAccount: false,
  isDeletionUnconfirmed: false,
};

export const restoreSession = createApiThunk(
  'session/restore',
  async (_: void, { dispatch, getState, extra: { api } }) => {
    const restored = await api.session.restoreSession();
    if (restored.status === 'active') {
      dispatch(sessionStarted({ userId: restored.userId }));
    } else if (restored.status === 'absent' && selectUserId(getState()) !== null) {
      dispatch(sessionExpired());
    } else {
      dispatch(sessionEnded());
    }
  },
);

/** Loads the own profile before it starts the session, so that the first screen is the right one. */
function signIn(authenticate: () => Promise<Session>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const userId = await api.session.startSession(authenticate);
    const profile = await api.profiles.getOwnProfile({ isBlocking: true }).catch(() => undefined);
    if (api.session.getAccessToken() !== null) {
      dispatch(sessionStarted({ userId, profile }));
    }
  };
}

export const signUp = createApiThunk(
  'session/signUp',
  async (credentials: Credentials, { dispatch, getState, extra: { api } }) => {
    const input = { ...credentials, language: selectLanguage(getState()) };
    const userId = await api.session.startSession(() => api.auth.signUp(input));
    dispatch(sessionStarted({ userId, profile: null }));
  },
);

export const logIn = createApiThunk(
  'session/logIn',
  (credentials: Credentials, { dispatch, extra: { api } }) =>
    dispatch(signIn(() => api.auth.logIn(credentials))),
);

export const requestPasswordReset = createApiThunk(
  'session/requestPasswordReset',
  (input: PasswordResetRequest, { extra: { api } }) => api.auth.requestPasswordReset(input),
);

export const confirmPasswordReset = createApiThunk(
  'session/confirmPasswordReset',
  (input: PasswordResetConfirmation, { dispatch, extra: { api } }) =>
    dispatch(signIn(() => api.auth.confirmPasswordReset(input))),
);

/** Works offline. `deliverLogOut` tells the server when it is reachable. */
export const logOut = createApiThunk('session/logOut', async (_: void, { dispatch, extra }) => {
  const tokenWrite = extra.api.session.logOut();
  dispatch(sessionEnded());
  await tokenWrite;
});

export const deliverLogOut = createApiThunk('session/deliverLogOut', (_: void, { extra }) =>
  extra.api.session.deliverLogOut(),
);

export const deleteAccount = createApiThunk(
  'session/deleteAccount',
  async (_: void, { dispatch, extra: { api } }) => {
    await api.account.deleteAccount();
    const tokenWrite = api.session.discardSession();
    dispatch(sessionEnded());
    await tokenWrite;
  },
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload }) => ({
        ...initialState,
        status: 'signedIn' as const,
        userId: payload.userId,
        isDeletionUnconfirmed: state.isDeletionUnconfirmed,
      }))
      .addCase(sessionExpired, state => {
        state.status = 'signedOut';
        state.hasExpired = true;
      })
      .addCase(sessionEnded, state => {
        state.status = 'signedOut';
      })
      .addCase(restoreSession.rejected, state => {
        state.status = 'signedOut';
      })
      .addCase(deleteAccount.pending, state => {
        state.isDeletingAccount = true;
        state.isDeletionUnconfirmed = true;
      })
      .addCase(deleteAccount.rejected, state => {
        state.isDeletingAccount = false;
      })
      .addMatcher(isAnyOf(loadAccount.fulfilled, socketOpened), state => {
        state.isDeletionUnconfirmed = state.isDeletingAccount;
      }),
});

export const selectUserId = (state: RootState): string | null => state.session.userId;
export const selectIsSignedIn = (state: RootState) => state.session.status === 'signedIn';
export const selectHasSessionExpired = (state: RootState) => state.session.hasExpired;

export function selectAppPhase({ session, ownProfile }: RootState): AppPhase {
  if (session.status !== 'signedIn') {
    return session.status;
  }
  if (!ownProfile.isKnown) {
    return ownProfile.load.status === 'failed' ? 'profileFailed' : 'loadingProfile';
  }
  return ownProfile.profile === null || ownProfile.profile.status === 'draft' ? 'setup' : 'ready';
}

export const selectIsReady = (state: RootState) => selectAppPhase(state) === 'ready';
