import type { Match, Message, ReadReceipt } from '../api/generated/schema';

export function getMatchId(userId: string, partnerId: string): string {
  return [userId, partnerId].sort().join('_');
}

export function getLastSequenceNumber(match: Match): number {
  return match.lastMessage?.sequenceNumber ?? 0;
}

export function compareByActivity(first: Match, second: Match): number {
  return second.lastMessageAt - first.lastMessageAt || (first.id < second.id ? 1 : -1);
}

/** Sums the unread messages, plus 1 for each unopened match that has none. */
export function sumBadgeCounts(matches: Match[]): number {
  return matches.reduce((sum, match) => sum + (match.unreadCount || Number(!match.isSeen)), 0);
}

function limitUnreadCount(match: Match): Match {
  const messagesAfterRead = Math.max(getLastSequenceNumber(match) - match.readSequenceNumber, 0);
  return { ...match, unreadCount: Math.min(match.unreadCount, messagesAfterRead) };
}

/** Combines two versions of a match. Either may be the newer one in any of its counters. */
export function mergeMatch(cached: Match | undefined, received: Match): Match {
  if (!cached) {
    return received;
  }
  const isCacheAhead = getLastSequenceNumber(cached) > getLastSequenceNumber(received);
  return limitUnreadCount({
    ...(isCacheAhead ? cached : received),
    partner: cached.partner.status === 'deleted' ? cached.partner : received.partner,
    isSeen: cached.isSeen || received.isSeen,
    readSequenceNumber: Math.max(cached.readSequenceNumber, received.readSequenceNumber),
    partnerReadSequenceNumber: Math.max(
      cached.partnerReadSequenceNumber,
      received.partnerReadSequenceNumber,
    ),
  });
}

export function applyMessage(match: Match, message: Message): Match {
  if (message.sequenceNumber < getLastSequenceNumber(match)) {
    return match;
  }
  const isFromPartner = message.senderId === match.partner.id;
  const isNew = message.sequenceNumber > getLastSequenceNumber(match);
  return limitUnreadCount({
    ...match,
    lastMessage: message,
    lastMessageAt: message.sentAt,
    unreadCount: match.unreadCount + Number(isNew && isFromPartner),
    isSeen: match.isSeen || !isFromPartner,
  });
}

export function applyReadReceipt(match: Match, { readerId, sequenceNumber }: ReadReceipt): Match {
  return mergeMatch(
    match,
    readerId === match.partner.id
      ? { ...match, partnerReadSequenceNumber: sequenceNumber }
      : { ...match, readSequenceNumber: sequenceNumber, isSeen: true },
  );
}
