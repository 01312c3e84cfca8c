import { fetchGenerated } from '../bundledDataFiles.web';

/** Long enough for the first screen to have loaded, and for someone who came to train to have left the map. */
const STAYED_MS = 8000;
const FILES = ['land.json', 'places.json'];

export async function readLandJson(): Promise<string> {
  return (await fetchGenerated('land.json')).text();
}

/** Lets the service worker cache the coastlines and places before a first use offline. Returns how to call it off. */
export function keepMapFilesOffline(): () => void {
  const timer = setTimeout(() => {
    if (!navigator.serviceWorker?.controller) return;
    for (const name of FILES)
      fetchGenerated(name)
        .then((response) => response.blob())
        .catch(() => undefined);
  }, STAYED_MS);
  return () => clearTimeout(timer);
}
