import {
  Input,
  MATROSKA,
  MP4,
  QTFF,
  UnsupportedInputFormatError,
  VideoSampleSink,
  WEBM,
  type InputVideoTrack,
  type Source,
} from 'mediabunny';

import { LONGEST_VIDEO_MINUTES, VideoError } from '../types';

export interface Pictures {
  readonly endMs: number;
  /** Holds the picture that was drawn last. */
  readonly context: OffscreenCanvasRenderingContext2D;
  /** Draws the first frame from `fromMs` on, upright, and gives its time. Null past the last. */
  draw(fromMs: number): Promise<number | null>;
}

/** As the cameras deliver. */
const LONGER_SIDE = 640;
/** A player shows a few frames more as the same length. */
const LONGEST_SECONDS = 60 * LONGEST_VIDEO_MINUTES + 1;
/** A file whose pictures end this long before it says that they do was cut short. */
const MISSING_SECONDS = 1;
const CODEC_NAMES: Record<string, string> = { avc: 'H.264', hevc: 'HEVC', prores: 'ProRes' };

async function trackOf(source: Source): Promise<InputVideoTrack> {
  // No playlist format, which could name other files.
  const input = new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
  const track = await input.getPrimaryVideoTrack().catch((error: unknown) => {
    if (!(error instanceof UnsupportedInputFormatError)) throw error;
    throw new VideoError('notVideo');
  });
  if (track) return track;
  // A recording that was interrupted has a header and no tracks.
  throw new VideoError((await input.getTracks()).length > 0 ? 'notVideo' : 'damaged');
}

async function requireDecoder(track: InputVideoTrack): Promise<void> {
  if (typeof VideoDecoder === 'undefined') throw new VideoError('noDecoder');
  if (await track.canDecode()) return;
  const codec = (await track.getCodec()) ?? String((await track.getInternalCodecId()) ?? '?').slice(0, 24);
  throw new VideoError('codec', CODEC_NAMES[codec] ?? codec.toUpperCase());
}

async function contextFor(track: InputVideoTrack): Promise<OffscreenCanvasRenderingContext2D> {
  const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
  const scale = Math.min(1, LONGER_SIDE / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  return canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;
}

/** Every frame must be decoded, since each builds on others, but only those asked for are converted and drawn. */
export async function openPictures(source: Source): Promise<Pictures> {
  const track = await trackOf(source);
  // Trimming leaves frames before zero, which no player shows.
  const start = Math.max(0, await track.getFirstTimestamp());
  const end = (await track.getDurationFromMetadata()) ?? (await track.computeDuration());
  if (end - start > LONGEST_SECONDS) throw new VideoError('tooLong');
  await requireDecoder(track);

  const context = await contextFor(track);
  const samples = new VideoSampleSink(track).samples(start);
  let reached = -Infinity;
  return {
    endMs: 1000 * end,
    context,
    async draw(fromMs) {
      for (;;) {
        const { value: sample } = await samples.next();
        if (!sample) break;
        try {
          reached = sample.timestamp + sample.duration;
          if (sample.timestamp - start > LONGEST_SECONDS) throw new VideoError('tooLong');
          const t = Math.round(1000 * sample.timestamp);
          if (t < fromMs) continue;
          sample.drawWithFit(context, { fit: 'fill' });
          return t;
        } finally {
          sample.close();
        }
      }
      if (reached < end - MISSING_SECONDS) throw new VideoError('damaged');
      return null;
    },
  };
}
