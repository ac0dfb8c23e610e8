const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists packages to the workspace root, and Metro sees only the folders it watches.
  watchFolders: ['../node_modules', '../core'].map(folder =>
    path.resolve(__dirname, folder),
  ),
});
