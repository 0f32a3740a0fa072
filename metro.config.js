const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { createBuildConfig, readEnvironment } = require('./buildConfig');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines these settings, so a change must invalidate Metro's cache.
  cacheVersion: JSON.stringify(
    ['android', 'ios'].map(platform => createBuildConfig(readEnvironment(), platform)),
  ),
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
