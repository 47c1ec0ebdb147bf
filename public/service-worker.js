/* global ASSETS -- the build puts this list above */

// Keeps the app's own files, so that it opens in a browser with no connection.
const CACHE = 'salusalo';
const SHELL = '/';
const APP_PAGES = /^\/($|(j|groups|bills|balances)\/)/;
const PATIENCE_MS = 1500;

self.addEventListener('install', (event) => {
  self.skipWaiting();
  // Votes and commands need not wait for this worker to wake.
  event.addRoutes?.({
    condition: { requestMethod: 'POST' },
    source: 'network',
  });
  event.waitUntil(
    caches.open(CACHE).then((cache) => cache.addAll([SHELL, ...ASSETS])),
  );
});

async function dropOldBuilds() {
  const cache = await caches.open(CACHE);
  for (const request of await cache.keys()) {
    const { pathname } = new URL(request.url);
    if (pathname !== SHELL && !ASSETS.includes(pathname))
      await cache.delete(request);
  }
  await self.clients.claim();
}

self.addEventListener('activate', (event) => event.waitUntil(dropOldBuilds()));

const saved = (path) => caches.match(path, { ignoreVary: true });

/** The newest page if it comes soon. On a weak signal the app's own pages do not wait for it. */
function openPage(request, pathname) {
  const fetched = fetch(request).catch(() => saved(SHELL));
  if (!APP_PAGES.test(pathname)) return fetched;
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  return Promise.race([
    fetched,
    late.then(async () => (await saved(SHELL)) ?? fetched),
  ]);
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate' && request.method === 'GET') {
    event.respondWith(openPage(request, pathname));
  } else if (ASSETS.includes(pathname)) {
    event.respondWith(
      saved(pathname).then((response) => response ?? fetch(request)),
    );
  }
});
