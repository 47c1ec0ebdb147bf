// Runs inside the installed package, away from this checkout, and reports what it could do.
const { once } = require('node:events');
const { readFileSync } = require('node:fs');
const { createServer } = require('node:http');

async function main([uid]) {
  const functions = require(process.cwd());
  const loadedAtStart = Object.keys(require.cache).filter((file) =>
    /sharp|onnxruntime/.test(file),
  );

  const site = createServer(functions.web).listen(0, '127.0.0.1');
  await once(site, 'listening');
  const get = (path) =>
    fetch(`http://127.0.0.1:${site.address().port}${path}`, {
      headers: { 'Accept-Encoding': 'br' },
    });
  const [, scriptPath] = (await (await get('/profile')).text()).match(
    /src="([^"]*\/index-[^"]+)"/,
  );
  const script = await get(scriptPath);

  const scan = await functions.scan.run({
    auth: { uid, token: JSON.parse(process.env.CLAIMS) },
    rawRequest: { get: () => undefined },
    data: {
      name: 'scanReceipt',
      requestId: 'a',
      input: { photos: [readFileSync('receipt.jpg', 'base64')] },
    },
  });

  const report = {
    names: Object.keys(functions),
    loadedAtStart,
    scan,
    script: {
      encoding: script.headers.get('content-encoding'),
      caching: script.headers.get('cache-control'),
      hasSettings: (await script.text()).includes(
        'demo-release.firebaseapp.com',
      ),
    },
    appLinks: await (await get('/.well-known/assetlinks.json')).json(),
  };
  process.stdout.write(`\n${JSON.stringify(report)}`, () => process.exit(0));
}

void main(process.argv.slice(2));
