const { hasFirebase } = require('./buildConfig');

// Firebase's native code fails without its config file, so it is linked only where that exists.
const firebaseLinking = {
  platforms: {
    ...(!hasFirebase('android') && { android: null }),
    ...(!hasFirebase('ios') && { ios: null }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebaseLinking,
    '@react-native-firebase/crashlytics': firebaseLinking,
  },
};
