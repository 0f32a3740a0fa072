import { createSelector } from '@reduxjs/toolkit';
import type { Match } from '../api/generated/schema';
import { getContentStatus } from './loadState';
import { compareByActivity, sumBadgeCounts } from './matchRules';
import type { RootState } from './rootReducer';

export function selectMatch(state: RootState, matchId: string): Match | undefined {
  return state.matches.byId[matchId];
}

export function selectHasMatchEnded(state: RootState, matchId: string): boolean {
  return matchId in state.matches.endedIds;
}

/** Every cached match, newest activity first. */
export const selectCachedMatches = createSelector(
  [(state: RootState) => state.matches.byId],
  byId => Object.values(byId).sort(compareByActivity),
);

/** The matches of the loaded pages, newest activity first. */
export const selectListedMatches = createSelector(
  [selectCachedMatches, (state: RootState) => state.matches.oldestListedAt],
  (matches, oldestListedAt) => matches.filter(match => match.lastMessageAt >= oldestListedAt),
);

export const selectMatchBadgeCount = createSelector(
  [selectCachedMatches, (state: RootState) => state.matches.uncachedBadgeCount],
  (matches, uncachedBadgeCount) => sumBadgeCounts(matches) + uncachedBadgeCount,
);

export function selectMatchesStatus(state: RootState) {
  return getContentStatus({
    hasItems: selectListedMatches(state).length > 0,
    isComplete: state.matches.isLastPageLoaded,
    load: state.matches.load,
    isOnline: state.device.isOnline,
  });
}
