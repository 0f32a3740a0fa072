import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { Api } from '../api/createApi';
import { isTransient, toApiFailure } from '../api/failure';
import type { Match, ReportReason, SwipeDecision } from '../api/generated/schema';
import { passUndone, profileHidden, profileSwiped } from './events';
import type { RootState } from './rootReducer';
import { createApiThunk } from './thunks';

/** Every write is idempotent on the server, so one whose answer was lost is sent again. */
export type Write = { profileId: string } & (
  | { type: 'swipe'; decision: SwipeDecision }
  | { type: 'undoPass' }
  | { type: 'report'; reason: ReportReason; note?: string }
  | { type: 'block' }
  | { type: 'unmatch' | 'markMatchSeen'; matchId: string }
);

type QueuedWrite = Write & { id: string };

type WriteQueueState = {
  /** Oldest first. */
  writes: QueuedWrite[];
  /** The profiles that were swiped or hidden in this run of the app, or in a queued write. */
  answeredProfileIds: Record<string, true>;
  isSending: boolean;
  failureCount: number;
};

const initialState: WriteQueueState = {
  writes: [],
  answeredProfileIds: {},
  isSending: false,
  failureCount: 0,
};

/** Resolves to the active match of the pair after a swipe. */
async function sendWrite(api: Api, write: Write): Promise<Match | null> {
  const { profileId } = write;
  switch (write.type) {
    case 'swipe':
      return (await api.discovery.createSwipe({ toId: profileId, decision: write.decision })).match;
    case 'undoPass':
      await api.discovery.undoPass(profileId);
      break;
    case 'report':
      await api.safety.createReport({
        targetId: profileId,
        reason: write.reason,
        note: write.note,
      });
      break;
    case 'block':
      await api.safety.createBlock({ targetId: profileId });
      break;
    case 'unmatch':
      await api.matches.unmatch(write.matchId);
      break;
    case 'markMatchSeen':
      await api.matches.markMatchSeen(write.matchId);
      break;
  }
  return null;
}

/** Rejects only when a retry can succeed. A write that is refused for good leaves the queue. */
export const sendQueuedWrite = createApiThunk(
  'writeQueue/send',
  async (write: QueuedWrite, { extra: { api } }) => {
    try {
      return await sendWrite(api, write);
    } catch (error) {
      if (isTransient(toApiFailure(error))) {
        throw error;
      }
      return null;
    }
  },
  ({ writeQueue, session, device }) =>
    !writeQueue.isSending && session.status === 'signedIn' && device.isOnline,
);

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    writeQueued: {
      prepare: (write: Write) => ({ payload: { ...write, id: nanoid() } }),
      reducer(state, action: PayloadAction<QueuedWrite>) {
        state.writes.push(action.payload);
      },
    },
  },
  extraReducers: builder =>
    builder
      .addCase(profileSwiped, (state, action) => {
        state.answeredProfileIds[action.payload.toId] = true;
      })
      .addCase(profileHidden, (state, { payload: profileId }) => {
        state.answeredProfileIds[profileId] = true;
        // A queued like would otherwise make a match with the hidden profile.
        state.writes = state.writes.filter(write => !isSwipeOn(write, profileId));
      })
      .addCase(passUndone, (state, { payload: profileId }) => {
        delete state.answeredProfileIds[profileId];
        state.writes = state.writes.filter(write => !isSwipeOn(write, profileId));
      })
      .addCase(sendQueuedWrite.pending, state => {
        state.isSending = true;
      })
      .addCase(sendQueuedWrite.rejected, state => {
        state.isSending = false;
        state.failureCount += 1;
      })
      .addCase(sendQueuedWrite.fulfilled, (state, action) => {
        state.writes = state.writes.filter(({ id }) => id !== action.meta.arg.id);
        state.isSending = false;
        state.failureCount = 0;
      }),
});

export const { writeQueued } = writeQueueSlice.actions;

function isSwipeOn(write: Write, profileId: string): boolean {
  return write.type === 'swipe' && write.profileId === profileId;
}

export function selectQueuedSwipeCount(state: RootState): number {
  return state.writeQueue.writes.filter(write => write.type === 'swipe').length;
}

/** Counts the writes and messages that a log-out would discard. */
export function selectUnsentWriteCount({ writeQueue, outbox }: RootState): number {
  const writes = writeQueue.writes.filter(write => write.type !== 'markMatchSeen');
  return writes.length + outbox.messages.length;
}
