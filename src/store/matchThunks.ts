import type { MatchPage } from '../api/generated/schema';
import type { LoadOptions } from './loadState';
import type { RootState } from './rootReducer';
import { createApiThunk, type AppThunk } from './thunks';

export const MATCH_PAGE_SIZE = 50;

export type LoadedMatchPage = MatchPage & {
  /** The cached matches that this page would hold if they were still active. */
  missingMatchIds: string[];
};

/**
 * Compares `page` with the cache as it was before the request, so that a match that the socket
 * delivered meanwhile does not count as missing.
 */
function addMissingMatchIds(
  page: MatchPage,
  cache: RootState['matches'],
  newerThanPage: number,
): LoadedMatchPage {
  const pageIds = new Set(page.matches.map(({ id }) => id));
  const olderThanPage = page.nextCursor === null ? 0 : (page.matches.at(-1)?.lastMessageAt ?? 0);
  const missingMatchIds = Object.values(cache.byId)
    .filter(({ lastMessageAt }) => lastMessageAt > olderThanPage && lastMessageAt < newerThanPage)
    .map(({ id }) => id)
    .filter(id => !pageIds.has(id));
  return { ...page, missingMatchIds };
}

/** Loads the first page. The pages after it stay loaded unless `restartsPaging` is set. */
export const loadMatches = createApiThunk(
  'matches/load',
  async (
    { isBlocking }: LoadOptions & { restartsPaging?: boolean },
    { getState, extra: { api } },
  ): Promise<LoadedMatchPage> => {
    const cache = getState().matches;
    const page = await api.matches.listMatches({ limit: MATCH_PAGE_SIZE }, { isBlocking });
    return addMissingMatchIds(page, cache, Infinity);
  },
);

export const loadMoreMatches = createApiThunk(
  'matches/loadMore',
  async (_: void, { getState, extra: { api } }): Promise<LoadedMatchPage & { cursor?: string }> => {
    const cache = getState().matches;
    const cursor = cache.nextCursor ?? undefined;
    const page = await api.matches.listMatches({ limit: MATCH_PAGE_SIZE, cursor });
    return { ...addMissingMatchIds(page, cache, cache.oldestListedAt), cursor };
  },
  ({ matches }) => matches.nextCursor !== null && matches.load.status !== 'loading',
);

export const loadMatch = createApiThunk(
  'matches/loadOne',
  ({ matchId, isBlocking }: LoadOptions & { matchId: string }, { extra: { api } }) =>
    api.matches.getMatch(matchId, { isBlocking }),
);

export const searchMatches = createApiThunk(
  'matches/search',
  (query: { partnerName: string; cursor?: string }, { extra: { api }, signal }) =>
    api.matches.listMatches({ ...query, limit: MATCH_PAGE_SIZE }, { signal }),
);

export function searchMoreMatches(partnerName: string): AppThunk {
  return (dispatch, getState) => {
    const { search } = getState().matches;
    const isCurrent = search.partnerName === partnerName && search.load.status !== 'loading';
    if (isCurrent && search.nextCursor !== null) {
      void dispatch(searchMatches({ partnerName, cursor: search.nextCursor }));
    }
  };
}
