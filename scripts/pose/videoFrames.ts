import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { uprightRgba, type Picture } from '@ows/core/pose/picture';

export interface VideoFrame {
  readonly picture: Picture;
  /** Milliseconds from the start of the file. */
  readonly t: number;
}

interface Stream {
  width: number;
  height: number;
  avg_frame_rate: string;
  side_data_list?: { rotation?: number }[];
}

/** As the app's cameras deliver. */
const LONGER_SIDE = 640;
const MOST_FRAMES_A_SECOND = 30;

/** A playlist dressed up as a video must not make ffmpeg fetch anything. */
const input = (file: string): string[] => [
  '-v',
  'error',
  '-protocol_whitelist',
  'file',
  '-i',
  `file:${file}`,
];

function probe(file: string): { width: number; height: number; rate: number } {
  const entries = 'stream=width,height,avg_frame_rate:stream_side_data=rotation';
  const { error, stdout } = spawnSync(
    'ffprobe',
    [...input(file), '-select_streams', 'v:0', '-show_entries', entries, '-of', 'json'],
    { encoding: 'utf8' },
  );
  if (error) throw new Error('reading a video needs ffmpeg and ffprobe on the PATH');
  const stream = (JSON.parse(stdout) as { streams?: Stream[] }).streams?.[0];
  if (!stream?.width) throw new Error('not a video that ffmpeg can read');

  const [frames = 0, seconds = 1] = stream.avg_frame_rate.split('/').map(Number);
  const scale = Math.min(1, LONGER_SIDE / Math.max(stream.width, stream.height));
  const [width, height] = [Math.round(stream.width * scale), Math.round(stream.height * scale)];
  const onItsSide = stream.side_data_list?.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return {
    ...(onItsSide ? { width: height, height: width } : { width, height }),
    rate: Math.min(frames / seconds || MOST_FRAMES_A_SECOND, MOST_FRAMES_A_SECOND),
  };
}

/** A video's frames, upright and at its own rate, decoded by ffmpeg as they are asked for. */
export async function* videoFrames(file: string, limit = Infinity): AsyncGenerator<VideoFrame> {
  const { width, height, rate } = probe(file);
  const raw = `-an -vf fps=${rate},scale=${width}:${height} -filter_threads 1 -f rawvideo -pix_fmt rgba -`;
  const ffmpeg = spawn('ffmpeg', ['-nostdin', '-threads', '1', ...input(file), ...raw.split(' ')]);
  const ending = Promise.all([once(ffmpeg, 'close'), text(ffmpeg.stderr)]);
  let bytes = new Uint8Array(width * height * 4);
  let filled = 0;
  let index = 0;
  try {
    for await (let chunk of ffmpeg.stdout as AsyncIterable<Buffer>) {
      while (chunk.length > 0) {
        const copied = chunk.copy(bytes, filled);
        chunk = chunk.subarray(copied);
        filled += copied;
        if (filled < bytes.length) continue;
        yield { picture: uprightRgba(bytes, width, height), t: Math.round((1000 * index) / rate) };
        if (++index >= limit) return;
        bytes = new Uint8Array(bytes.length);
        filled = 0;
      }
    }
    const [[code], complaint] = await ending;
    // A file that was cut short would otherwise pass for a shorter set.
    if (code !== 0 || complaint.includes('partial file')) {
      throw new Error(`a damaged video (${complaint.trim().split('\n').at(-1)})`);
    }
  } finally {
    ffmpeg.kill();
  }
}
