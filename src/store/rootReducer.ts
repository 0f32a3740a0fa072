import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { accountSlice } from './accountSlice';
import { announcementsSlice } from './announcementsSlice';
import { chatDraftsSlice } from './chatDraftsSlice';
import { chatsSlice } from './chatsSlice';
import { communitiesSlice } from './communitiesSlice';
import { deckSlice } from './deckSlice';
import { deviceSlice } from './deviceSlice';
import { sessionEnded, sessionExpired, sessionStarted } from './events';
import { filterSlice } from './filterSlice';
import { inboundLikesSlice } from './inboundLikesSlice';
import { matchesSlice } from './matchesSlice';
import { outboxSlice } from './outboxSlice';
import { ownProfileSlice } from './ownProfileSlice';
import { profileDraftSlice } from './profileDraftSlice';
import { sessionSlice } from './sessionSlice';
import { viewedProfilesSlice } from './viewedProfilesSlice';
import { writeQueueSlice } from './writeQueueSlice';

const reduceSlices = combineSlices(
  accountSlice,
  announcementsSlice,
  chatDraftsSlice,
  chatsSlice,
  communitiesSlice,
  deckSlice,
  deviceSlice,
  filterSlice,
  inboundLikesSlice,
  matchesSlice,
  outboxSlice,
  ownProfileSlice,
  profileDraftSlice,
  sessionSlice,
  viewedProfilesSlice,
  writeQueueSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

function erasesAccountData({ session }: RootState, action: UnknownAction): boolean {
  if (sessionStarted.match(action)) {
    return action.payload.userId !== session.userId;
  }
  // A deletion ends the session on the server, and its own response can be late or lost.
  return (
    sessionEnded.match(action) || (sessionExpired.match(action) && session.isDeletionUnconfirmed)
  );
}

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const isErased = state !== undefined && erasesAccountData(state, action);
  return reduceSlices(isErased ? { device: state.device } : state, action);
}

export function getInitialState(): RootState {
  return rootReducer(undefined, { type: 'store/initialized' });
}
