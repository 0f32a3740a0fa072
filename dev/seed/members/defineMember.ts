import { crc32 } from 'node:zlib';
import type {
  CooperationModel,
  Industry,
  InvestorDetails,
  ProfileInput,
  StartupDetails,
} from '../../../src/api/generated/schema';
import type { CommunityCode } from '../communities';
import type { PaletteName } from '../images/palettes';
import type { LogoSpec, PhotoSpec } from '../images/renderImages';
import type { SceneName } from '../images/scenes';
import { CITIES } from './cities';

export type SeedMember = {
  email: string;
  profile: Omit<ProfileInput, 'logoUrl' | 'photoUrls'>;
  logo: LogoSpec;
  photos: PhotoSpec[];
  communityCodes: CommunityCode[];
};

type Basics = {
  name: string;
  tagline: string;
  city: keyof typeof CITIES;
  industries: Industry[];
  cooperationModels: CooperationModel[];
  logo: LogoSpec;
  /** The first entry is the lead photo. */
  photos: Partial<Record<SceneName, PaletteName>>;
  hasWebsite?: boolean;
  communityCodes?: CommunityCode[];
};

type StartupDefinition = Basics &
  Omit<StartupDetails, 'founders'> & { founders: [name: string, role: string, bio: string][] };

type InvestorDefinition = Basics & InvestorDetails;

const SEED_RANGE = 10000;

function defineMember(
  basics: Basics,
  details: Pick<ProfileInput, 'kind' | 'startup' | 'investor'>,
): SeedMember {
  const { name, tagline, city, industries, cooperationModels } = basics;
  const domain = `${name.toLowerCase().replace(/[^a-z0-9]+/g, '-')}.example`;
  const photoEntries = Object.entries(basics.photos) as [SceneName, PaletteName][];
  return {
    email: `hello@${domain}`,
    profile: {
      name,
      tagline,
      city,
      ...CITIES[city],
      industries,
      cooperationModels,
      website: basics.hasWebsite ? `https://${domain}` : null,
      status: 'live',
      ...details,
    },
    logo: basics.logo,
    photos: photoEntries.map(([scene, palette]) => ({
      scene,
      palette,
      seed: crc32(name + scene) % SEED_RANGE,
    })),
    communityCodes: basics.communityCodes ?? [],
  };
}

export function defineStartup({
  stage,
  fundingSoughtEur,
  businessModel,
  founders,
  ...basics
}: StartupDefinition): SeedMember {
  return defineMember(basics, {
    kind: 'startup',
    startup: {
      stage,
      fundingSoughtEur,
      businessModel,
      founders: founders.map(([name, role, bio]) => ({ name, role, bio })),
    },
  });
}

export function defineInvestor(definition: InvestorDefinition): SeedMember {
  const { stages, ticketMinEur, ticketMaxEur, portfolio, thesis, isOpenToAllIndustries } =
    definition;
  return defineMember(definition, {
    kind: 'investor',
    investor: { stages, ticketMinEur, ticketMaxEur, portfolio, thesis, isOpenToAllIndustries },
  });
}

export function defineCorporate(definition: InvestorDefinition): SeedMember {
  const member = defineInvestor(definition);
  return { ...member, profile: { ...member.profile, kind: 'corporate' } };
}
