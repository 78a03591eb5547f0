// Keeps a copy of the app's one page, so that the web app still starts when the server is out of
// reach. The scripts and fonts that the page names never change, and the browser's cache has them.
const openCache = () => caches.open("lineup-page");
const savePage = () => openCache().then((cache) => cache.add("/"));
const savedPage = () => openCache().then((cache) => cache.match("/"));

self.addEventListener("install", (event) => {
  event.waitUntil(savePage().then(() => self.skipWaiting()));
});

async function openPage(event) {
  const reply = await fetch(event.request).catch(() => Response.error());
  const unreachable = reply.type === "error" || [502, 503, 504].includes(reply.status);
  if (unreachable) return (await savedPage()) ?? reply;
  event.waitUntil(savePage().catch(() => undefined));
  return reply;
}

self.addEventListener("fetch", (event) => {
  const { mode, method } = event.request;
  if (mode === "navigate" && method === "GET") event.respondWith(openPage(event));
});
