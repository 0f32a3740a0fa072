import type { CallOptions, Client } from '../client';
import type { CodeInput, Community, CommunityList } from '../generated/schema';

export function createCommunitiesResource(client: Client) {
  return {
    listCommunities: (options?: CallOptions) =>
      client<CommunityList>({ url: '/communities', ...options }),

    joinCommunity: (data: CodeInput) =>
      client<Community>({ method: 'POST', url: '/communities/join', data, isBlocking: true }),

    leaveCommunity: (communityId: string) =>
      client({ method: 'DELETE', url: `/communities/${communityId}/membership`, isBlocking: true }),
  };
}
