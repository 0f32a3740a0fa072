import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { Account, CodeInput, Language, PasswordChange } from '../api/generated/schema';
import { failLoad, finishLoad, idleLoad, startLoad, type LoadState } from './loadState';
import type { RootState } from './rootReducer';
import { createApiThunk } from './thunks';

export type PushPermission = 'unknown' | 'granted' | 'denied';

type AccountState = { account: Account | null; pushPermission: PushPermission; load: LoadState };

const initialState: AccountState = { account: null, pushPermission: 'unknown', load: idleLoad };

export const loadAccount = createApiThunk('account/load', (_: void, { extra: { api } }) =>
  api.account.getAccount(),
);

export const setNotificationsEnabled = createApiThunk(
  'account/setNotificationsEnabled',
  (notificationsEnabled: boolean, { extra: { api } }) =>
    api.account.updateAccount({ notificationsEnabled }, { isBlocking: true }),
);

/** Sets the language of pushes and e-mails. */
export const saveLanguage = createApiThunk(
  'account/saveLanguage',
  (language: Language, { extra: { api } }) => api.account.updateAccount({ language }),
);

export const changePassword = createApiThunk(
  'account/changePassword',
  (input: PasswordChange, { extra: { api } }) => api.account.changePassword(input),
);

export const requestEmailVerification = createApiThunk(
  'account/requestEmailVerification',
  (_: void, { extra: { api } }) => api.account.requestEmailVerification(),
);

export const confirmEmailVerification = createApiThunk(
  'account/confirmEmailVerification',
  (input: CodeInput, { extra: { api } }) => api.account.confirmEmailVerification(input),
);

export const registerPush = createApiThunk('account/registerPush', (_: void, { extra }) =>
  extra.push.register(),
);

export const unregisterPush = createApiThunk('account/unregisterPush', (_: void, { extra }) =>
  extra.push.unregister(),
);

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(loadAccount.pending, startLoad)
      .addCase(loadAccount.rejected, failLoad)
      .addCase(loadAccount.fulfilled, (state, action) => {
        if (finishLoad(state, action)) {
          state.account = action.payload;
        }
      })
      .addCase(registerPush.fulfilled, (state, action) => {
        state.pushPermission = action.payload;
      })
      .addCase(saveLanguage.fulfilled, (state, action) => {
        if (state.account !== null) {
          state.account.language = action.payload.language;
        }
      })
      .addMatcher(
        isAnyOf(setNotificationsEnabled.fulfilled, confirmEmailVerification.fulfilled),
        (state, action) => {
          state.account = action.payload;
          state.load = { status: 'loaded' };
        },
      ),
});

export const selectAccount = (state: RootState) => state.account.account;
export const selectPushPermission = (state: RootState) => state.account.pushPermission;

export const selectAreNotificationsEnabled = (state: RootState) =>
  state.account.account?.notificationsEnabled ?? false;
