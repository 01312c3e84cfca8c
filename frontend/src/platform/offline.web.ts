let ready: Promise<void> | undefined;

function settled(worker: ServiceWorker | null): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (!worker || worker.state === 'activated' || worker.state === 'redundant') resolve();
    };
    worker?.addEventListener('statechange', check);
    check();
  });
}

async function install(): Promise<void> {
  const controlled = navigator.serviceWorker.controller !== null;
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  await settled(registration.installing ?? registration.waiting ?? registration.active);
  if (controlled) return;
  // What loaded before the worker took over has not passed through its cache.
  const loaded = performance.getEntriesByType('resource').map((entry) => entry.name);
  await Promise.all(
    loaded.filter((url) => url.includes('/generated/')).map(async (url) => (await fetch(url)).blob()),
  );
}

/**
 * Resolves once the app's screens are cached and no download is left running. Files under /generated/
 * that are fetched afterwards stay cached too. Never rejects: without a service worker the app still
 * works online.
 */
export function readyForOffline(): Promise<void> {
  ready ??= __DEV__ ? Promise.resolve() : install().catch(() => undefined);
  return ready;
}
