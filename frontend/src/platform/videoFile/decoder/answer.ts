import type { Source } from 'mediabunny';

import type { DecoderReply, DecoderRequest } from '../messages';
import { VideoError } from '../types';
import { openPictures, type Pictures } from './pictures';

/** The decoder's side of the conversation, the same in a browser's worker and a phone's WebView. */
export function createAnswerer<Input, Pixels>(
  sourceOf: (input: Input) => Source,
  pixelsOf: (context: OffscreenCanvasRenderingContext2D) => Pixels,
): (request: DecoderRequest<Input>) => Promise<DecoderReply<Pixels>> {
  let pictures: Pictures;
  return async (request) => {
    try {
      if (request.kind === 'open') {
        pictures = await openPictures(sourceOf(request.input));
        return { kind: 'opened', endMs: pictures.endMs };
      }
      const t = await pictures.draw(request.fromMs);
      return t === null ? { kind: 'ended' } : { kind: 'picture', t, pixels: pixelsOf(pictures.context) };
    } catch (error) {
      if (error instanceof VideoError) return { kind: 'failed', problem: error.problem, codec: error.codec };
      console.error(error);
      // The system takes a decoder away from an app in the background.
      const reclaimed = (error as Error).name === 'QuotaExceededError';
      return { kind: 'failed', problem: reclaimed ? 'stopped' : 'damaged' };
    }
  };
}
