import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { filmSet } from '@ows/core/body/film';
import { afterAll, expect, it } from 'vitest';
import { videoFrames } from './pose/videoFrames';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

const script = fileURLToPath(new URL('replay.ts', import.meta.url));
const replay = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', script, ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: folder },
  });
const squats = (amount) =>
  JSON.stringify({ width: 720, height: 1280, frames: filmSet('squat', { amount, fps: 8 }) });

it('prints one line for each recording, plain or gzipped, and names a bad one', () => {
  writeFileSync(join(folder, 'two.json'), squats(2));
  writeFileSync(join(folder, 'one.json.gz'), gzipSync(squats(1)));
  writeFileSync(join(folder, 'clip.txt'), 'ftyp');
  const { stdout, stderr, status } = replay('--exercise', 'Squat', 'two.json', 'one.json.gz', 'clip.txt');
  expect(stdout.trim().split('\n').map(JSON.parse)).toMatchObject([
    { reps: 2, repTimesMs: [expect.any(Number), expect.any(Number)], holdSeconds: 0, formScore: 100 },
    { reps: 1 },
  ]);
  expect(stderr).toMatch(/^clip\.txt: neither a JSON recording/);
  expect(status).toBe(1);
});

const ffmpeg = (args) => spawnSync('ffmpeg', ['-v', 'error', ...args.split(' ')], { cwd: folder });

it.skipIf(ffmpeg('-version').error)(
  'takes a video as a phone saves it, and names a file that is none',
  async () => {
    ffmpeg('-f lavfi -i color=gray:1280x720:rate=60:duration=0.5 wide.mp4');
    ffmpeg('-i wide.mp4 -c copy -metadata:s:v rotate=90 tall.MOV');
    const frames = [];
    for await (const { t, picture } of videoFrames(join(folder, 'wide.mp4'), 3))
      frames.push([t, picture.width, picture.height]);
    expect(frames).toEqual([0, 33, 67].map((t) => [t, 640, 360]));

    writeFileSync(join(folder, 'notes.mp4'), 'ftyp');
    const { stdout, stderr } = replay('--exercise', 'squat', 'tall.MOV', 'notes.mp4');
    expect(JSON.parse(stdout)).toMatchObject({ reps: 0, formScore: null });
    expect(stderr).toMatch(/^notes\.mp4: not a video/);
  },
);

it('lists the exercises when it is given an unknown one', () => {
  expect(replay('--exercise', 'deadlift', 'two.json')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('one of squat, push-up'),
  });
});
