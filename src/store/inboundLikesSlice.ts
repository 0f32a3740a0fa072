import { createSlice } from '@reduxjs/toolkit';
import type { InboundLikePage, Suggestion } from '../api/generated/schema';
import { profileHidden, profileSwiped } from './events';
import {
  failLoad,
  finishLoad,
  getContentStatus,
  idleLoad,
  startLoad,
  type LoadOptions,
  type LoadState,
} from './loadState';
import type { RootState } from './rootReducer';
import {
  appendNewSuggestions,
  findSuggestion,
  omitAnsweredSuggestions,
  omitSuggestion,
} from './suggestions';
import { createApiThunk } from './thunks';

export const LIKE_PAGE_SIZE = 20;

type InboundLikesState = {
  suggestions: Suggestion[];
  totalCount: number;
  nextCursor: string | null;
  isLastPageLoaded: boolean;
  load: LoadState;
};

const initialState: InboundLikesState = {
  suggestions: [],
  totalCount: 0,
  nextCursor: null,
  isLastPageLoaded: false,
  load: idleLoad,
};

function omitAnsweredLikes(state: RootState, page: InboundLikePage): InboundLikePage {
  const suggestions = omitAnsweredSuggestions(state, page.suggestions);
  const answeredCount = page.suggestions.length - suggestions.length;
  return { ...page, suggestions, totalCount: page.totalCount - answeredCount };
}

export const loadInboundLikes = createApiThunk(
  'inboundLikes/load',
  async (options: LoadOptions, { getState, extra: { api } }): Promise<InboundLikePage> => {
    const page = await api.discovery.listInboundLikes({ limit: LIKE_PAGE_SIZE }, options);
    return omitAnsweredLikes(getState(), page);
  },
);

export const loadMoreInboundLikes = createApiThunk(
  'inboundLikes/loadMore',
  async (_: void, { getState, extra: { api } }): Promise<InboundLikePage> => {
    const cursor = getState().inboundLikes.nextCursor ?? undefined;
    const page = await api.discovery.listInboundLikes({ limit: LIKE_PAGE_SIZE, cursor });
    return omitAnsweredLikes(getState(), page);
  },
  ({ inboundLikes }) => inboundLikes.nextCursor !== null && inboundLikes.load.status !== 'loading',
);

function appendPage(state: InboundLikesState, page: InboundLikePage) {
  state.suggestions = appendNewSuggestions(state.suggestions, page.suggestions);
  state.totalCount = page.totalCount;
  state.nextCursor = page.nextCursor;
  state.isLastPageLoaded = page.nextCursor === null;
}

function removeLike(state: InboundLikesState, profileId: string) {
  if (findSuggestion(state.suggestions, profileId)) {
    state.suggestions = omitSuggestion(state.suggestions, profileId);
    state.totalCount -= 1;
  }
}

export const inboundLikesSlice = createSlice({
  name: 'inboundLikes',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(loadInboundLikes.pending, startLoad)
      .addCase(loadInboundLikes.rejected, failLoad)
      .addCase(loadInboundLikes.fulfilled, (state, action) => {
        if (finishLoad(state, action)) {
          state.suggestions = [];
          appendPage(state, action.payload);
        }
      })
      .addCase(loadMoreInboundLikes.pending, startLoad)
      .addCase(loadMoreInboundLikes.rejected, failLoad)
      .addCase(loadMoreInboundLikes.fulfilled, (state, action) => {
        if (finishLoad(state, action)) {
          appendPage(state, action.payload);
        }
      })
      .addCase(profileSwiped, (state, action) => removeLike(state, action.payload.toId))
      .addCase(profileHidden, (state, action) => removeLike(state, action.payload)),
});

export const selectInboundLikes = (state: RootState) => state.inboundLikes.suggestions;
export const selectInboundLikeCount = (state: RootState) => state.inboundLikes.totalCount;

export function selectInboundLikesStatus({ inboundLikes, device }: RootState) {
  return getContentStatus({
    hasItems: inboundLikes.suggestions.length > 0,
    isComplete: inboundLikes.isLastPageLoaded,
    load: inboundLikes.load,
    isOnline: device.isOnline,
  });
}
