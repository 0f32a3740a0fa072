const { checkReleaseSettings, createBuildConfig, readEnvironment } = require('./buildConfig');

module.exports = api => {
  const environment = readEnvironment();
  const platform = api.caller(caller => caller?.platform);
  if (api.env('production')) {
    checkReleaseSettings(environment);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-define', { BUILD_CONFIG: createBuildConfig(environment, platform) }],
      'react-native-worklets/plugin',
    ],
  };
};
