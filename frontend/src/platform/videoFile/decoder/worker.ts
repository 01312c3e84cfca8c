// The decoder in a browser, bundled by scripts/prepare/videoDecoder.ts.
import { BlobSource } from 'mediabunny';

import type { DecoderRequest } from '../messages';
import { createAnswerer } from './answer';

const answer = createAnswerer(
  (file: Blob) => new BlobSource(file),
  ({ canvas }) => canvas.transferToImageBitmap(),
);

self.onmessage = async ({ data }: MessageEvent<DecoderRequest<Blob>>) => {
  const reply = await answer(data);
  self.postMessage(reply, { transfer: reply.kind === 'picture' ? [reply.pixels] : [] });
};
