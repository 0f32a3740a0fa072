import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import { trigger as triggerHaptic } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import { openSettings } from 'react-native-permissions';
import type { AppConfig, CrashReporter, Services } from '../types';
import { createConnectivity } from './connectivity';
import { images } from './images';
import { findSupportedLanguage } from './language';
import { location } from './location';
import { createPushService, type PushTokenSource } from './push';
import { bindSocket } from './socket';
import { createTokenStore } from './tokenStore';

const disabledCrashReporter: CrashReporter = { setUserId() {}, recordError() {} };

/** The app includes no push vendor. An operator who adds one returns its device token here. */
const getPushToken: PushTokenSource = async () => null;

export function createNativeServices(
  config: AppConfig,
  crashReporter = disabledCrashReporter,
): Services {
  const storage = createAsyncStorage('roundmate');
  return {
    config,
    crashReporter,
    storage,
    images,
    location,
    tokenStore: createTokenStore(storage),
    connectivity: createConnectivity(config.apiUrl),
    haptics: {
      playThreshold: () => triggerHaptic('impactLight'),
      playSuccess: () => triggerHaptic('notificationSuccess'),
    },
    system: {
      getDeviceLanguage: () =>
        findSupportedLanguage(getLocales().map(locale => locale.languageTag)),
      openSettings: () => openSettings(),
      hideSplash: () => BootSplash.hide({ fade: true }),
    },
    createPushService: dependencies => createPushService(dependencies, getPushToken),
    openSocket(url, accessToken, listeners) {
      const headers = { Authorization: `Bearer ${accessToken}` };
      return bindSocket(new WebSocket(url, null, { headers }), listeners);
    },
  };
}
