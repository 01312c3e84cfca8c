// The one renderer: a worker's script on the web, and a WebView's page on phones. See scripts/prepare/reel.ts.
import type { Story } from '@ows/core/reel/story';
import { fromByteArray } from 'base64-js';

import type { RendererMessage } from '../messages';
import { canEncode, encodeReel } from './encode';

const CHUNK_BYTES = 192 * 1024;

const host =
  (self as { ReactNativeWebView?: { postMessage(text: string): void } }).ReactNativeWebView ?? self;
const send = (message: RendererMessage): void => host.postMessage(JSON.stringify(message));

async function render(story: Story): Promise<void> {
  if (!(await canEncode())) return send({ kind: 'failed', failure: 'unsupported' });
  const mp4 = await encodeReel(story, (share) => send({ kind: 'progress', share }));
  for (let start = 0; start < mp4.length; start += CHUNK_BYTES) {
    send({ kind: 'chunk', base64: fromByteArray(mp4.subarray(start, start + CHUNK_BYTES)) });
  }
  send({ kind: 'done' });
}

// Android's WebView sends its message to the document, and listening in the capture phase catches that too.
self.addEventListener(
  'message',
  ({ data }: MessageEvent<string>) =>
    render(JSON.parse(data) as Story).catch(() => send({ kind: 'failed', failure: 'failed' })),
  { capture: true, once: true },
);
send({ kind: 'ready' });
