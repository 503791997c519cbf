// Serves the preview's files from Cache Storage, so that an image loads by URI as it does on a phone.
self.addEventListener('message', () => self.clients.claim());

self.addEventListener('fetch', (event) => {
  if (!new URL(event.request.url).pathname.startsWith('/files/')) return;
  event.respondWith(
    self.caches
      .match(event.request.url)
      .then((response) => response ?? new Response(null, { status: 404 })),
  );
});
