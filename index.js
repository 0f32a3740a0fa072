// Entry point of a release build. buildConfig.js defines BUILD_CONFIG.
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native/nativeServices';
import { createAppStore } from './src/store';

// The condition is a constant, so a build without Firebase does not bundle it.
const crashReporter = BUILD_CONFIG.hasFirebase
  ? require('./src/services/native/crashlytics').createCrashlyticsReporter()
  : undefined;

const services = createNativeServices(
  {
    apiUrl: BUILD_CONFIG.apiUrl,
    appVersion: BUILD_CONFIG.appVersion,
    operator: {
      name: BUILD_CONFIG.operatorName,
      address: BUILD_CONFIG.operatorAddress,
      supportEmail: BUILD_CONFIG.supportEmail,
    },
  },
  crashReporter,
);
const store = createAppStore(services);

AppRegistry.registerComponent(appName, () => () => <App services={services} store={store} />);
