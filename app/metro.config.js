const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro resolves only what it watches, so server/, dev/, test/ and tools/ cannot be bundled.
  watchFolders: [path.resolve(__dirname, '../core'), path.resolve(__dirname, '../node_modules')],
});
