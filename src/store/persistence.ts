import { rememberEnhancer } from 'redux-remember';
import type { Services } from '../services/types';
import { DECK_CAPACITY } from './deckSlice';
import { LIKE_PAGE_SIZE } from './inboundLikesSlice';
import { compareByActivity, sumBadgeCounts } from './matchRules';
import { MESSAGE_PAGE_SIZE } from './messageHistory';
import { getInitialState, type RootState } from './rootReducer';

/** Raise it when a stored shape changes, and convert the earlier records in `parseRecord`. */
const STORAGE_VERSION = 1;
const STORED_MATCH_COUNT = 100;
const STORED_CHAT_COUNT = 20;

type SliceName = keyof RootState;
type StoredRecord = { version: number; userId: string | null; state: object };

function selectStoredMatches(state: RootState['matches']): Partial<RootState['matches']> {
  const matches = Object.values(state.byId).sort(compareByActivity);
  const omittedMatches = matches.splice(STORED_MATCH_COUNT);
  return {
    byId: Object.fromEntries(matches.map(match => [match.id, match])),
    oldestListedAt: state.oldestListedAt,
    uncachedBadgeCount: state.uncachedBadgeCount + sumBadgeCounts(omittedMatches),
    endedIds: Object.fromEntries(Object.entries(state.endedIds).slice(-STORED_MATCH_COUNT)),
  };
}

function selectStoredChats({ histories }: RootState['chats']): Partial<RootState['chats']> {
  const recentHistories = Object.entries(histories)
    .sort(([, first], [, second]) => (second.at(-1)?.sentAt ?? 0) - (first.at(-1)?.sentAt ?? 0))
    .slice(0, STORED_CHAT_COUNT)
    .map(([matchId, history]) => [matchId, history.slice(-MESSAGE_PAGE_SIZE)] as const);
  return { histories: Object.fromEntries(recentHistories) };
}

/** What survives a restart, by slice. Every other field starts at its initial value. */
const persistedSlices: {
  [Name in SliceName]?: (state: RootState[Name]) => Partial<RootState[Name]>;
} = {
  device: ({ languagePreference }) => ({ languagePreference }),
  session: ({ userId, isDeletionUnconfirmed }) => ({ userId, isDeletionUnconfirmed }),
  account: ({ account }) => ({ account }),
  ownProfile: ({ profile, isKnown }) => ({ profile, isKnown }),
  communities: ({ communities, isKnown }) => ({ communities, isKnown }),
  filter: ({ filter }) => ({ filter }),
  deck: ({ cards, passedCards, restoredProfileIds, hasSeenLikeNotice }) => ({
    cards: cards.slice(0, DECK_CAPACITY),
    passedCards,
    restoredProfileIds,
    hasSeenLikeNotice,
  }),
  inboundLikes: ({ suggestions, totalCount }) => ({
    suggestions: suggestions.slice(0, LIKE_PAGE_SIZE),
    totalCount,
  }),
  viewedProfiles: ({ suggestions }) => ({ suggestions }),
  writeQueue: ({ writes, answeredProfileIds }) => ({
    writes,
    answeredProfileIds: Object.fromEntries(
      writes
        .filter(({ profileId }) => answeredProfileIds[profileId])
        .map(({ profileId }) => [profileId, true]),
    ),
  }),
  matches: selectStoredMatches,
  announcements: ({ celebrationMatchIds, announcedMatchIds }) => ({
    celebrationMatchIds,
    announcedMatchIds,
  }),
  chats: selectStoredChats,
  outbox: ({ messages, reads }) => ({
    // No timer awaits the ack after a restart, so `sending` would never end.
    messages: messages.map(message =>
      message.status === 'sending' ? { ...message, status: 'failed' } : message,
    ),
    reads,
  }),
  chatDrafts: drafts => drafts,
  profileDraft: ({ draft }) => ({ draft }),
};

function selectStoredState<Name extends SliceName>(name: Name, state: RootState[Name]): object {
  return persistedSlices[name]?.(state) ?? {};
}

/** Returns null for a damaged record, or one of a later release, so that the others still load. */
function parseRecord(text: string): StoredRecord | null {
  try {
    const record = JSON.parse(text) as StoredRecord;
    return record.version === STORAGE_VERSION ? record : null;
  } catch {
    return null;
  }
}

/**
 * Stores each persisted slice under its own key. The keys are not written atomically, so each
 * record names its account, and one that differs from the session's is discarded on load.
 */
export function createPersistenceEnhancer(
  { storage, crashReporter }: Services,
  getUserId: () => string | null,
) {
  const initialState = getInitialState();
  const userIdsBySlice = new Map<SliceName, string | null>();

  return rememberEnhancer(storage, Object.keys(persistedSlices), {
    prefix: 'store.',
    errorHandler: error => crashReporter.recordError(error),

    serialize(sliceState: RootState[SliceName], key) {
      const state = selectStoredState(key as SliceName, sliceState);
      const record: StoredRecord = { version: STORAGE_VERSION, userId: getUserId(), state };
      return JSON.stringify(record);
    },

    unserialize(text: string, key) {
      const record = parseRecord(text);
      userIdsBySlice.set(key as SliceName, record?.userId ?? null);
      return { ...initialState[key as SliceName], ...record?.state };
    },

    migrate(state: RootState) {
      const foreignSlices = [...userIdsBySlice]
        .filter(([name, userId]) => name !== 'device' && userId !== state.session.userId)
        .map(([name]) => [name, initialState[name]]);
      return { ...state, ...Object.fromEntries(foreignSlices) };
    },
  });
}
