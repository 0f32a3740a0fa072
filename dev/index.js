// Entry point of a debug build on a phone. buildConfig.js defines BUILD_CONFIG.
import { AppRegistry, Platform } from 'react-native';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/services/native/nativeServices';
import { createAppStore } from '../src/store';
import { requestNotificationPermission } from '../src/services/native/push';
import { DEFAULT_PORTS } from './defaultPorts';
import { DevApp } from './DevApp';
import { createFakePushService } from './fakePushService';
import { SAMPLE_OPERATOR } from './sampleOperator';

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const host = BUILD_CONFIG.devHost || Platform.select({ android: '10.0.2.2', ios: '127.0.0.1' });

const services = {
  ...createNativeServices({
    apiUrl: `http://${host}:${BUILD_CONFIG.devApiPort || DEFAULT_PORTS.api}`,
    appVersion: BUILD_CONFIG.appVersion,
    operator: SAMPLE_OPERATOR,
  }),
  createPushService: dependencies =>
    createFakePushService(dependencies, {
      gatewayUrl: `ws://${host}:${BUILD_CONFIG.devPushGatewayPort || DEFAULT_PORTS.pushGateway}`,
      requestPermission: requestNotificationPermission,
    }),
};
const store = createAppStore(services);

AppRegistry.registerComponent(appName, () => () => <DevApp services={services} store={store} />);
