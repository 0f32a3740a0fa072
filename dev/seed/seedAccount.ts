import type { CommunityList, Session } from '../../src/api/generated/schema';
import { ApiClient } from '../stack/apiClient';
import { COMMUNITIES } from './communities';
import { renderLogo, renderPhoto } from './images/renderImages';
import type { SeedMember } from './members/defineMember';
import { SEED_PASSWORD } from './testLogins';

export type SeedAccount = Session & { api: ApiClient };

/** Logs in when an interrupted run has already created the account. */
async function startSession(apiUrl: string, email: string): Promise<Session> {
  const api = new ApiClient(apiUrl);
  const credentials = { email, password: SEED_PASSWORD };
  try {
    return await api.request<Session>('POST', '/auth/signup', credentials);
  } catch (error) {
    if (!String(error).includes('email_taken')) {
      throw error;
    }
    return api.request<Session>('POST', '/auth/login', credentials);
  }
}

async function joinCommunities(api: ApiClient, member: SeedMember): Promise<void> {
  const { communities } = await api.request<CommunityList>('GET', '/communities');
  for (const { name, code } of COMMUNITIES) {
    if (member.communityCodes.includes(code) && !communities.some(joined => joined.name === name)) {
      await api.request('POST', '/communities/join', { code });
    }
  }
}

/** Creates the account of `member`, with its images, its live profile and its memberships. */
export async function seedAccount(apiUrl: string, member: SeedMember): Promise<SeedAccount> {
  const session = await startSession(apiUrl, member.email);
  const api = new ApiClient(apiUrl, session.accessToken);
  const images = await Promise.all([renderLogo(member.logo), ...member.photos.map(renderPhoto)]);
  const [logoUrl, ...photoUrls] = await Promise.all(images.map(image => api.uploadImage(image)));
  await api.request('PUT', '/profile', { ...member.profile, logoUrl, photoUrls });
  await joinCommunities(api, member);
  return { ...session, api };
}
