const { getConfig } = require('expo/config');
const metroConfig = require('./scripts/build/metroConfig');

module.exports = {
  ...metroConfig(__dirname),
  // The web build inlines the settings, so a cached one must not outlive them.
  cacheVersion: JSON.stringify(getConfig(__dirname).exp.extra),
};
