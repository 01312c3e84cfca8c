import { execFileSync } from 'node:child_process';

import { uprightRgba, type Picture } from '@ows/core/pose/picture';

/** The first frames of a video, decoded by ffmpeg. */
export function videoFrames(file: string, limit: number): Picture[] {
  const probe = '-v error -select_streams v:0 -show_entries stream=width,height -of csv=p=0'.split(' ');
  const [width = 0, height = 0] = String(execFileSync('ffprobe', [...probe, file]))
    .split(',')
    .map(Number);
  const raw = `-frames:v ${limit} -f rawvideo -pix_fmt rgba -`.split(' ');
  const bytes = execFileSync('ffmpeg', ['-v', 'error', '-i', file, ...raw], { maxBuffer: Infinity });
  const frameBytes = width * height * 4;
  return Array.from({ length: bytes.length / frameBytes }, (_, index) =>
    uprightRgba(bytes.subarray(index * frameBytes, (index + 1) * frameBytes), width, height),
  );
}
