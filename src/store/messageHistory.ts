import type { Message } from '../api/generated/schema';
import type { MessageQuery } from '../api/resources/matches';

export const MESSAGE_PAGE_SIZE = 50;
/** The largest page. A longer gap is not filled: the history restarts at the newest page. */
const MAX_GAP_LENGTH = 100;

// A history is the cached messages of one match, ordered by `sequenceNumber`. It may have gaps.

function getLastNumber(history: Message[]): number {
  return history.at(-1)?.sequenceNumber ?? 0;
}

/** `additions` must be in order. */
export function mergeMessages(history: Message[], additions: Message[]): Message[] {
  if ((additions[0]?.sequenceNumber ?? Infinity) > getLastNumber(history)) {
    return history.concat(additions);
  }
  const addedNumbers = new Set(additions.map(message => message.sequenceNumber));
  return history
    .filter(message => !addedNumbers.has(message.sequenceNumber))
    .concat(additions)
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

/** Returns the last `sequenceNumber` before the first gap, or 0 for an empty history. */
export function getContiguousEnd(history: Message[]): number {
  const lastNumber = getLastNumber(history);
  if (history[0]?.sequenceNumber === lastNumber - history.length + 1) {
    return lastNumber;
  }
  const beforeGap = history.find(
    (message, index) => history[index + 1]?.sequenceNumber !== message.sequenceNumber + 1,
  );
  return beforeGap?.sequenceNumber ?? 0;
}

export function hasOlderMessages(history: Message[]): boolean {
  return (history[0]?.sequenceNumber ?? 1) > 1;
}

/** Returns the query for what `history` lacks up to `lastSequenceNumber`, or null if nothing. */
export function getMissingQuery(history: Message[], lastSequenceNumber: number) {
  const contiguousEnd = getContiguousEnd(history);
  const newestNumber = Math.max(lastSequenceNumber, getLastNumber(history));
  const missingCount = newestNumber - contiguousEnd;
  const newestPage: MessageQuery = { limit: MESSAGE_PAGE_SIZE };

  if (missingCount === 0) {
    return hasOlderMessages(history) && history.length < MESSAGE_PAGE_SIZE ? newestPage : null;
  }
  return history.length === 0 || missingCount > MAX_GAP_LENGTH
    ? newestPage
    : { after: contiguousEnd, limit: MAX_GAP_LENGTH };
}

/** Adds the newest page, and drops older messages that a gap separates from it. */
export function mergeNewestPage(history: Message[], page: Message[]): Message[] {
  const pageStart = page[0]?.sequenceNumber ?? 1;
  const isContiguous = getContiguousEnd(history) >= pageStart - 1;
  return mergeMessages(
    isContiguous ? history : history.filter(message => message.sequenceNumber >= pageStart),
    page,
  );
}
