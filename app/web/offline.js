/* global BUILD, self, caches */
// The service worker that lets the app start with no server. It keeps the build's own files and
// never touches the API, so it holds nothing of any user.

const PAGE = './';
const PATIENCE_MS = 3000;

async function keepBuild() {
  const cache = await caches.open(BUILD.version);
  await cache.addAll([PAGE, ...BUILD.files]);
  await self.skipWaiting();
}

async function dropOtherBuilds() {
  const others = (await caches.keys()).filter(name => name !== BUILD.version);
  await Promise.all(others.map(name => caches.delete(name)));
}

/** The server's page comes first, so that a new release is picked up at once. */
async function page() {
  const fresh = await fetch(PAGE, {
    signal: AbortSignal.timeout(PATIENCE_MS),
  }).catch(() => undefined);
  return fresh?.ok ? fresh : caches.match(PAGE);
}

async function asset(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', event => event.waitUntil(keepBuild()));
self.addEventListener('activate', event => event.waitUntil(dropOtherBuilds()));
self.addEventListener('fetch', event => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(page());
  else if (request.url.startsWith(`${self.registration.scope}assets/`))
    event.respondWith(asset(request));
});
