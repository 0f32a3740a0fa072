import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Match } from '../api/generated/schema';
import type { MatchNotice } from '../services/types';
import { chatOpened } from './chatsSlice';
import { matchEnded } from './events';
import { getMatchId } from './matchRules';
import type { RootState } from './rootReducer';
import type { AppThunk } from './thunks';
import { sendQueuedWrite } from './writeQueueSlice';

const HISTORY_LENGTH = 200;

/** A match is announced once: by the match sheet after an own like, and otherwise by a notice. */
type AnnouncementsState = {
  /** The matches that await the match sheet, oldest first. */
  celebrationMatchIds: string[];
  notices: MatchNotice[];
  announcedMatchIds: string[];
};

const initialState: AnnouncementsState = {
  celebrationMatchIds: [],
  notices: [],
  announcedMatchIds: [],
};

/** Returns false when the match has been announced before. */
function recordAnnouncement(state: AnnouncementsState, matchId: string): boolean {
  if (state.announcedMatchIds.includes(matchId)) {
    return false;
  }
  state.announcedMatchIds = [matchId, ...state.announcedMatchIds].slice(0, HISTORY_LENGTH);
  return true;
}

function queueCelebration(state: AnnouncementsState, matchId: string) {
  if (recordAnnouncement(state, matchId)) {
    state.celebrationMatchIds.push(matchId);
  }
}

function removeAnnouncement(state: AnnouncementsState, matchId: string) {
  state.celebrationMatchIds = state.celebrationMatchIds.filter(id => id !== matchId);
  state.notices = state.notices.filter(notice => notice.matchId !== matchId);
}

export const announcementsSlice = createSlice({
  name: 'announcements',
  initialState,
  reducers: {
    celebrationQueued: (state, action: PayloadAction<string>) =>
      queueCelebration(state, action.payload),
    noticeQueued(state, action: PayloadAction<MatchNotice>) {
      if (recordAnnouncement(state, action.payload.matchId)) {
        state.notices.push(action.payload);
      }
    },
    announcementDismissed: (state, action: PayloadAction<string>) =>
      removeAnnouncement(state, action.payload),
  },
  extraReducers: builder =>
    builder
      .addCase(sendQueuedWrite.fulfilled, (state, { payload: match, meta: { arg: write } }) => {
        if (match !== null && write.type === 'swipe' && write.decision === 'like') {
          queueCelebration(state, match.id);
        }
      })
      .addCase(chatOpened, (state, action) => removeAnnouncement(state, action.payload))
      .addCase(matchEnded, (state, action) => removeAnnouncement(state, action.payload.matchId)),
});

const { celebrationQueued, noticeQueued } = announcementsSlice.actions;
export const { announcementDismissed } = announcementsSlice.actions;

function selectIsLikeQueued({ writeQueue, session: { userId } }: RootState, matchId: string) {
  return writeQueue.writes.some(
    write =>
      write.type === 'swipe' &&
      write.decision === 'like' &&
      userId !== null &&
      getMatchId(userId, write.profileId) === matchId,
  );
}

/** Handles a notice of the PushService, which can arrive before the answer to an own like. */
export function announceMatch(notice: MatchNotice): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (state.session.status !== 'signedIn' || state.matches.endedIds[notice.matchId]) {
      return;
    }
    if (selectIsLikeQueued(state, notice.matchId)) {
      dispatch(celebrationQueued(notice.matchId));
    } else if (state.account.account?.notificationsEnabled !== false) {
      dispatch(noticeQueued(notice));
    }
  };
}

export function selectCelebratedMatch({ announcements, matches }: RootState): Match | undefined {
  return announcements.celebrationMatchIds.map(id => matches.byId[id]).find(Boolean);
}

export const selectMatchNotice = (state: RootState) => state.announcements.notices[0];
