import { bindSocket } from '../../../src/services/native/socket';
import type { ConnectivityService, Services } from '../../../src/services/types';
import { ACCESS_TOKEN_PARAMETER } from '../conventions';

export const connectivity: ConnectivityService = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    addEventListener('online', reportState, { signal: subscription.signal });
    addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

/** A browser cannot set a header on a WebSocket handshake, so the preview's proxy sets it. */
export const openSocket: Services['openSocket'] = (url, accessToken, listeners) =>
  bindSocket(new WebSocket(`${url}?${ACCESS_TOKEN_PARAMETER}=${accessToken}`), listeners);
