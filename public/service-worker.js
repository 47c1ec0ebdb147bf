/* global ASSETS -- the build puts this list above */

// Keeps the app's own files, so that it opens in a browser with no connection.
const CACHE = 'salusalo';
const SHELL = '/';

self.addEventListener('install', (event) => {
  self.skipWaiting();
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

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  const saved = (path) => caches.match(path, { ignoreVary: true });
  if (request.mode === 'navigate' && request.method === 'GET') {
    event.respondWith(fetch(request).catch(() => saved(SHELL)));
  } else if (ASSETS.includes(pathname)) {
    event.respondWith(
      saved(pathname).then((response) => response ?? fetch(request)),
    );
  }
});
