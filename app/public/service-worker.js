// Keeps the web app's own files, so that it opens offline. It never sees or keeps an answer of the API.
const CACHE = "web-app";
const PAGE = "/";
const PATIENCE_MS = 2000;
const BUILT_FILE = /\/(?:_expo|assets)\/[^"'\s]*[.-][\da-f]{32}[^"'\s]*/g;

/** Stores every built file that `text` names, and those that they name in turn. */
async function keepFilesNamedIn(text, cache, kept) {
  for (const path of text.match(BUILT_FILE) ?? []) {
    const { href } = new URL(path, self.location);
    if (kept.has(href)) continue;
    kept.add(href);
    if (!(await cache.match(href))) await cache.add(href);
    if (href.endsWith(".js")) {
      await keepFilesNamedIn(await (await cache.match(href)).text(), cache, kept);
    }
  }
}

// The page is stored last, so the one in the cache always has all of its files.
async function keepBuild(page) {
  const cache = await caches.open(CACHE);
  const html = await page.clone().text();
  if (html === (await (await cache.match(PAGE))?.text())) return;
  const kept = new Set([new URL(PAGE, self.location).href]);
  await keepFilesNamedIn(html, cache, kept);
  await cache.put(PAGE, page);
  for (const request of await cache.keys()) {
    if (!kept.has(request.url)) await cache.delete(request);
  }
}

async function fetchPage() {
  const page = await fetch(PAGE);
  if (!page.ok) throw new Error(`The page answered ${page.status}`);
  return page;
}

async function openPage(event) {
  const fresh = fetchPage();
  event.waitUntil(Promise.allSettled([fresh.then((page) => keepBuild(page.clone()))]));
  const stored = await caches.match(PAGE);
  if (!stored) return fresh;
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, stored));
  return Promise.race([fresh.catch(() => stored), tooSlow]);
}

self.addEventListener("install", (event) => {
  event.waitUntil(fetchPage().then(keepBuild));
  self.skipWaiting();
});

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== "GET" || origin !== self.location.origin) return;
  if (request.mode === "navigate" && pathname === PAGE) {
    event.respondWith(openPage(event));
  } else if (pathname.match(BUILT_FILE)) {
    event.respondWith(caches.match(origin + pathname).then((stored) => stored ?? fetch(request)));
  }
});
