const { resolve } = require('node:path');
const metroConfig = require('../../scripts/build/metroConfig');

module.exports = {
  ...metroConfig(__dirname),
  // This folder is only another entry point: the app's source is two levels up.
  watchFolders: [resolve(__dirname, '../..')],
};
