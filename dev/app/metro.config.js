const config = require('../../metro.config');
const { expo } = require('./app.json');

// Otherwise the web build would read the release's config, which needs `.env`.
process.env.APP_MANIFEST = JSON.stringify(expo);

// The release's own set-up, so that the two builds share one cache. Only the entry point is here.
module.exports = {
  ...config,
  server: { ...config.server, unstable_serverRoot: __dirname },
};
