import { isAxiosError } from 'axios';
import { createAbortGroup } from './abortGroup';
import type { Interceptor } from './client';
import { ApiError } from './failure';
import type { SessionManager } from './sessionManager';
import type { WaitingMonitor } from './waitingMonitor';

const BLOCKING_TIMEOUT_MS = 60_000;

export function createWaitingInterceptor(monitor: WaitingMonitor): Interceptor {
  return (config, send) =>
    config.isBlocking
      ? monitor.track(
          signal => send({ ...config, signal, timeout: BLOCKING_TIMEOUT_MS }),
          config.signal,
        )
      : send(config);
}

/** Fails calls at once while the device is known to be offline, including those in flight. */
export function createConnectivityGuard() {
  const calls = createAbortGroup();
  let isOnline = true;

  const interceptor: Interceptor = (config, send) =>
    isOnline
      ? calls.run(signal => send({ ...config, signal }), config.signal)
      : Promise.reject(new ApiError({ kind: 'offline' }));

  function setOnline(value: boolean) {
    isOnline = value;
    if (!isOnline) {
      calls.abortAll(new ApiError({ kind: 'offline' }));
    }
  }

  return { interceptor, setOnline };
}

/** Adds the access token. After a 401 it refreshes the tokens and repeats the request once. */
export function createAuthorizationInterceptor(session: SessionManager): Interceptor {
  function requireAccessToken() {
    const accessToken = session.getAccessToken();
    if (accessToken === null) {
      throw new ApiError({ kind: 'cancelled' });
    }
    return accessToken;
  }

  return (config, send) =>
    session.runInSession(async signal => {
      const sendWithToken = (accessToken: string) => {
        const headers = config.headers.concat({ Authorization: `Bearer ${accessToken}` });
        return send({ ...config, headers, signal });
      };

      const accessToken = requireAccessToken();
      try {
        return await sendWithToken(accessToken);
      } catch (error) {
        if (!isAxiosError(error) || error.response?.status !== 401) {
          throw error;
        }
        await session.refreshTokens(accessToken);
        if (signal.aborted) {
          throw error;
        }
        return sendWithToken(requireAccessToken());
      }
    }, config.signal);
}
