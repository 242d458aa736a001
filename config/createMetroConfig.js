const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** The same configuration for the release root and for the two Expo roots in dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // For the city list.
  config.resolver.assetExts.push('txt');
  // A dev root imports the app from the repository above it.
  config.watchFolders = [path.join(__dirname, '..')];
  return config;
};
