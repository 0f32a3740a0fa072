import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Session } from '../../api/generated/schema';
import type { KeyValueStorage, TokenStore } from '../types';

/** The suffix is the version of the stored format. */
const service = 'app.roundmate.session.v1';

const INSTALLATION_KEY = 'keychain.hasCurrentInstallation';

export function createTokenStore(storage: KeyValueStorage): TokenStore {
  async function clearSession(): Promise<void> {
    await resetGenericPassword({ service });
  }

  return {
    async loadSession() {
      // iOS keeps keychain items when the app is removed, and erases `storage`.
      if ((await storage.getItem(INSTALLATION_KEY)) === null) {
        await clearSession();
        await storage.setItem(INSTALLATION_KEY, 'true');
      }
      // Android cannot decrypt the item once its Keystore key is lost. The member logs in again.
      const item = await getGenericPassword({ service }).catch(() => false as const);
      return item ? (JSON.parse(item.password) as Session) : null;
    },
    async saveSession(session) {
      await setGenericPassword(session.userId, JSON.stringify(session), {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    clearSession,
  };
}
