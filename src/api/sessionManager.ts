import type { TokenStore } from '../services/types';
import { createAbortGroup } from './abortGroup';
import { ApiError, isRefusal, toApiFailure } from './failure';
import type { Session } from './generated/schema';
import type { AuthResource } from './resources/auth';

type Dependencies = {
  auth: AuthResource;
  tokenStore: TokenStore;
  onSessionExpired(): void;
};

/**
 * A session that was logged out stays in the token store, without its access token, until the
 * server has revoked it. This is how a log-out made offline survives a restart.
 */
function isLoggedOut(session: Session): boolean {
  return session.accessToken === '';
}

/** Holds the tokens, in memory and in the token store. They never enter the Redux state. */
export function createSessionManager({ auth, tokenStore, onSessionExpired }: Dependencies) {
  const calls = createAbortGroup();
  let activeSession: Session | null = null;
  let loggedOutSession: Session | null = null;
  let pendingRefresh: Promise<void> | null = null;

  function deactivateSession() {
    activeSession = null;
    pendingRefresh = null;
    calls.abortAll(new ApiError({ kind: 'cancelled' }));
  }

  async function discardSession() {
    deactivateSession();
    await tokenStore.clearSession();
  }

  async function rotateTokens({ refreshToken }: Session) {
    try {
      const session = await calls.run(signal => auth.refreshSession({ refreshToken }, { signal }));
      activeSession = session;
      await tokenStore.saveSession(session);
    } catch (error) {
      if (!isRefusal(toApiFailure(error), 'unauthorized')) {
        throw error;
      }
      onSessionExpired();
      await discardSession();
    } finally {
      pendingRefresh = null;
    }
  }

  async function deliverLogOut(options?: { isBlocking: boolean }) {
    const session = loggedOutSession;
    if (session === null) {
      return;
    }
    await auth.logOut({ refreshToken: session.refreshToken }, options);
    if (loggedOutSession === session) {
      loggedOutSession = null;
      await tokenStore.clearSession();
    }
  }

  return {
    /** Runs a call that the end of the session aborts, so its result reaches no other account. */
    runInSession: calls.run,
    discardSession,
    deliverLogOut,

    getAccessToken: () => activeSession?.accessToken ?? null,

    async restoreSession() {
      const session = await tokenStore.loadSession();
      if (session === null) {
        return { status: 'absent' } as const;
      }
      if (isLoggedOut(session)) {
        loggedOutSession = session;
        return { status: 'loggedOut' } as const;
      }
      activeSession = session;
      return { status: 'active', userId: session.userId } as const;
    },

    /** Revokes a logged-out session first, because the new one replaces it in the token store. */
    async startSession(authenticate: () => Promise<Session>) {
      await deliverLogOut({ isBlocking: true });
      const session = await authenticate();
      await tokenStore.saveSession(session);
      activeSession = session;
      return session.userId;
    },

    /** Ends the session on this device. `deliverLogOut` ends it on the server. */
    async logOut() {
      if (activeSession !== null) {
        loggedOutSession = { ...activeSession, accessToken: '' };
        deactivateSession();
        await tokenStore.saveSession(loggedOutSession);
      }
    },

    /** Replaces `rejectedAccessToken`. Concurrent callers share one request. */
    async refreshTokens(rejectedAccessToken: string) {
      if (activeSession?.accessToken === rejectedAccessToken) {
        pendingRefresh ??= rotateTokens(activeSession);
      }
      await pendingRefresh;
    },
  };
}

export type SessionManager = ReturnType<typeof createSessionManager>;
