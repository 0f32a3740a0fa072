import { isRefusal, isTransient } from '../../api/failure';
import { getBackoffDelayMs } from '../../utils/backoff';
import { chatOpened, selectHistory, syncChat } from '../chatsSlice';
import { matchEnded, messageReceived, socketOpened } from '../events';
import { getLastSequenceNumber } from '../matchRules';
import { selectListedMatches, selectMatch } from '../matchSelectors';
import { loadMatch, loadMatches } from '../matchThunks';
import { selectIsSignedIn } from '../sessionSlice';
import { selectIsActive, type ListenerApi, type StartListening } from './listen';

/** The chats of this many matches are loaded ahead, so that they open at once and offline. */
const PREFETCHED_CHAT_COUNT = 10;

function syncInBackground({ dispatch }: ListenerApi, matchId: string) {
  void dispatch(syncChat({ matchId, isBlocking: false }));
}

function addSyncListeners(startListening: StartListening) {
  startListening({
    actionCreator: loadMatches.fulfilled,
    effect: (_action, listenerApi) =>
      selectListedMatches(listenerApi.getState())
        .slice(0, PREFETCHED_CHAT_COUNT)
        .forEach(match => syncInBackground(listenerApi, match.id)),
  });

  startListening({
    actionCreator: loadMatch.fulfilled,
    effect: (action, listenerApi) => syncInBackground(listenerApi, action.payload.id),
  });

  startListening({
    actionCreator: syncChat.fulfilled,
    effect: (action, listenerApi) => {
      const { matchId } = action.meta.arg;
      const previousHistory = selectHistory(listenerApi.getOriginalState(), matchId);
      if (selectHistory(listenerApi.getState(), matchId).length !== previousHistory.length) {
        syncInBackground(listenerApi, matchId);
      }
    },
  });

  startListening({
    actionCreator: syncChat.rejected,
    effect: async ({ error, meta: { arg } }, listenerApi) => {
      const getSync = () => listenerApi.getState().chats.requests[arg.matchId]?.sync;
      const failedSync = getSync();
      if (isRefusal(error, 'not_found')) {
        listenerApi.dispatch(matchEnded({ matchId: arg.matchId }));
      } else if (failedSync && isTransient(error)) {
        await listenerApi.delay(getBackoffDelayMs(failedSync.failureCount));
        const state = listenerApi.getState();
        if (getSync() === failedSync && selectIsSignedIn(state) && selectIsActive(state)) {
          syncInBackground(listenerApi, arg.matchId);
        }
      }
    },
  });
}

/** Keeps the chats complete when socket events were missed. */
export function addChatListeners(startListening: StartListening): void {
  addSyncListeners(startListening);

  startListening({
    actionCreator: chatOpened,
    effect: ({ payload: matchId }, { dispatch, getState }) => {
      const isBlocking = selectHistory(getState(), matchId).length === 0;
      void dispatch(loadMatch({ matchId, isBlocking: !selectMatch(getState(), matchId) }));
      void dispatch(syncChat({ matchId, isBlocking }));
    },
  });

  startListening({
    actionCreator: socketOpened,
    effect: (_action, { dispatch, getState }) => {
      const matchId = getState().chats.openMatchId;
      if (matchId !== null) {
        void dispatch(loadMatch({ matchId, isBlocking: false }));
      }
    },
  });

  startListening({
    actionCreator: messageReceived,
    effect: ({ payload: { matchId, sequenceNumber } }, listenerApi) => {
      const match = selectMatch(listenerApi.getOriginalState(), matchId);
      if (!match || sequenceNumber > getLastSequenceNumber(match) + 1) {
        // Only the server knows the unread count after a gap.
        void listenerApi.dispatch(loadMatches({ isBlocking: false }));
      }
      syncInBackground(listenerApi, matchId);
    },
  });
}
