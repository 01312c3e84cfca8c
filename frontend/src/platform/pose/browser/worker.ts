// A classic worker, bundled by scripts/prepare/pose.ts. Pixels come in, and only landmarks go out.
import { createAsyncPipeline } from '@ows/core/pose/asyncPipeline';
import { uprightRgba, type Picture } from '@ows/core/pose/picture';

import { Mutex } from 'async-mutex';
import type { FrameRequest, WorkerReply } from './messages';
import { loadBrowserModels } from './models';
import { stayAwakeFor } from './stayAwake';

const reply = (message: WorkerReply): void => self.postMessage(message);
const fail = (cause: unknown): void => reply({ kind: 'failed', reason: String(cause) });

function createPixelReader(): (image: ImageBitmap) => Picture {
  const canvas = new OffscreenCanvas(1, 1);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  return (image) => {
    const { width, height } = image;
    if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
    context.drawImage(image, 0, 0);
    image.close();
    return uprightRgba(new Uint8Array(context.getImageData(0, 0, width, height).data.buffer), width, height);
  };
}

async function serve(): Promise<void> {
  const { run, threads, allow } = await stayAwakeFor(loadBrowserModels());
  const read = createPixelReader();
  let pipeline = createAsyncPipeline(run);
  const answer = async ({ image, t, fresh, demand }: FrameRequest): Promise<void> => {
    if (fresh) pipeline = createAsyncPipeline(run);
    allow(demand.restMs);
    reply({ kind: 'frame', frame: await pipeline(read(image), t, demand) });
  };
  const answering = new Mutex();
  self.onmessage = ({ data }: MessageEvent<FrameRequest>) => {
    answering.runExclusive(() => answer(data)).catch(fail);
  };
  reply({ kind: 'loaded', threads });
}

serve().catch(fail);
