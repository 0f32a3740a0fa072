import type { TokenStore } from '../services/types';
import { createClient } from './client';
import {
  createAuthorizationInterceptor,
  createConnectivityGuard,
  createWaitingInterceptor,
} from './interceptors';
import { createAccountResource } from './resources/account';
import { createAuthResource } from './resources/auth';
import { createCommunitiesResource } from './resources/communities';
import { createDiscoveryResource } from './resources/discovery';
import { createMatchesResource } from './resources/matches';
import { createMediaResource } from './resources/media';
import { createProfilesResource } from './resources/profiles';
import { createSafetyResource } from './resources/safety';
import { createSessionManager } from './sessionManager';
import { createWaitingMonitor, type WaitingPhase } from './waitingMonitor';

type Dependencies = {
  apiUrl: string;
  tokenStore: TokenStore;
  onWaitingPhaseChange(phase: WaitingPhase): void;
  /** Called when the server refuses the refresh token. */
  onSessionExpired(): void;
};

export function createApi(dependencies: Dependencies) {
  const { apiUrl, tokenStore, onWaitingPhaseChange, onSessionExpired } = dependencies;
  const connectivity = createConnectivityGuard();
  const waiting = createWaitingMonitor(onWaitingPhaseChange);
  const interceptors = [connectivity.interceptor, createWaitingInterceptor(waiting)];

  const auth = createAuthResource(createClient(apiUrl, interceptors));
  const session = createSessionManager({ auth, tokenStore, onSessionExpired });
  const client = createClient(apiUrl, [...interceptors, createAuthorizationInterceptor(session)]);

  return {
    setOnline: connectivity.setOnline,
    waiting,
    session,
    auth,
    account: createAccountResource(client),
    communities: createCommunitiesResource(client),
    discovery: createDiscoveryResource(client),
    matches: createMatchesResource(client),
    media: createMediaResource(client),
    profiles: createProfilesResource(client),
    safety: createSafetyResource(client),
  };
}

export type Api = ReturnType<typeof createApi>;
