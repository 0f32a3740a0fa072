import type { CallOptions, Client } from '../client';
import { isRefusal, toApiFailure } from '../failure';
import type { OwnProfile, ProfileInput, Suggestion } from '../generated/schema';

export function createProfilesResource(client: Client) {
  return {
    /** Resolves to null for an account without a profile. */
    async getOwnProfile(options?: CallOptions) {
      try {
        return await client<OwnProfile>({ url: '/profile', ...options });
      } catch (error) {
        if (isRefusal(toApiFailure(error), 'not_found')) {
          return null;
        }
        throw error;
      }
    },

    putProfile: (data: ProfileInput) =>
      client<OwnProfile>({ method: 'PUT', url: '/profile', data, isBlocking: true }),

    getProfile: (profileId: string, options?: CallOptions) =>
      client<Suggestion>({ url: `/profiles/${profileId}`, ...options }),
  };
}
