const path = require('node:path');
const { checkReleaseSettings, createBuildConfig, readEnvironment } = require('./buildConfig');

const ENTRY_POINTS = ['index.js', 'dev/index.js'].map(file => path.join(__dirname, file));

module.exports = api => {
  const environment = readEnvironment();
  const platform = api.caller(caller => caller?.platform);
  if (api.env('production')) {
    checkReleaseSettings(environment);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: ['react-native-worklets/plugin'],
    overrides: [
      {
        test: filename => ENTRY_POINTS.includes(filename),
        plugins: [['transform-define', { BUILD_CONFIG: createBuildConfig(environment, platform) }]],
      },
    ],
  };
};
