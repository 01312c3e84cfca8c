// Bundled into one page by scripts/prepare/map.ts. It runs in a WebView on phones and in a frame on the web.
import { readMessageToMap, type MessageFromMap } from '@ows/core/stations/mapMessages';
import type { Camera } from '@ows/core/stations/viewport';
import { createYandexMap, type PageMap } from './yandexMap';

declare const YANDEX_SCRIPT_URL: string;

const phone = (window as { ReactNativeWebView?: { postMessage(text: string): void } }).ReactNativeWebView;
let appOrigin = '*';
let map: Promise<PageMap> | undefined;

function send(message: MessageFromMap): void {
  if (phone) phone.postMessage(JSON.stringify(message));
  else window.parent.postMessage(JSON.stringify(message), appOrigin);
}

/** A refused key shows as a script error, or as a script that defines nothing. Both reject here. */
async function load(camera: Camera): Promise<PageMap> {
  await new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), { src: YANDEX_SCRIPT_URL, onload, onerror }),
    );
  });
  await ymaps3.ready;
  return createYandexMap(ymaps3, document.querySelector('main')!, camera, send);
}

async function receive(event: Event): Promise<void> {
  const { data, source, origin } = event as MessageEvent<unknown>;
  if (!phone) {
    // Opened directly, or framed by its own origin, this page could reach the app's storage. It then loads nothing.
    if (source !== window.parent || origin === window.location.origin) return;
    appOrigin = origin;
  }
  const message = readMessageToMap(data);
  try {
    if (message?.type === 'pins') (await map)?.showPins(message.pins);
    else if (message && map) (await map).moveTo(message.camera);
    else if (message) {
      await (map = load(message.camera));
      send({ type: 'ready' });
    }
  } catch {
    send({ type: 'failed' });
  }
}

// Android's WebView delivers messages to the document; iOS and browsers deliver them to the window.
for (const target of [window, document]) target.addEventListener('message', (event) => void receive(event));
send({ type: 'listening' });
