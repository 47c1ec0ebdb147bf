// Node's servers close an idle connection after five seconds, which a busy client
// may be reusing at that moment. Here only the client closes one.
require('node:diagnostics_channel').subscribe(
  'http.server.request.start',
  ({ server }) => (server.keepAliveTimeout = 0),
);
