import { createSlice } from '@reduxjs/toolkit';
import type { Filter, FilterInput } from '../api/generated/schema';
import { leaveCommunity } from './communitiesSlice';
import { failLoad, finishLoad, idleLoad, startLoad, type LoadState } from './loadState';
import type { RootState } from './rootReducer';
import { createApiThunk } from './thunks';

type FilterState = { filter: Filter; load: LoadState };

export const emptyFilter: Filter = {
  industries: [],
  stages: [],
  radiusKm: null,
  amountMinEur: null,
  amountMaxEur: null,
  cooperationModel: null,
  communityId: null,
  countryCodes: [],
  keyword: null,
};

const initialState: FilterState = { filter: emptyFilter, load: idleLoad };

export const loadFilter = createApiThunk('filter/load', (_: void, { extra: { api } }) =>
  api.discovery.getFilter(),
);

export const saveFilter = createApiThunk('filter/save', (input: FilterInput, { extra: { api } }) =>
  api.discovery.putFilter(input),
);

export const filterSlice = createSlice({
  name: 'filter',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(loadFilter.pending, startLoad)
      .addCase(loadFilter.rejected, failLoad)
      .addCase(loadFilter.fulfilled, (state, action) => {
        if (finishLoad(state, action)) {
          state.filter = action.payload;
        }
      })
      .addCase(saveFilter.fulfilled, (state, action) => {
        state.filter = action.payload;
        state.load = { status: 'loaded' };
      })
      .addCase(leaveCommunity.fulfilled, (state, action) => {
        if (state.filter.communityId === action.meta.arg) {
          state.filter.communityId = null;
        }
      }),
});

export const selectFilter = (state: RootState) => state.filter.filter;

export function selectActiveFilterCount({ filter: { filter }, ownProfile }: RootState): number {
  return [
    filter.industries.length > 0,
    filter.stages.length > 0,
    // The server ignores the radius of a member without a city.
    filter.radiusKm !== null && Boolean(ownProfile.profile?.city),
    filter.amountMinEur !== null || filter.amountMaxEur !== null,
    filter.cooperationModel !== null,
    filter.communityId !== null,
    filter.countryCodes.length > 0,
    Boolean(filter.keyword),
  ].filter(Boolean).length;
}
