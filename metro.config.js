const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.blockList = [
  /[\\/]\.local[\\/](web|data|emulator-\d+)[\\/]/,
].concat(config.resolver.blockList);

// A module runs when it is first used, so opening Home does not run every screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// On the web, Expo writes the app's config into one module as JSON, and the cache's key
// knows nothing of it. That module is never cached, so no build gets another's settings.
const holdsAppConfig = ({ output }) =>
  output.some(({ data }) => /"slug\\?":/.test(data.code));

config.cacheStores = config.cacheStores.map((store) => ({
  get: (key) => store.get(key),
  set: async (key, module) => holdsAppConfig(module) || store.set(key, module),
  clear: () => store.clear(),
}));

module.exports = config;
