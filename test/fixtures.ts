import type {
  Account,
  Match,
  MatchPartner,
  Message,
  OwnProfile,
  Profile,
  Session,
  Suggestion,
} from '../src/api/generated/schema';
import { getMatchId } from '../src/store/matchRules';

export const USER_ID = 'user-1';
export const PARTNER_ID = 'partner-1';
export const MATCH_ID = getMatchId(USER_ID, PARTNER_ID);
export const CREATED_AT = Date.UTC(2026, 0, 15, 12);

export function buildSession(overrides: Partial<Session> = {}): Session {
  return { userId: USER_ID, accessToken: 'access-1', refreshToken: 'refresh-1', ...overrides };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    email: 'founder@example.com',
    isEmailVerified: false,
    notificationsEnabled: true,
    language: 'en',
    ...overrides,
  };
}

/** An investor. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: PARTNER_ID,
    kind: 'investor',
    status: 'live',
    name: 'Northlight Ventures',
    tagline: 'Early cheques for climate hardware',
    city: 'Hamburg',
    countryCode: 'DE',
    industries: ['climate', 'energy', 'mobility'],
    cooperationModels: ['equity'],
    website: null,
    verifiedDomain: null,
    logoUrl: '/media/logo-2',
    photoUrls: ['/media/photo-2'],
    investor: {
      stages: ['pre_seed', 'seed'],
      ticketMinEur: 500_000,
      ticketMaxEur: 2_000_000,
      portfolio: 'Gridwise, Tidal Works',
      thesis: 'Hardware that lowers emissions.',
      isOpenToAllIndustries: false,
    },
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** A live startup. */
export function buildOwnProfile(overrides: Partial<OwnProfile> = {}): OwnProfile {
  return {
    ...buildProfile(),
    id: USER_ID,
    kind: 'startup',
    name: 'Voltfield',
    tagline: 'Batteries for farms',
    city: 'Berlin',
    lat: 52.52,
    lng: 13.41,
    industries: ['climate', 'energy', 'ai_data'],
    cooperationModels: ['equity', 'pilot'],
    logoUrl: '/media/logo-1',
    photoUrls: ['/media/photo-1'],
    investor: undefined,
    startup: {
      stage: 'seed',
      fundingSoughtEur: 1_500_000,
      businessModel: 'Storage as a subscription.',
      founders: [{ name: 'Mara Lindt', role: 'CEO', bio: 'Built grid software.' }],
    },
    ...overrides,
  };
}

export function buildSuggestion(overrides: Partial<Suggestion> = {}): Suggestion {
  return {
    profile: buildProfile(),
    score: 75,
    scoreBreakdown: { industry: 20, stage: 25, amount: 25, community: 0, cooperation: 5 },
    distanceKm: 255,
    sharedCommunities: [],
    ...overrides,
  };
}

/** One suggestion for each id, whose profile has that id as its name too. */
export function buildSuggestions(profileIds: string[]): Suggestion[] {
  return profileIds.map(id =>
    buildSuggestion({ profile: buildProfile({ id, name: id, photoUrls: [`/media/${id}`] }) }),
  );
}

export function buildPartner(overrides: Partial<MatchPartner> = {}): MatchPartner {
  const { id, name, logoUrl, kind, status } = buildProfile();
  return { id, name, logoUrl, kind, status, ...overrides };
}

/** An opened match without messages. Its id and `lastMessageAt` follow from the overrides. */
export function buildMatch(overrides: Partial<Match> = {}): Match {
  const partner = overrides.partner ?? buildPartner();
  return {
    id: getMatchId(USER_ID, partner.id),
    partner,
    lastMessage: null,
    unreadCount: 0,
    isSeen: true,
    readSequenceNumber: 0,
    partnerReadSequenceNumber: 0,
    createdAt: CREATED_AT,
    lastMessageAt: overrides.lastMessage?.sentAt ?? CREATED_AT,
    ...overrides,
  };
}

/** A message from the partner. Its ids, text and time follow from `sequenceNumber`. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  const sequenceNumber = overrides.sequenceNumber ?? 1;
  return {
    id: `message-${sequenceNumber}`,
    matchId: MATCH_ID,
    senderId: PARTNER_ID,
    clientId: `client-${sequenceNumber}`,
    sequenceNumber,
    text: `m${sequenceNumber}`,
    sentAt: CREATED_AT + sequenceNumber * 1_000,
    readBy: [],
    ...overrides,
  };
}

/** The messages from `first` to `last`, both included. */
export function buildMessages(first: number, last: number): Message[] {
  return Array.from({ length: last - first + 1 }, (_, index) =>
    buildMessage({ sequenceNumber: first + index }),
  );
}

/** Matches with the partners `Partner 0`, `Partner 1` and so on, newest activity first. */
export function buildMatches(count: number, overrides: Partial<Match> = {}): Match[] {
  return Array.from({ length: count }, (_, index) =>
    buildMatch({
      partner: buildPartner({ id: `partner-${index}`, name: `Partner ${index}` }),
      lastMessageAt: CREATED_AT - index * 1_000,
      ...overrides,
    }),
  );
}
