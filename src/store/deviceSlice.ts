import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../api/generated/schema';
import type { WaitingPhase } from '../api/waitingMonitor';
import type { RootState } from './rootReducer';
import type { AppThunk } from './thunks';

export type LanguagePreference = 'device' | Language;

type DeviceState = {
  isOnline: boolean;
  isInForeground: boolean;
  waitingPhase: WaitingPhase;
  deviceLanguage: Language;
  languagePreference: LanguagePreference;
};

const initialState: DeviceState = {
  isOnline: true,
  isInForeground: true,
  waitingPhase: 'hidden',
  deviceLanguage: 'en',
  languagePreference: 'device',
};

/** The only slice that belongs to the device. Every other one belongs to an account. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isInForeground = action.payload;
    },
    waitingPhaseChanged(state, action: PayloadAction<WaitingPhase>) {
      state.waitingPhase = action.payload;
    },
    deviceLanguageChanged(state, action: PayloadAction<Language>) {
      state.deviceLanguage = action.payload;
    },
    languagePreferenceChanged(state, action: PayloadAction<LanguagePreference>) {
      state.languagePreference = action.payload;
    },
  },
});

export const {
  connectivityChanged,
  foregroundChanged,
  waitingPhaseChanged,
  deviceLanguageChanged,
  languagePreferenceChanged,
} = deviceSlice.actions;

export function retryBlockingCalls(): AppThunk {
  return (_dispatch, _getState, { api }) => api.waiting.retryCalls();
}

export function cancelBlockingCalls(): AppThunk {
  return (_dispatch, _getState, { api }) => api.waiting.cancelCalls();
}

export const selectIsOnline = (state: RootState) => state.device.isOnline;
export const selectIsInForeground = (state: RootState) => state.device.isInForeground;
export const selectWaitingPhase = (state: RootState) => state.device.waitingPhase;
export const selectLanguagePreference = (state: RootState) => state.device.languagePreference;

export function selectLanguage({ device }: RootState): Language {
  return device.languagePreference === 'device' ? device.deviceLanguage : device.languagePreference;
}
