import axios, {
  type AxiosAdapter,
  type AxiosPromise,
  type AxiosRequestConfig,
  type InternalAxiosRequestConfig,
} from 'axios';
import { ApiError, toApiFailure } from './failure';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The member is waiting for this call, so the waiting dialog covers it. */
    isBlocking?: boolean;
  }
}

const BACKGROUND_TIMEOUT_MS = 20_000;

export type CallOptions = Pick<AxiosRequestConfig, 'isBlocking' | 'signal'>;

/** Sends a request and resolves to the response body, or rejects with an `ApiError`. */
export type Client = <Body = void>(config: AxiosRequestConfig) => Promise<Body>;

/** Surrounds the whole exchange of a request, so it can abort it or send it again. */
export type Interceptor = (config: InternalAxiosRequestConfig, send: AxiosAdapter) => AxiosPromise;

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
