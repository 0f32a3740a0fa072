import { createAction } from '@reduxjs/toolkit';
import type {
  Match,
  Message,
  MessageAck,
  MessageRejection,
  OwnProfile,
  ReadReceipt,
  ServerFrame,
  SwipeInput,
} from '../api/generated/schema';

// The actions that several slices handle.

/** `profile` is undefined when the own profile could not be loaded. */
export const sessionStarted = createAction<{ userId: string; profile?: OwnProfile | null }>(
  'session/started',
);
/** Ends the session and keeps the account's data for its next log-in. */
export const sessionExpired = createAction('session/expired');
/** Ends the session and erases the account's data. */
export const sessionEnded = createAction('session/ended');

export const profileSwiped = createAction<SwipeInput>('profile/swiped');
export const passUndone = createAction<string>('profile/passUndone');
/** The profile with this id was reported, blocked or unmatched. */
export const profileHidden = createAction<string>('profile/hidden');

export const socketOpened = createAction('socket/opened');
export const matchCreated = createAction<Match>('match/created');
export const matchUpdated = createAction<Match>('match/updated');
/** `isLocal` is set when the member ended the match on this device. */
export const matchEnded = createAction<{ matchId: string; isLocal?: boolean }>('match/ended');
export const messageReceived = createAction<Message>('message/received');
export const messageAcked = createAction<MessageAck>('message/acked');
export const messageRejected = createAction<MessageRejection>('message/rejected');
export const messagesRead = createAction<ReadReceipt>('message/read');

export function toFrameAction(frame: ServerFrame) {
  switch (frame.type) {
    case 'match.new':
      return matchCreated(frame.data);
    case 'match.updated':
      return matchUpdated(frame.data);
    case 'match.unmatched':
      return matchEnded(frame.data);
    case 'message.new':
      return messageReceived(frame.data);
    case 'message.ack':
      return messageAcked(frame.data);
    case 'message.rejected':
      return messageRejected(frame.data);
    case 'message.read':
      return messagesRead(frame.data);
    default:
      // A later server release may send further types.
      return null;
  }
}
