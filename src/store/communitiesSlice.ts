import { createSlice } from '@reduxjs/toolkit';
import { isRefusal, toApiFailure } from '../api/failure';
import type { CodeInput, Community } from '../api/generated/schema';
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
import { createApiThunk } from './thunks';

type CommunitiesState = { communities: Community[]; isKnown: boolean; load: LoadState };

const initialState: CommunitiesState = { communities: [], isKnown: false, load: idleLoad };

export const loadCommunities = createApiThunk(
  'communities/load',
  (options: LoadOptions, { extra: { api } }) => api.communities.listCommunities(options),
);

export const joinCommunity = createApiThunk(
  'communities/join',
  (input: CodeInput, { extra: { api } }) => api.communities.joinCommunity(input),
);

export const leaveCommunity = createApiThunk(
  'communities/leave',
  async (communityId: string, { extra: { api } }) => {
    try {
      await api.communities.leaveCommunity(communityId);
    } catch (error) {
      // An earlier attempt, or another device, has already left.
      if (!isRefusal(toApiFailure(error), 'not_found')) {
        throw error;
      }
    }
  },
);

export const communitiesSlice = createSlice({
  name: 'communities',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(loadCommunities.pending, startLoad)
      .addCase(loadCommunities.rejected, failLoad)
      .addCase(loadCommunities.fulfilled, (state, action) => {
        if (finishLoad(state, action)) {
          state.communities = action.payload.communities;
          state.isKnown = true;
        }
      })
      .addCase(joinCommunity.fulfilled, (state, { payload: community }) => {
        state.communities = state.communities
          .filter(({ id }) => id !== community.id)
          .concat(community)
          .sort((first, second) => first.name.localeCompare(second.name));
      })
      .addCase(leaveCommunity.fulfilled, (state, action) => {
        state.communities = state.communities.filter(({ id }) => id !== action.meta.arg);
      }),
});

export const selectCommunities = (state: RootState) => state.communities.communities;

export function selectCommunitiesStatus({ communities, device }: RootState) {
  return getContentStatus({
    hasItems: communities.communities.length > 0,
    isComplete: communities.isKnown,
    load: communities.load,
    isOnline: device.isOnline,
  });
}
