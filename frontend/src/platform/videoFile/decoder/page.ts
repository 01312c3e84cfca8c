// The decoder in a phone's WebView, bundled by scripts/prepare/videoDecoder.ts.
import { fromByteArray, toByteArray } from 'base64-js';
import { CustomSource } from 'mediabunny';

import type { FromPage, ToPage, WrittenPixels } from '../messages';
import { createAnswerer } from './answer';

declare const ReactNativeWebView: { postMessage(text: string): void };

/** A WebView fails on very long strings. */
const CHUNK_BYTES = 512 * 1024;

const send = (message: FromPage): void => ReactNativeWebView.postMessage(JSON.stringify(message));
const waiting = new Map<number, (base64: string) => void>();
let reads = 0;

async function read(start: number, end: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(end - start);
  for (let at = start; at < end; at += CHUNK_BYTES) {
    const id = reads++;
    const base64 = await new Promise<string>((resolve) => {
      waiting.set(id, resolve);
      send({ kind: 'read', id, start: at, end: Math.min(end, at + CHUNK_BYTES) });
    });
    waiting.delete(id);
    bytes.set(toByteArray(base64), at - start);
  }
  return bytes;
}

function written(context: OffscreenCanvasRenderingContext2D): WrittenPixels {
  const { width, height, data } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  return { width, height, rgba: fromByteArray(new Uint8Array(data.buffer)) };
}

const answer = createAnswerer(
  (size: number) => new CustomSource({ getSize: () => size, read, prefetchProfile: 'fileSystem' }),
  written,
);

// Android's WebView sends its message to the document, and listening in the capture phase catches that too.
self.addEventListener(
  'message',
  ({ data }: MessageEvent<string>) => {
    const message = JSON.parse(data) as ToPage;
    if (message.kind === 'bytes') waiting.get(message.id)?.(message.base64);
    else void answer(message).then(send);
  },
  { capture: true },
);
send({ kind: 'ready' });
