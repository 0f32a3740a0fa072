import type {
  Founder,
  Language,
  OwnProfile,
  ProfileInput,
  ProfileKind,
  ProfileStatus,
} from '../../../api/generated/schema';
import type { DraftImage, ProfileFormValues } from '../../../store';
import { toAmountEur } from '../../../utils/parseAmount';

export const EMPTY_FOUNDER: Founder = { name: '', role: '', bio: '' };

export function createEmptyValues(kind: ProfileKind): ProfileFormValues {
  return {
    kind,
    name: '',
    tagline: '',
    city: null,
    industries: [],
    website: '',
    cooperationModels: [],
    startup: { stage: [], fundingSoughtEur: '', businessModel: '', founders: [EMPTY_FOUNDER] },
    investor: {
      stages: [],
      ticketMinEur: '',
      ticketMaxEur: '',
      thesis: '',
      portfolio: '',
      isOpenToAllIndustries: false,
    },
    logo: null,
    photos: [],
  };
}

function toSavedImage(url: string): DraftImage {
  return { key: url, localImage: null, url, mediaId: null };
}

export function toFormValues(profile: OwnProfile, language: Language): ProfileFormValues {
  const { city, countryCode, lat, lng, startup, investor, logoUrl } = profile;
  const emptyValues = createEmptyValues(profile.kind);
  return {
    kind: profile.kind,
    name: profile.name,
    tagline: profile.tagline,
    city:
      city !== null && lat !== null && lng !== null ? { name: city, countryCode, lat, lng } : null,
    industries: profile.industries,
    website: profile.website ?? '',
    cooperationModels: profile.cooperationModels,
    startup: startup
      ? {
          ...startup,
          stage: [startup.stage],
          fundingSoughtEur: startup.fundingSoughtEur.toLocaleString(language),
        }
      : emptyValues.startup,
    investor: investor
      ? {
          ...emptyValues.investor,
          ...investor,
          ticketMinEur: investor.ticketMinEur.toLocaleString(language),
          ticketMaxEur: investor.ticketMaxEur.toLocaleString(language),
        }
      : emptyValues.investor,
    logo: logoUrl === null ? null : toSavedImage(logoUrl),
    photos: profile.photoUrls.filter(url => url !== logoUrl).map(toSavedImage),
  };
}

function requireValue<Value>(value: Value | null | undefined, name: string): Value {
  if (value === null || value === undefined) {
    throw new Error(`toSaveInput requires validated values, but ${name} is missing`);
  }
  return value;
}

function toDetails({ kind, startup, investor }: ProfileFormValues) {
  if (kind === 'startup') {
    return {
      startup: {
        ...startup,
        stage: requireValue(startup.stage[0], 'stage'),
        fundingSoughtEur: requireValue(toAmountEur(startup.fundingSoughtEur), 'fundingSoughtEur'),
      },
    };
  }
  return {
    investor: {
      ...investor,
      ticketMinEur: requireValue(toAmountEur(investor.ticketMinEur), 'ticketMinEur'),
      ticketMaxEur: requireValue(toAmountEur(investor.ticketMaxEur), 'ticketMaxEur'),
    },
  };
}

export function toSaveInput(values: ProfileFormValues, status: ProfileStatus): ProfileInput {
  const { kind, name, tagline, city, industries, cooperationModels } = values;
  const logoUrl = requireValue(values.logo?.url, 'logo.url');
  const photoUrls = values.photos.map(photo => requireValue(photo.url, 'photo.url'));
  return {
    kind,
    status,
    name,
    tagline,
    city: city?.name ?? null,
    countryCode: city?.countryCode ?? null,
    lat: city?.lat ?? null,
    lng: city?.lng ?? null,
    industries,
    cooperationModels,
    website: values.website.trim() || null,
    logoUrl,
    // The server requires a photo. Cards draw a cover when that photo is the logo.
    photoUrls: photoUrls.length > 0 ? photoUrls : [logoUrl],
    ...toDetails(values),
  };
}
