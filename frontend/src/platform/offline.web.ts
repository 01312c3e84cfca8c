let ready: Promise<unknown> | undefined;
let loadScreens = (): Promise<unknown> => Promise.resolve();

/** React shows a screen that it had to wait for no sooner than 300 ms later, so screens load ahead of use. */
export function setScreenLoader(load: () => Promise<unknown>): void {
  loadScreens = load;
}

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
 * Resolves once the app's screens are loaded and cached, and no download is left running. Files under /generated/
 * that are fetched afterwards stay cached too. Never rejects: without a service worker the app still
 * works online.
 */
export async function readyForOffline(): Promise<void> {
  if (!__DEV__) await (ready ??= Promise.allSettled([loadScreens(), install()]));
}

/** A race may end out of reach of the network, so its reel's encoder is fetched before it starts. */
export async function readyForOfflineRace(): Promise<void> {
  const encoder = readyForOffline().then(async () => (await fetch('/generated/reel.js')).blob());
  await (ready = Promise.allSettled([encoder]));
}
