const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** A dev Expo root imports the app from the repository above it, so Metro must watch that too. */
module.exports = function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.join(__dirname, '..')] };
};
