// Browsers only: scripts/build.ts bundles this file by itself and fills in the two constants.
import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkFirst, NetworkOnly } from 'workbox-strategies';

declare const SHELL_FILES: PrecacheEntry[];
declare const GENERATED_CACHE: string;
declare function skipWaiting(): Promise<void>;

const generated = { cacheName: GENERATED_CACHE, matchOptions: { ignoreVary: true } };

void skipWaiting();
clientsClaim();

// A park often has a signal but no throughput, so the cached page steps in after a short wait.
registerRoute(
  ({ request }) => request.destination === 'document',
  new NetworkOnly({
    networkTimeoutSeconds: 3,
    plugins: [new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
  }),
);
precacheAndRoute(SHELL_FILES);

// The server keeps the station pack current. Asking costs a few bytes while it has not changed.
registerRoute('/generated/stations.bin', new NetworkFirst({ ...generated, networkTimeoutSeconds: 2 }));

// Models, places and the encoder are cached when first used, not before.
registerRoute(
  ({ request, sameOrigin, url }) =>
    sameOrigin && request.mode !== 'navigate' && url.pathname.startsWith('/generated/'),
  new CacheFirst(generated),
);

addEventListener('activate', async () => {
  const outdated = (await caches.keys()).filter(
    (name) => name.startsWith('generated-') && name !== GENERATED_CACHE,
  );
  await Promise.all(outdated.map((name) => caches.delete(name)));
});
