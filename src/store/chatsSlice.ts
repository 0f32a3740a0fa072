import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Message } from '../api/generated/schema';
import { matchEnded, messageReceived } from './events';
import {
  failLoad,
  finishLoad,
  getContentStatus,
  idleLoad,
  startLoad,
  type ContentStatus,
  type LoadState,
} from './loadState';
import { getLastSequenceNumber } from './matchRules';
import { selectMatch } from './matchSelectors';
import { loadMatch } from './matchThunks';
import {
  getMissingQuery,
  hasOlderMessages,
  MESSAGE_PAGE_SIZE,
  mergeMessages,
  mergeNewestPage,
} from './messageHistory';
import type { RootState } from './rootReducer';
import { createApiThunk } from './thunks';

type ChatRequests = { match: { load: LoadState }; sync: SyncState; older: { load: LoadState } };
type SyncState = { load: LoadState; failureCount: number };

type ChatsState = {
  histories: Record<string, Message[]>;
  requests: Record<string, ChatRequests>;
  openMatchId: string | null;
};

const initialState: ChatsState = { histories: {}, requests: {}, openMatchId: null };

const EMPTY_HISTORY: Message[] = [];

export function selectHistory(state: RootState, matchId: string): Message[] {
  return state.chats.histories[matchId] ?? EMPTY_HISTORY;
}

export function selectMissingQuery(state: RootState, matchId: string) {
  const match = selectMatch(state, matchId);
  return match
    ? getMissingQuery(selectHistory(state, matchId), getLastSequenceNumber(match))
    : null;
}

/** Loads one page of the messages that the history lacks. Does nothing if it lacks none. */
export const syncChat = createApiThunk(
  'chats/sync',
  async (
    { matchId, isBlocking }: { matchId: string; isBlocking: boolean },
    { getState, extra: { api } },
  ): Promise<{ messages: Message[]; isNewestPage: boolean }> => {
    const query = selectMissingQuery(getState(), matchId) ?? {};
    const { messages } = await api.matches.listMessages(matchId, query, { isBlocking });
    return { messages, isNewestPage: query.after === undefined };
  },
  (state, { matchId, isBlocking }) =>
    selectMissingQuery(state, matchId) !== null &&
    (isBlocking || state.chats.requests[matchId]?.sync.load.status !== 'loading'),
);

export const loadOlderMessages = createApiThunk(
  'chats/loadOlder',
  async (matchId: string, { getState, extra: { api } }): Promise<Message[]> => {
    const before = selectHistory(getState(), matchId)[0]?.sequenceNumber;
    return (await api.matches.listMessages(matchId, { before, limit: MESSAGE_PAGE_SIZE })).messages;
  },
  (state, matchId) =>
    hasOlderMessages(selectHistory(state, matchId)) &&
    selectOlderMessagesStatus(state, matchId) !== 'loading',
);

function getRequests(state: ChatsState, matchId: string): ChatRequests {
  state.requests[matchId] ??= {
    match: { load: idleLoad },
    sync: { load: idleLoad, failureCount: 0 },
    older: { load: idleLoad },
  };
  return state.requests[matchId];
}

/** Reads the previous state instead of the draft, which avoids a proxy for each message. */
function getHistory(state: ChatsState, matchId: string): Message[] {
  return original(state)?.histories[matchId] ?? EMPTY_HISTORY;
}

export const chatsSlice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
    chatOpened(state, action: PayloadAction<string>) {
      state.openMatchId = action.payload;
    },
    chatClosed(state, action: PayloadAction<string>) {
      if (state.openMatchId === action.payload) {
        state.openMatchId = null;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(loadMatch.pending, (state, action) =>
        startLoad(getRequests(state, action.meta.arg.matchId).match, action),
      )
      .addCase(loadMatch.rejected, (state, action) =>
        failLoad(getRequests(state, action.meta.arg.matchId).match, action),
      )
      .addCase(loadMatch.fulfilled, (state, action) => {
        finishLoad(getRequests(state, action.meta.arg.matchId).match, action);
      })
      .addCase(syncChat.pending, (state, action) =>
        startLoad(getRequests(state, action.meta.arg.matchId).sync, action),
      )
      .addCase(syncChat.rejected, (state, action) => {
        const { sync } = getRequests(state, action.meta.arg.matchId);
        failLoad(sync, action);
        sync.failureCount += 1;
      })
      .addCase(syncChat.fulfilled, (state, action) => {
        const { matchId } = action.meta.arg;
        const { sync } = getRequests(state, matchId);
        if (finishLoad(sync, action)) {
          const merge = action.payload.isNewestPage ? mergeNewestPage : mergeMessages;
          state.histories[matchId] = merge(getHistory(state, matchId), action.payload.messages);
          sync.failureCount = 0;
        }
      })
      .addCase(loadOlderMessages.pending, (state, action) =>
        startLoad(getRequests(state, action.meta.arg).older, action),
      )
      .addCase(loadOlderMessages.rejected, (state, action) =>
        failLoad(getRequests(state, action.meta.arg).older, action),
      )
      .addCase(loadOlderMessages.fulfilled, (state, action) => {
        const matchId = action.meta.arg;
        if (finishLoad(getRequests(state, matchId).older, action)) {
          state.histories[matchId] = mergeMessages(getHistory(state, matchId), action.payload);
        }
      })
      .addCase(messageReceived, (state, { payload: message }) => {
        const { matchId } = message;
        state.histories[matchId] = mergeMessages(getHistory(state, matchId), [message]);
      })
      .addCase(matchEnded, (state, { payload: { matchId } }) => {
        delete state.histories[matchId];
        delete state.requests[matchId];
      }),
});

export const { chatOpened, chatClosed } = chatsSlice.actions;

export function selectOlderMessagesStatus(state: RootState, matchId: string) {
  return state.chats.requests[matchId]?.older.load.status ?? 'idle';
}

/** `empty` is a match without messages, which opens offline too. */
export function selectChatStatus(state: RootState, matchId: string): ContentStatus {
  const match = selectMatch(state, matchId);
  const hasItems =
    selectHistory(state, matchId).length > 0 ||
    state.outbox.messages.some(message => message.matchId === matchId);
  if (match && !hasItems && match.lastMessage === null) {
    return 'empty';
  }
  const requests = state.chats.requests[matchId];
  return getContentStatus({
    hasItems: match !== undefined && hasItems,
    isComplete: false,
    load: (match ? requests?.sync.load : requests?.match.load) ?? idleLoad,
    isOnline: state.device.isOnline,
  });
}
