import { uprightRgba } from '@ows/core/pose/picture';
import { createSyncPipeline } from '@ows/core/pose/syncPipeline';
import type { VideoPoses } from '@ows/core/video/check';
import { fromByteArray, toByteArray } from 'base64-js';
import { File, FileMode } from 'expo-file-system';

import { loadPhoneModels } from '../pose/phone/models';
import { DecoderClient, type PoseFinder } from './decoderClient';
import type { FromPage, ToPage, WrittenPixels } from './messages';

export interface PageClient {
  readonly poses: Promise<VideoPoses>;
  receive(text: string): void;
  fail(): void;
  close(): void;
}

/** On the JavaScript thread, which has only a progress bar to draw and is free between frames. */
async function loadFinder(): Promise<PoseFinder<WrittenPixels>> {
  const { models, release } = await loadPhoneModels();
  const pipeline = createSyncPipeline(models);
  return {
    track: ({ rgba, width, height }, t, demand) =>
      pipeline(uprightRgba(toByteArray(rgba), width, height), t, demand),
    release,
  };
}

function readStretch(file: File, start: number, end: number): string {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return fromByteArray(handle.readBytes(end - start));
  } finally {
    handle.close();
  }
}

/** Serves a file to the decoder's page in stretches, so that a large one is never whole in memory. */
export function createPageClient(uri: string, post: (text: string) => void): PageClient {
  const file = new File(uri);
  const send = (message: ToPage): void => post(JSON.stringify(message));
  let markReady = (): void => {};
  const ready = new Promise<void>((resolve) => (markReady = resolve));
  const client = new DecoderClient<number, WrittenPixels>((request) => void ready.then(() => send(request)));
  const fail = (): void => client.fail('stopped');
  return {
    poses: client.open(file.size, loadFinder),
    receive(text) {
      const message = JSON.parse(text) as FromPage;
      if (message.kind === 'ready') return markReady();
      if (message.kind !== 'read') return client.receive(message);
      try {
        send({ kind: 'bytes', id: message.id, base64: readStretch(file, message.start, message.end) });
      } catch {
        // The system may empty the cache at any time.
        fail();
      }
    },
    fail,
    close: () => client.close(),
  };
}
