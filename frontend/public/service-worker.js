// Caches the whole web app and serves it from there, so a hanging network is no slower than none.
// Replies of the API never pass through its cache. The build puts the release's name and files before this text.
/* global RELEASE */

const CACHE_PREFIX = 'release-';
const CACHE = CACHE_PREFIX + RELEASE.name;
const PAGE = `${location.origin}/app/`;
const BARE_PATHS = ['/', '/app'];
const BARE_PATH_TIMEOUT = 700;

// A file with a hash in its name never changes, so the copy that the page has just fetched will do.
const isImmutable = (file) => /[0-9a-f]{16}/.test(file);

async function store() {
  const requests = ['', ...RELEASE.files].map(
    (file) => new Request(PAGE + file, { cache: isImmutable(file) ? 'default' : 'reload' }),
  );
  const cache = await caches.open(CACHE);
  if (!(await cache.match(PAGE, { ignoreVary: true }))) await cache.addAll(requests);
  // A captive portal answers every address with its own page, which must not become the app.
  for (const file of RELEASE.files.filter((name) => name.endsWith('.js'))) {
    const reply = await cache.match(PAGE + file, { ignoreVary: true });
    if (!reply.headers.get('content-type').includes('javascript')) {
      await caches.delete(CACHE);
      throw new Error(`${file} is not a script`);
    }
  }
  // Up to 1.2.0 the browser was told to keep these redirects for a year. Asking again replaces them.
  await Promise.allSettled(BARE_PATHS.map((path) => fetch(path, { cache: 'reload', redirect: 'manual' })));
  await skipWaiting();
}

/** The release before this one stays, for tabs that still run it and have chunks yet to load. */
async function takeOver() {
  const older = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
  await clients.claim();
}

async function serve(request) {
  const wanted = request.mode === 'navigate' ? PAGE : request;
  const current = await caches.match(wanted, { cacheName: CACHE, ignoreVary: true });
  return current ?? (await caches.match(wanted, { ignoreVary: true })) ?? fetch(request);
}

/** The server is asked first, since another site may have taken over its address, as happens on localhost. */
async function serveBarePath({ url }) {
  const reply = await Promise.race([
    fetch(url, { cache: 'no-store', redirect: 'manual', headers: { accept: 'text/html' } }).catch(() => {}),
    new Promise((resolve) => setTimeout(resolve, BARE_PATH_TIMEOUT)),
  ]);
  return reply?.ok || reply?.type === 'opaqueredirect' ? reply : Response.redirect(PAGE);
}

async function openLink(link) {
  const tabs = await clients.matchAll({ type: 'window', includeUncontrolled: true });
  const tab = tabs.find(({ url }) => url.startsWith(PAGE));
  if (!tab) return clients.openWindow(PAGE + link.slice(1));
  tab.postMessage({ link });
  return tab.focus();
}

addEventListener('install', (event) => event.waitUntil(store()));
addEventListener('activate', (event) => event.waitUntil(takeOver()));

addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET') return;
  if (request.url.startsWith(PAGE)) event.respondWith(serve(request));
  else if (request.mode === 'navigate' && BARE_PATHS.includes(new URL(request.url).pathname))
    event.respondWith(serveBarePath(request));
});

addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openLink(event.notification.data.link));
});
