// Runs inside the installed package, away from this checkout, and serves it as Cloud Functions would.
const express = require('express');

const functions = require(process.cwd());
const loadedAtStart = Object.keys(require.cache).filter((file) =>
  /sharp|onnxruntime/.test(file),
);

const server = express()
  .use(
    '/functions/:name',
    express.json({ limit: '32mb' }),
    (request, response) => functions[request.params.name](request, response),
  )
  .use((request, response) => functions.web(request, response))
  .listen(0, '127.0.0.1', () =>
    process.send({
      url: `http://127.0.0.1:${server.address().port}`,
      names: Object.keys(functions),
      loadedAtStart,
    }),
  );
// An idle connection must not close just as a slow client uses it again.
server.keepAliveTimeout = 0;

process.once('disconnect', () => process.exit());
