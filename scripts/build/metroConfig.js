const { getDefaultConfig } = require('expo/metro-config');

/** What the release and the local entry point have in common. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.blockList = [
    /[\\/]\.local[\\/](web|data|emulator-\d+)[\\/]/,
  ].concat(config.resolver.blockList);
  // A module runs when it is first used, so opening Home does not run every screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
