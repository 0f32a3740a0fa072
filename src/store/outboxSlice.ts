import { createSelector, createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { isTransientCode } from '../api/failure';
import type { Message, MessageRead, MessageSend } from '../api/generated/schema';
import { syncChat } from './chatsSlice';
import { matchEnded, messageReceived, messageRejected, messagesRead } from './events';
import { selectMatch } from './matchSelectors';
import type { RootState } from './rootReducer';
import type { AppThunk } from './thunks';

export type UnsentMessage = MessageSend & {
  createdAt: number;
  /** A `failed` message is sent again on reconnect. A `rejected` one only by the member. */
  status: 'sending' | 'failed' | 'rejected';
};

/** Everything that waits for the socket. */
type OutboxState = {
  /** Oldest first. */
  messages: UnsentMessage[];
  /** The last displayed `sequenceNumber` by match id, until the server has confirmed it. */
  reads: Record<string, number>;
};

const initialState: OutboxState = { messages: [], reads: {} };

function setStatus(state: OutboxState, clientId: string, status: UnsentMessage['status']) {
  const message = state.messages.find(candidate => candidate.clientId === clientId);
  if (message) {
    message.status = status;
  }
}

function removeStoredMessages(state: OutboxState, storedMessages: Message[]) {
  const clientIds = new Set(storedMessages.map(({ clientId }) => clientId));
  if (state.messages.some(({ clientId }) => clientIds.has(clientId))) {
    state.messages = state.messages.filter(({ clientId }) => !clientIds.has(clientId));
  }
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    messageQueued: {
      prepare: (message: { matchId: string; text: string }) => ({
        payload: { ...message, clientId: nanoid(), createdAt: Date.now() },
      }),
      reducer(state, action: PayloadAction<Omit<UnsentMessage, 'status'>>) {
        state.messages.push({ ...action.payload, status: 'sending' });
      },
    },
    messageRetried: (state, action: PayloadAction<{ clientId: string }>) =>
      setStatus(state, action.payload.clientId, 'sending'),
    messageTimedOut: (state, action: PayloadAction<{ clientId: string }>) =>
      setStatus(state, action.payload.clientId, 'failed'),
    readQueued(state, { payload }: PayloadAction<MessageRead>) {
      state.reads[payload.matchId] = payload.sequenceNumber;
    },
    readConfirmed(state, { payload }: PayloadAction<MessageRead>) {
      if (payload.sequenceNumber >= (state.reads[payload.matchId] ?? Infinity)) {
        delete state.reads[payload.matchId];
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(messageReceived, (state, action) => removeStoredMessages(state, [action.payload]))
      .addCase(syncChat.fulfilled, (state, action) =>
        removeStoredMessages(state, action.payload.messages),
      )
      .addCase(messageRejected, (state, { payload: { clientId, code } }) =>
        setStatus(state, clientId, isTransientCode(code) ? 'failed' : 'rejected'),
      )
      .addCase(matchEnded, (state, { payload: { matchId } }) => {
        state.messages = state.messages.filter(message => message.matchId !== matchId);
        delete state.reads[matchId];
      }),
});

export const { messageQueued, messageRetried, messageTimedOut, readConfirmed } =
  outboxSlice.actions;

/** Marks the messages up to `sequenceNumber` as read, also offline. */
export function markMessagesRead(read: MessageRead): AppThunk {
  return (dispatch, getState, { socket }) => {
    const match = selectMatch(getState(), read.matchId);
    const readerId = getState().session.userId;
    if (match && readerId !== null && read.sequenceNumber > match.readSequenceNumber) {
      dispatch(messagesRead({ ...read, readerId }));
      dispatch(outboxSlice.actions.readQueued(read));
      socket.sendFrame({ type: 'message.read', data: read });
    }
  };
}

export function selectUnsentMessage(state: RootState, clientId: string) {
  return state.outbox.messages.find(message => message.clientId === clientId);
}

export const selectUnsentMessages = createSelector(
  [(state: RootState) => state.outbox.messages, (_: RootState, matchId: string) => matchId],
  (messages, matchId) => messages.filter(message => message.matchId === matchId),
);

export function selectLastUnsentMessage(state: RootState, matchId: string) {
  return selectUnsentMessages(state, matchId).at(-1);
}
