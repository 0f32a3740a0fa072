import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import type { Match, MatchPage } from '../api/generated/schema';
import { matchCreated, matchEnded, matchUpdated, messageReceived, messagesRead } from './events';
import { failLoad, finishLoad, idleLoad, startLoad, type LoadState } from './loadState';
import { applyMessage, applyReadReceipt, mergeMatch, sumBadgeCounts } from './matchRules';
import {
  loadMatch,
  loadMatches,
  loadMoreMatches,
  searchMatches,
  type LoadedMatchPage,
} from './matchThunks';
import { sendQueuedWrite } from './writeQueueSlice';

type MatchesState = {
  byId: Record<string, Match>;
  /** The list ends at this `lastMessageAt`. A search can add older matches to `byId`. */
  oldestListedAt: number;
  nextCursor: string | null;
  isLastPageLoaded: boolean;
  /** The part of the tab badge that belongs to matches outside `byId`. */
  uncachedBadgeCount: number;
  /** A response that was computed before a match ended must not bring it back. */
  endedIds: Record<string, 'local' | 'remote'>;
  load: LoadState;
  search: { partnerName: string; matchIds: string[]; nextCursor: string | null; load: LoadState };
};

const initialState: MatchesState = {
  byId: {},
  oldestListedAt: 0,
  nextCursor: null,
  isLastPageLoaded: false,
  uncachedBadgeCount: 0,
  endedIds: {},
  load: idleLoad,
  search: { partnerName: '', matchIds: [], nextCursor: null, load: idleLoad },
};

function upsertMatch(state: MatchesState, match: Match) {
  if (!state.endedIds[match.id]) {
    state.byId[match.id] = mergeMatch(state.byId[match.id], match);
  }
}

/** Adds a match whose badge count `uncachedBadgeCount` includes unless it is cached. */
function upsertExistingMatch(state: MatchesState, match: Match) {
  if (!state.byId[match.id]) {
    state.uncachedBadgeCount = Math.max(state.uncachedBadgeCount - sumBadgeCounts([match]), 0);
  }
  upsertMatch(state, match);
}

function applyPage(state: MatchesState, page: LoadedMatchPage) {
  // Reading the previous state instead of the draft avoids a proxy for each cached match.
  const previousMatches = Object.values((original(state) ?? state).byId);
  const coveredIds = new Set([...page.matches.map(({ id }) => id), ...page.missingMatchIds]);
  const otherMatches = previousMatches.filter(({ id }) => !coveredIds.has(id));
  const cachedBadgeCount = sumBadgeCounts([...page.matches, ...otherMatches]);
  state.uncachedBadgeCount = state.isLastPageLoaded
    ? 0
    : Math.max(page.badgeCount - cachedBadgeCount, 0);

  page.missingMatchIds.forEach(matchId => delete state.byId[matchId]);
  page.matches.forEach(match => upsertMatch(state, match));
}

function setListEnd(state: MatchesState, { matches, nextCursor }: MatchPage) {
  state.nextCursor = nextCursor;
  state.isLastPageLoaded = nextCursor === null;
  state.oldestListedAt = nextCursor === null ? 0 : (matches.at(-1)?.lastMessageAt ?? 0);
}

/** Reports whether the pages that are already loaded continue the first page without a gap. */
function continuesIntoLoadedPages(state: MatchesState, { matches, nextCursor }: MatchPage) {
  const lastMatch = matches.at(-1);
  return (
    nextCursor !== null &&
    lastMatch !== undefined &&
    (state.nextCursor !== null || state.isLastPageLoaded) &&
    lastMatch.lastMessageAt > state.oldestListedAt &&
    lastMatch.lastMessageAt === state.byId[lastMatch.id]?.lastMessageAt
  );
}

export const matchesSlice = createSlice({
  name: 'matches',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(loadMatches.fulfilled, (state, action) => {
        // A superseded page is still newer than the cache while its successor is loading.
        if (finishLoad(state, action) || state.load.status === 'loading') {
          if (action.meta.arg.restartsPaging || !continuesIntoLoadedPages(state, action.payload)) {
            setListEnd(state, action.payload);
          }
          applyPage(state, action.payload);
        }
      })
      .addCase(loadMoreMatches.fulfilled, (state, action) => {
        finishLoad(state, action);
        if (action.payload.cursor === state.nextCursor) {
          setListEnd(state, action.payload);
          applyPage(state, action.payload);
        }
      })
      .addCase(searchMatches.pending, ({ search }, action) => {
        const { partnerName, cursor } = action.meta.arg;
        if (cursor === undefined) {
          Object.assign(search, { partnerName, matchIds: [], nextCursor: null });
        }
        startLoad(search, action);
      })
      .addCase(searchMatches.rejected, ({ search }, action) => failLoad(search, action))
      .addCase(searchMatches.fulfilled, (state, action) => {
        if (finishLoad(state.search, action)) {
          action.payload.matches.forEach(match => upsertExistingMatch(state, match));
          state.search.matchIds.push(...action.payload.matches.map(({ id }) => id));
          state.search.nextCursor = action.payload.nextCursor;
        }
      })
      .addCase(sendQueuedWrite.fulfilled, (state, { payload: match }) => {
        if (match !== null) {
          upsertMatch(state, match);
        }
      })
      .addCase(matchCreated, (state, action) => upsertMatch(state, action.payload))
      .addCase(matchEnded, (state, { payload: { matchId, isLocal } }) => {
        delete state.byId[matchId];
        state.endedIds[matchId] ??= isLocal ? 'local' : 'remote';
      })
      .addCase(messageReceived, ({ byId }, { payload: message }) => {
        const match = byId[message.matchId];
        if (match) {
          byId[match.id] = applyMessage(match, message);
        }
      })
      .addCase(messagesRead, ({ byId }, { payload: receipt }) => {
        const match = byId[receipt.matchId];
        if (match) {
          byId[match.id] = applyReadReceipt(match, receipt);
        }
      })
      .addMatcher(isAnyOf(loadMatch.fulfilled, matchUpdated), (state, action) =>
        upsertExistingMatch(state, action.payload),
      )
      .addMatcher(isAnyOf(loadMatches.pending, loadMoreMatches.pending), startLoad)
      .addMatcher(isAnyOf(loadMatches.rejected, loadMoreMatches.rejected), failLoad),
});
