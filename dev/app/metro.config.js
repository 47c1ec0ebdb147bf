const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// This folder is only another entry point: the app's source is two levels up.
const config = getDefaultConfig(__dirname);
config.watchFolders = [resolve(__dirname, '../..')];
config.resolver.blockList = [
  /[\\/]\.local[\\/](web|data|emulator-\d+)[\\/]/,
].concat(config.resolver.blockList);

module.exports = config;
