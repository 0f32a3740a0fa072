import { version } from '../../../package.json';
import { findSupportedLanguage } from '../../../src/services/native/language';
import type { Services } from '../../../src/services/types';
import { createFakePushService } from '../../fakePushService';
import { SAMPLE_OPERATOR } from '../../sampleOperator';
import { API_PATH, PUSH_GATEWAY_PATH } from '../conventions';
import { images } from './images';
import { location } from './location';
import { connectivity, openSocket } from './network';
import { isPermissionGranted, openSettings } from './permissions';
import { storage, tokenStore } from './storage';

export function createBrowserServices(): Services {
  return {
    config: { apiUrl: origin + API_PATH, appVersion: version, operator: SAMPLE_OPERATOR },
    tokenStore,
    storage,
    images,
    location,
    connectivity,
    openSocket,
    haptics: { playThreshold() {}, playSuccess() {} },
    system: {
      getDeviceLanguage: () => findSupportedLanguage(navigator.languages),
      openSettings,
      async hideSplash() {},
    },
    // reportError raises the window's `error` event, which fails an end-to-end test.
    crashReporter: { setUserId() {}, recordError: error => reportError(error) },
    createPushService: dependencies =>
      createFakePushService(dependencies, {
        gatewayUrl: origin.replace(/^http/, 'ws') + PUSH_GATEWAY_PATH,
        requestPermission: async () =>
          isPermissionGranted('notifications') ? 'granted' : 'denied',
      }),
  };
}
