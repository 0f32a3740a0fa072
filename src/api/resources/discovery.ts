import type { CallOptions, Client } from '../client';
import type {
  Filter,
  FilterInput,
  InboundLikePage,
  operations,
  SuggestionPage,
  SwipeInput,
  SwipeResult,
} from '../generated/schema';

type PageQuery = operations['listSuggestions']['parameters']['query'];

export function createDiscoveryResource(client: Client) {
  return {
    getFilter: () => client<Filter>({ url: '/filters' }),

    putFilter: (data: FilterInput) =>
      client<Filter>({ method: 'PUT', url: '/filters', data, isBlocking: true }),

    listSuggestions: (params: PageQuery, options?: CallOptions) =>
      client<SuggestionPage>({ url: '/discover', params, ...options }),

    listInboundLikes: (params: PageQuery, options?: CallOptions) =>
      client<InboundLikePage>({ url: '/likes', params, ...options }),

    createSwipe: (data: SwipeInput) =>
      client<SwipeResult>({ method: 'POST', url: '/swipes', data }),

    undoPass: (toId: string) => client({ method: 'DELETE', url: `/swipes/${toId}` }),
  };
}
