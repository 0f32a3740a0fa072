/** Packages that publish untranspiled or ES module code. */
const UNTRANSPILED_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'redux-remember',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    modulePathIgnorePatterns: ['<rootDir>/(.data|android|build|ios|server)/'],
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  };
}

module.exports = {
  // Tests that render (*.test.tsx) and tests of the native adapters run under both platforms.
  projects: [
    createProject('ios', ['**/*.test.{js,ts,tsx}']),
    createProject('android', ['**/*.test.tsx', '**/services/native/*.test.ts']),
  ],
  // The first render of a test file loads React Native's components, which a cold cache transpiles.
  testTimeout: 60_000,
};
