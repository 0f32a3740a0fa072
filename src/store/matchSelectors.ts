import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Match, MatchPartner } from '../api/generated/schema';
import { foldText } from '../utils/foldText';
import { getContentStatus, idleLoad, type ContentStatus } from './loadState';
import { compareByActivity, sumBadgeCounts } from './matchRules';
import type { RootState } from './rootReducer';

export function selectMatch(state: RootState, matchId: string): Match | undefined {
  return state.matches.byId[matchId];
}

/** Returns where the match was ended, or undefined unless it has ended. */
export function selectMatchEnd(state: RootState, matchId: string) {
  return state.matches.endedIds[matchId];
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

const getFoldedName = weakMapMemoize((partner: MatchPartner) => foldText(partner.name));

/** The cached matches whose partner has `partnerName` in the name, or that the server found. */
export const selectFoundMatches = createSelector(
  [
    selectCachedMatches,
    (state: RootState) => state.matches.search,
    (_: RootState, partnerName: string) => partnerName,
  ],
  (matches, search, partnerName) => {
    const foundIds = new Set(search.partnerName === partnerName ? search.matchIds : []);
    const foldedName = foldText(partnerName) || partnerName;
    return matches.filter(
      ({ id, partner }) => foundIds.has(id) || getFoldedName(partner).includes(foldedName),
    );
  },
);

/** Offline, and when every match is cached, a search needs no request. */
export function selectIsServerSearchNeeded({ matches, device }: RootState): boolean {
  return device.isOnline && !matches.isLastPageLoaded;
}

export function selectSearchStatus(state: RootState, partnerName: string): ContentStatus {
  const { search } = state.matches;
  const isServerSearchNeeded = selectIsServerSearchNeeded(state);
  const load = isServerSearchNeeded && search.partnerName === partnerName ? search.load : idleLoad;
  return getContentStatus({
    hasItems: selectFoundMatches(state, partnerName).length > 0,
    isComplete: !isServerSearchNeeded || load.status === 'loaded',
    load,
    isOnline: true,
  });
}
