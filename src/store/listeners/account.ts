import {
  confirmEmailVerification,
  loadAccount,
  registerPush,
  saveLanguage,
  selectAccount,
  selectAreNotificationsEnabled,
  selectPushPermission,
  unregisterPush,
} from '../accountSlice';
import { selectLanguage } from '../deviceSlice';
import { loadOwnProfile } from '../ownProfileSlice';
import type { RootState } from '../rootReducer';
import { selectIsReady, selectIsSignedIn } from '../sessionSlice';
import { listenToChange, selectIsActive, type StartListening } from './listen';

function selectIsPushExpected(state: RootState): boolean {
  return selectIsReady(state) && selectAreNotificationsEnabled(state);
}

/** Returns the language that the server has yet to learn, or null. */
function selectUnsavedLanguage(state: RootState) {
  const savedLanguage = selectAccount(state)?.language;
  const language = selectLanguage(state);
  const canSave = selectIsSignedIn(state) && selectIsActive(state) && savedLanguage !== undefined;
  return canSave && savedLanguage !== language ? language : null;
}

export function addAccountListeners(startListening: StartListening): void {
  listenToChange(startListening, selectUnsavedLanguage, (language, { dispatch }) => {
    if (language !== null) {
      void dispatch(saveLanguage(language));
    }
  });

  listenToChange(startListening, selectIsPushExpected, (isExpected, { dispatch }) => {
    void (isExpected ? dispatch(registerPush()) : dispatch(unregisterPush()));
  });

  // After a failed upload of the device token, the next answer of the server starts a retry.
  startListening({
    actionCreator: registerPush.rejected,
    effect: async (_action, { dispatch, getState, take, cancelActiveListeners }) => {
      cancelActiveListeners();
      await take(loadAccount.fulfilled.match);
      if (selectIsPushExpected(getState()) && selectPushPermission(getState()) !== 'denied') {
        void dispatch(registerPush());
      }
    },
  });

  // A verified address can add the verified domain to the profile.
  startListening({
    actionCreator: confirmEmailVerification.fulfilled,
    effect: (_action, { dispatch }) => {
      void dispatch(loadOwnProfile({ isBlocking: false }));
    },
  });
}
