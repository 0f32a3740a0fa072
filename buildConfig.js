// Settings that are fixed when the app is bundled. Babel inlines them as `BUILD_CONFIG.<name>`.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');
const { version } = require('./package.json');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

const RELEASE_SETTINGS = ['RELEASE_API_URL', 'OPERATOR_NAME', 'OPERATOR_ADDRESS', 'SUPPORT_EMAIL'];

function hasFirebase(platform) {
  return platform in FIREBASE_FILES && existsSync(path.join(__dirname, FIREBASE_FILES[platform]));
}

/** Xcode and Android Studio do not inherit a shell's environment, so .env is read as well. */
function readEnvironment() {
  const envFile = path.join(__dirname, '.env');
  const fileSettings = existsSync(envFile) ? parseEnv(readFileSync(envFile, 'utf8')) : {};
  return { ...fileSettings, ...process.env };
}

function checkReleaseSettings(environment) {
  const missingNames = RELEASE_SETTINGS.filter(name => !environment[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`A release build requires ${missingNames.join(', ')}. Set them in .env.`);
  }
  if (URL.parse(environment.RELEASE_API_URL)?.protocol !== 'https:') {
    throw new Error(`RELEASE_API_URL must be an https URL, not "${environment.RELEASE_API_URL}".`);
  }
}

function createBuildConfig(environment, platform) {
  const getSetting = name => environment[name]?.trim() ?? '';
  return {
    appVersion: version,
    hasFirebase: hasFirebase(platform),
    apiUrl: URL.parse(getSetting('RELEASE_API_URL'))?.href.replace(/\/+$/, '') ?? '',
    operatorName: getSetting('OPERATOR_NAME'),
    operatorAddress: getSetting('OPERATOR_ADDRESS'),
    supportEmail: getSetting('SUPPORT_EMAIL'),
    devHost: getSetting('DEV_HOST'),
    devApiPort: getSetting('API_PORT'),
    devPushGatewayPort: getSetting('PUSH_GATEWAY_PORT'),
  };
}

module.exports = { checkReleaseSettings, createBuildConfig, hasFirebase, readEnvironment };
