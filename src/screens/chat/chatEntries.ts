import { isSameDay } from 'date-fns/isSameDay';
import type { Match, Message } from '../../api/generated/schema';
import type { UnsentMessage } from '../../store';

export type ChatEntry = Message | UnsentMessage;

export type DeliveryStatus = 'sending' | 'failed' | 'sent' | 'read';

/** What a bubble shows. Every field is a primitive, so that an unchanged bubble does not render. */
export type BubbleModel = {
  clientId: string;
  text: string;
  sentAt: number;
  /** Null for a message of the partner. */
  status: DeliveryStatus | null;
  startsDay: boolean;
  endsGroup: boolean;
};

const GROUP_INTERVAL_MS = 5 * 60_000;

function isStored(entry: ChatEntry): entry is Message {
  return 'sequenceNumber' in entry;
}

function getTime(entry: ChatEntry): number {
  return isStored(entry) ? entry.sentAt : entry.createdAt;
}

export function isOwnEntry(entry: ChatEntry, partnerId: string): boolean {
  return !isStored(entry) || entry.senderId !== partnerId;
}

/** The key of an own message stays the same when the server stores it. */
export function getEntryKey(entry: ChatEntry, partnerId: string): string {
  return `${isOwnEntry(entry, partnerId) ? 'own' : 'partner'}:${entry.clientId}`;
}

function getStatus(entry: ChatEntry, match: Match): DeliveryStatus | null {
  if (!isStored(entry)) {
    return entry.status === 'sending' ? 'sending' : 'failed';
  }
  if (entry.senderId === match.partner.id) {
    return null;
  }
  return entry.sequenceNumber <= match.partnerReadSequenceNumber ? 'read' : 'sent';
}

/**
 * A group is a run of messages of one sender with one status, without a pause. A failed message
 * stands alone, because each one has its own retry.
 */
export function createBubbleModel(
  entry: ChatEntry,
  { previous, next }: { previous?: ChatEntry; next?: ChatEntry },
  match: Match,
): BubbleModel {
  const sentAt = getTime(entry);
  const status = getStatus(entry, match);
  const isFirstOfChat = !isStored(entry) || entry.sequenceNumber === 1;
  const continuesInNext =
    next !== undefined &&
    status !== 'failed' &&
    getStatus(next, match) === status &&
    getTime(next) - sentAt <= GROUP_INTERVAL_MS &&
    isSameDay(getTime(next), sentAt);
  return {
    clientId: entry.clientId,
    text: entry.text,
    sentAt,
    status,
    startsDay: previous ? !isSameDay(getTime(previous), sentAt) : isFirstOfChat,
    endsGroup: !continuesInNext,
  };
}
