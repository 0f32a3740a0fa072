import { isAnyOf } from '@reduxjs/toolkit';
import { isRefusal, isTransient } from '../../api/failure';
import { getBackoffDelayMs } from '../../utils/backoff';
import { matchEnded } from '../events';
import { selectListedMatches } from '../matchSelectors';
import { loadMatch, loadMatches, loadMoreMatches } from '../matchThunks';
import { selectIsSignedIn } from '../sessionSlice';
import { selectIsActive, type StartListening } from './listen';

export function addMatchListeners(startListening: StartListening): void {
  // An empty list cannot be scrolled, so nothing else would load its next page.
  startListening({
    matcher: isAnyOf(loadMatches.fulfilled, loadMoreMatches.fulfilled, matchEnded),
    effect: (_action, { dispatch, getState }) => {
      if (selectListedMatches(getState()).length === 0) {
        void dispatch(loadMoreMatches());
      }
    },
  });

  // A match that a page lacks has probably ended. Only a 404 erases its chat and its draft.
  startListening({
    actionCreator: loadMatches.fulfilled,
    effect: ({ payload }, { dispatch }) =>
      payload.missingMatchIds.forEach(matchId =>
        dispatch(loadMatch({ matchId, isBlocking: false })),
      ),
  });

  startListening({
    actionCreator: loadMatch.rejected,
    effect: ({ error, meta }, { dispatch }) => {
      if (isRefusal(error, 'not_found')) {
        dispatch(matchEnded({ matchId: meta.arg.matchId }));
      }
    },
  });

  // Retries a failed load with backoff. Unsubscribing keeps its failures from starting more loops.
  startListening({
    actionCreator: loadMatches.rejected,
    effect: async (_action, listenerApi) => {
      listenerApi.unsubscribe();
      for (let failureCount = 1; ; failureCount++) {
        await listenerApi.delay(getBackoffDelayMs(failureCount));
        const state = listenerApi.getState();
        const { load } = state.matches;
        const isDue =
          load.status === 'failed' &&
          load.failure.kind !== 'cancelled' &&
          isTransient(load.failure);
        if (!isDue || !selectIsSignedIn(state) || !selectIsActive(state)) {
          break;
        }
        await listenerApi.dispatch(loadMatches({ isBlocking: false }));
      }
      listenerApi.subscribe();
    },
  });
}
