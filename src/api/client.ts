import axios, {
  isAxiosError,
  type AxiosAdapter,
  type AxiosPromise,
  type AxiosRequestConfig,
  type InternalAxiosRequestConfig,
} from 'axios';
import { createAbortGroup } from './abortGroup';
import { ApiError, toApiFailure } from './failure';
import type { SessionManager } from './sessionManager';
import type { WaitingMonitor } from './waitingMonitor';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The member is waiting for this call, so the waiting dialog covers it. */
    isBlocking?: boolean;
  }
}

const BACKGROUND_TIMEOUT_MS = 20_000;
const BLOCKING_TIMEOUT_MS = 60_000;

export type CallOptions = Pick<AxiosRequestConfig, 'isBlocking' | 'signal'>;

/** Sends a request and resolves to the response body, or rejects with an `ApiError`. */
export type Client = <Body = void>(config: AxiosRequestConfig) => Promise<Body>;

/** Surrounds the whole exchange of a request, so it can abort it or send it again. */
type Interceptor = (config: InternalAxiosRequestConfig, send: AxiosAdapter) => AxiosPromise;

/** Creates a client whose requests pass through `interceptors`, outermost first. */
export function createClient(baseURL: string, interceptors: Interceptor[]): Client {
  const instance = axios.create({
    baseURL,
    timeout: BACKGROUND_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  // axios runs request interceptors in reverse order of registration.
  interceptors.forEach(interceptor =>
    instance.interceptors.request.use(config => {
      const send = axios.getAdapter(config.adapter);
      config.adapter = adapterConfig => interceptor(adapterConfig, send);
      return config;
    }),
  );

  return async <Body>(config: AxiosRequestConfig) => {
    try {
      return (await instance.request<Body>(config)).data;
    } catch (error) {
      throw new ApiError(toApiFailure(error));
    }
  };
}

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
