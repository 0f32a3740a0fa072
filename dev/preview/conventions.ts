// Names that the preview page shares with its proxy and with the end-to-end tests.

export const API_PATH = '/api';
export const PUSH_GATEWAY_PATH = '/push';

/** Query parameter of the socket URL, which the proxy turns into the Authorization header. */
export const ACCESS_TOKEN_PARAMETER = 'accessToken';

export const SESSION_STORAGE_KEY = 'keychain.session';

export type Permission = 'camera' | 'gallery' | 'location' | 'notifications';

/** A permission is denied while localStorage holds this key. */
export function getDenialStorageKey(permission: Permission): string {
  return `settings.denied.${permission}`;
}
