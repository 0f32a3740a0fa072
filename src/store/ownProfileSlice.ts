import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { ApiError, toApiFailure } from '../api/failure';
import type { OwnProfile, ProfileInput } from '../api/generated/schema';
import type { LocalImage } from '../services/types';
import { sessionStarted } from './events';
import {
  failLoad,
  finishLoad,
  idleLoad,
  startLoad,
  type LoadOptions,
  type LoadState,
} from './loadState';
import type { RootState } from './rootReducer';
import { createApiThunk } from './thunks';

type OwnProfileState = {
  profile: OwnProfile | null;
  /** The server has answered, so a null `profile` means that the account has none. */
  isKnown: boolean;
  load: LoadState;
};

const initialState: OwnProfileState = { profile: null, isKnown: false, load: idleLoad };

export function toProfileInput(profile: OwnProfile): ProfileInput {
  return {
    kind: profile.kind,
    status: profile.status,
    name: profile.name,
    tagline: profile.tagline,
    city: profile.city,
    countryCode: profile.countryCode,
    lat: profile.lat,
    lng: profile.lng,
    industries: profile.industries,
    cooperationModels: profile.cooperationModels,
    website: profile.website,
    logoUrl: profile.logoUrl,
    photoUrls: profile.photoUrls,
    startup: profile.startup,
    investor: profile.investor,
  };
}

export const loadOwnProfile = createApiThunk(
  'ownProfile/load',
  (options: LoadOptions, { extra: { api } }) => api.profiles.getOwnProfile(options),
);

export const saveProfile = createApiThunk(
  'ownProfile/save',
  (input: ProfileInput, { extra: { api } }) => api.profiles.putProfile(input),
);

/** Reads the profile first: the PUT replaces all of it, and another device may have edited it. */
export const setPaused = createApiThunk(
  'ownProfile/setPaused',
  async (isPaused: boolean, { extra: { api } }) => {
    const profile = await api.profiles.getOwnProfile({ isBlocking: true });
    if (profile === null) {
      throw new ApiError({ kind: 'cancelled' });
    }
    const status = isPaused ? 'paused' : 'live';
    return api.profiles.putProfile({ ...toProfileInput(profile), status });
  },
);

/** `image` must already be compressed. */
export const uploadImage = createApiThunk(
  'ownProfile/uploadImage',
  async (
    { image, onProgress }: { image: LocalImage; onProgress?(fraction: number): void },
    { extra: { api, services }, signal },
  ) => api.media.uploadMedia(await services.images.createUploadBody(image), { signal, onProgress }),
);

/** Reports whether the server has answered 404 for `mediaId`. Any other failure counts as no. */
export const checkImageRemoved = createApiThunk(
  'ownProfile/checkImageRemoved',
  async (mediaId: string, { extra: { api } }) => {
    try {
      await api.media.getThumbnail(mediaId);
      return false;
    } catch (error) {
      const failure = toApiFailure(error);
      return failure.kind === 'refused' && failure.status === 404;
    }
  },
);

export const deleteImage = createApiThunk(
  'ownProfile/deleteImage',
  (mediaId: string, { extra: { api } }) => api.media.deleteMedia(mediaId),
);

function createLoadedState(profile: OwnProfile | null): OwnProfileState {
  return { profile, isKnown: true, load: { status: 'loaded' } };
}

export const ownProfileSlice = createSlice({
  name: 'ownProfile',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload: { profile } }) =>
        profile === undefined ? state : createLoadedState(profile),
      )
      .addCase(loadOwnProfile.pending, startLoad)
      .addCase(loadOwnProfile.rejected, failLoad)
      .addCase(loadOwnProfile.fulfilled, (state, action) => {
        if (finishLoad(state, action)) {
          state.profile = action.payload;
          state.isKnown = true;
        }
      })
      .addMatcher(isAnyOf(saveProfile.fulfilled, setPaused.fulfilled), (_state, action) =>
        createLoadedState(action.payload),
      ),
});

export const selectOwnProfile = (state: RootState) => state.ownProfile.profile;
export const selectIsPaused = (state: RootState) => state.ownProfile.profile?.status === 'paused';
