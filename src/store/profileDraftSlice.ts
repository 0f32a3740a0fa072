import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  CooperationModel,
  Founder,
  Industry,
  ProfileKind,
  Stage,
} from '../api/generated/schema';
import type { LocalImage } from '../services/types';
import { saveProfile } from './ownProfileSlice';
import type { RootState } from './rootReducer';

export type ProfileStep = 'basics' | 'details' | 'images';

export type DraftCity = { name: string; countryCode: string | null; lat: number; lng: number };

export type DraftImage = {
  key: string;
  /** Null for an image of the saved profile. */
  localImage: LocalImage | null;
  /** Null until the upload succeeds. */
  url: string | null;
  /** Set for an upload that no saved profile references, which can therefore be deleted. */
  mediaId: string | null;
};

/** The profile form as typed, so amounts are text. It holds the details of both sides. */
export type ProfileFormValues = {
  kind: ProfileKind;
  name: string;
  tagline: string;
  city: DraftCity | null;
  industries: Industry[];
  website: string;
  cooperationModels: CooperationModel[];
  startup: {
    /** Holds at most one stage. */
    stage: Stage[];
    fundingSoughtEur: string;
    businessModel: string;
    founders: Founder[];
  };
  investor: {
    stages: Stage[];
    ticketMinEur: string;
    ticketMaxEur: string;
    thesis: string;
    portfolio: string;
    isOpenToAllIndustries: boolean;
  };
  logo: DraftImage | null;
  photos: DraftImage[];
};

export type ProfileDraft = { step: ProfileStep; values: ProfileFormValues };

const initialState: { draft: ProfileDraft | null } = { draft: null };

export const profileDraftSlice = createSlice({
  name: 'profileDraft',
  initialState,
  reducers: {
    profileDraftStarted(state, { payload: values }: PayloadAction<ProfileFormValues>) {
      state.draft = { step: 'basics', values };
    },
    /** Ignored without a draft, so that a late change cannot outlive a save or a log-out. */
    profileDraftChanged(state, { payload }: PayloadAction<Partial<ProfileDraft>>) {
      state.draft &&= { ...state.draft, ...payload };
    },
  },
  extraReducers: builder => builder.addCase(saveProfile.fulfilled, () => initialState),
});

export const { profileDraftChanged, profileDraftStarted } = profileDraftSlice.actions;

export const selectProfileDraft = (state: RootState) => state.profileDraft.draft;
