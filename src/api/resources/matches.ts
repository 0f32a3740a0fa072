import type { CallOptions, Client } from '../client';
import type { Match, MatchPage, MessagePage, operations } from '../generated/schema';

type MatchQuery = operations['listMatches']['parameters']['query'];
export type MessageQuery = NonNullable<operations['listMessages']['parameters']['query']>;

export function createMatchesResource(client: Client) {
  return {
    listMatches: (params: MatchQuery, options?: CallOptions) =>
      client<MatchPage>({ url: '/matches', params, ...options }),

    getMatch: (matchId: string, options?: CallOptions) =>
      client<Match>({ url: `/matches/${matchId}`, ...options }),

    markMatchSeen: (matchId: string) => client({ method: 'POST', url: `/matches/${matchId}/seen` }),

    unmatch: (matchId: string) => client({ method: 'POST', url: `/matches/${matchId}/unmatch` }),

    listMessages: (matchId: string, params: MessageQuery, options?: CallOptions) =>
      client<MessagePage>({ url: `/matches/${matchId}/messages`, params, ...options }),
  };
}
