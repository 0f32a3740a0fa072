import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isRefusal } from '../api/failure';
import type { Suggestion } from '../api/generated/schema';
import { matchUpdated } from './events';
import {
  failLoad,
  finishLoad,
  getContentStatus,
  idleLoad,
  startLoad,
  type ContentStatus,
  type LoadOptions,
  type LoadState,
} from './loadState';
import type { RootState } from './rootReducer';
import { findSuggestion, omitSuggestion } from './suggestions';
import { createApiThunk, type AppThunk } from './thunks';

const CACHE_CAPACITY = 50;

type ViewedProfilesState = {
  /** Most recently viewed first. */
  suggestions: Suggestion[];
  requests: Record<string, { load: LoadState }>;
};

const initialState: ViewedProfilesState = { suggestions: [], requests: {} };

export const loadProfile = createApiThunk(
  'viewedProfiles/load',
  ({ profileId, isBlocking }: LoadOptions & { profileId: string }, { extra: { api } }) =>
    api.profiles.getProfile(profileId, { isBlocking }),
);

function getRequest(state: ViewedProfilesState, profileId: string) {
  state.requests[profileId] ??= { load: idleLoad };
  return state.requests[profileId];
}

function cacheSuggestion(state: ViewedProfilesState, suggestion: Suggestion) {
  const others = omitSuggestion(state.suggestions, suggestion.profile.id);
  state.suggestions = [suggestion, ...others].slice(0, CACHE_CAPACITY);
}

export const viewedProfilesSlice = createSlice({
  name: 'viewedProfiles',
  initialState,
  reducers: {
    profileViewed: (state, action: PayloadAction<Suggestion>) =>
      cacheSuggestion(state, action.payload),
  },
  extraReducers: builder =>
    builder
      .addCase(loadProfile.pending, (state, action) =>
        startLoad(getRequest(state, action.meta.arg.profileId), action),
      )
      .addCase(loadProfile.rejected, (state, action) => {
        const { profileId } = action.meta.arg;
        failLoad(getRequest(state, profileId), action);
        if (isRefusal(action.error, 'not_found')) {
          state.suggestions = omitSuggestion(state.suggestions, profileId);
        }
      })
      .addCase(loadProfile.fulfilled, (state, action) => {
        if (finishLoad(getRequest(state, action.meta.arg.profileId), action)) {
          cacheSuggestion(state, action.payload);
        }
      })
      .addCase(matchUpdated, (state, { payload: { partner } }) => {
        if (partner.status === 'deleted') {
          state.suggestions = omitSuggestion(state.suggestions, partner.id);
        }
      }),
});

/** Keeps a profile available after it leaves the deck. Returns false unless it is cached. */
export function retainProfile(profileId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const cached = selectSuggestion(getState(), profileId);
    if (cached) {
      dispatch(viewedProfilesSlice.actions.profileViewed(cached));
    }
    return cached !== undefined;
  };
}

/** Loads the current version of a profile, as a blocking call unless there is one to show. */
export function openProfile(profileId: string): AppThunk {
  return dispatch => {
    const isCached = dispatch(retainProfile(profileId));
    void dispatch(loadProfile({ profileId, isBlocking: !isCached }));
  };
}

function selectLoad(state: RootState, profileId: string): LoadState {
  return state.viewedProfiles.requests[profileId]?.load ?? idleLoad;
}

function selectIsUnavailable(state: RootState, profileId: string): boolean {
  const load = selectLoad(state, profileId);
  return load.status === 'failed' && isRefusal(load.failure, 'not_found');
}

export function selectSuggestion(state: RootState, profileId: string): Suggestion | undefined {
  if (selectIsUnavailable(state, profileId)) {
    return undefined;
  }
  return (
    findSuggestion(state.viewedProfiles.suggestions, profileId) ??
    findSuggestion(state.deck.cards, profileId) ??
    findSuggestion(state.inboundLikes.suggestions, profileId)
  );
}

/** `empty` means that the profile is no longer available. */
export function selectProfileStatus(state: RootState, profileId: string): ContentStatus {
  if (selectIsUnavailable(state, profileId)) {
    return 'empty';
  }
  return getContentStatus({
    hasItems: selectSuggestion(state, profileId) !== undefined,
    isComplete: false,
    load: selectLoad(state, profileId),
    isOnline: state.device.isOnline,
  });
}
