import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { matchEnded } from './events';
import { messageQueued } from './outboxSlice';
import type { RootState } from './rootReducer';

type ChatDraftsState = { textsByMatchId: Record<string, string> };

const initialState: ChatDraftsState = { textsByMatchId: {} };

function removeDraft(state: ChatDraftsState, action: PayloadAction<{ matchId: string }>) {
  delete state.textsByMatchId[action.payload.matchId];
}

export const chatDraftsSlice = createSlice({
  name: 'chatDrafts',
  initialState,
  reducers: {
    chatDraftChanged(state, action: PayloadAction<{ matchId: string; text: string }>) {
      if (action.payload.text === '') {
        removeDraft(state, action);
      } else {
        state.textsByMatchId[action.payload.matchId] = action.payload.text;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(messageQueued, removeDraft).addCase(matchEnded, removeDraft),
});

export const { chatDraftChanged } = chatDraftsSlice.actions;

export function selectChatDraft(state: RootState, matchId: string): string {
  return state.chatDrafts.textsByMatchId[matchId] ?? '';
}
