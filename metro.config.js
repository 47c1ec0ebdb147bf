const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build inlines the settings, so a cached one must not outlive them.
config.cacheVersion = JSON.stringify(
  require('expo/config').getConfig(__dirname).exp.extra,
);
config.resolver.blockList = [
  /[\\/]\.local[\\/](web|data|emulator-\d+)[\\/]/,
].concat(config.resolver.blockList);

module.exports = config;
