const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../node_modules', '../contract'].map(folder =>
    path.resolve(__dirname, folder),
  ),
  // The address is inlined, so a build for another backend must not reuse cached files.
  cacheVersion: `backend:${process.env.NOTICE_BOARD_API_URL}`,
});
