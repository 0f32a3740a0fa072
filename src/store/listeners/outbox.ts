import type { UnknownAction } from '@reduxjs/toolkit';
import { REMEMBER_PERSISTED } from 'redux-remember';
import type { MessageSend } from '../../api/generated/schema';
import { selectHistory } from '../chatsSlice';
import {
  messageAcked,
  messageReceived,
  messageRejected,
  messagesRead,
  socketOpened,
} from '../events';
import { loadMatch, loadMatches } from '../matchThunks';
import {
  selectUnsentMessage,
  messageQueued,
  messageRetried,
  messageTimedOut,
  readConfirmed,
} from '../outboxSlice';
import type { RootState } from '../rootReducer';
import { selectUserId } from '../sessionSlice';
import type { ListenerApi, StartListening } from './listen';

export const ACK_TIMEOUT_MS = 10_000;
/** A storage that hangs delays a message by no more than this. */
const PERSISTENCE_TIMEOUT_MS = 1_000;

function transmitMessage({ extra }: ListenerApi, { matchId, text, clientId }: MessageSend) {
  extra.socket.sendFrame({ type: 'message.send', data: { matchId, text, clientId } });
}

function isPersisted(action: UnknownAction, clientId: string): boolean {
  return (
    action.type === REMEMBER_PERSISTED &&
    selectUnsentMessage(action.payload as RootState, clientId) !== undefined
  );
}

/** Sends the message, and marks it as failed unless the server answers in time. */
async function deliverMessage(listenerApi: ListenerApi, clientId: string) {
  const isSending = (state: RootState) =>
    selectUnsentMessage(state, clientId)?.status === 'sending';
  const message = selectUnsentMessage(listenerApi.getState(), clientId);
  if (!message) {
    return;
  }
  const sentAt = Date.now();
  const answer = listenerApi.condition((_action, state) => !isSending(state), ACK_TIMEOUT_MS);
  transmitMessage(listenerApi, message);
  if (!(await answer)) {
    listenerApi.dispatch(messageTimedOut({ clientId }));
    listenerApi.extra.socket.replaceSocketOpenSince(sentAt);
  }
}

function addReadListeners(startListening: StartListening) {
  startListening({
    actionCreator: messagesRead,
    effect: ({ payload: receipt }, { dispatch, getState }) => {
      if (receipt.readerId === selectUserId(getState())) {
        dispatch(readConfirmed(receipt));
      }
    },
  });

  // The server does not answer a read that it already has.
  startListening({
    actionCreator: loadMatches.fulfilled,
    effect: ({ payload }, { dispatch, getState }) =>
      payload.matches
        .filter(match => match.id in getState().outbox.reads)
        .forEach(match =>
          dispatch(readConfirmed({ matchId: match.id, sequenceNumber: match.readSequenceNumber })),
        ),
  });
}

/** Sends messages and read receipts over the socket, and again after each reconnect. */
export function addOutboxListeners(startListening: StartListening): void {
  addReadListeners(startListening);

  startListening({
    actionCreator: messageQueued,
    effect: async ({ payload: { clientId } }, listenerApi) => {
      await listenerApi.condition(action => isPersisted(action, clientId), PERSISTENCE_TIMEOUT_MS);
      await deliverMessage(listenerApi, clientId);
    },
  });

  startListening({
    actionCreator: messageRetried,
    effect: (action, listenerApi) => deliverMessage(listenerApi, action.payload.clientId),
  });

  startListening({
    actionCreator: socketOpened,
    effect: (_action, listenerApi) => {
      const { messages, reads } = listenerApi.getState().outbox;
      messages
        .filter(message => message.status !== 'rejected')
        .forEach(message => transmitMessage(listenerApi, message));
      Object.entries(reads).forEach(([matchId, sequenceNumber]) =>
        listenerApi.extra.socket.sendFrame({
          type: 'message.read',
          data: { matchId, sequenceNumber },
        }),
      );
    },
  });

  startListening({
    actionCreator: messageAcked,
    effect: ({ payload: ack }, { dispatch, getState }) => {
      const unsent = selectUnsentMessage(getState(), ack.clientId);
      const senderId = selectUserId(getState());
      if (unsent && senderId !== null) {
        const { matchId, text, createdAt: sentAt } = unsent;
        const stored = selectHistory(getState(), matchId).find(({ id }) => id === ack.id);
        dispatch(
          messageReceived(stored ?? { ...ack, matchId, senderId, text, sentAt, readBy: [] }),
        );
      }
    },
  });

  // The match has ended or the partner has deleted the account, and the event was missed.
  startListening({
    actionCreator: messageRejected,
    effect: ({ payload: { clientId } }, { dispatch, getState }) => {
      const unsent = selectUnsentMessage(getState(), clientId);
      if (unsent?.status === 'rejected') {
        void dispatch(loadMatch({ matchId: unsent.matchId, isBlocking: false }));
      }
    },
  });
}
