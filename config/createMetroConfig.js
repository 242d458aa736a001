const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

/** The same configuration for the release root and for the two Expo roots in dev/. */
module.exports = function createMetroConfig(projectRoot) {
  // Expo's defaults, plus the debug id by which Sentry finds a bundle's source map.
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });
  // For the city list.
  config.resolver.assetExts.push('txt');
  // A dev root imports the app from the repository above it.
  config.watchFolders = [path.join(__dirname, '..')];
  return config;
};
