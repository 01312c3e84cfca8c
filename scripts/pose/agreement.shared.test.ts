import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { createAsyncPipeline } from '@ows/core/pose/asyncPipeline';
import { EVERY_FRAME } from '@ows/core/pose/demand';
import { createSyncPipeline } from '@ows/core/pose/syncPipeline';
import { expect, test } from 'vitest';

import { loadNodeModels, loadRunModel } from './nodeModels';
import { videoFrames } from './videoFrames';

const CORPUS = '../shared/corpus';
/** The start of every video keeps this test short; POSE_FRAMES=1000 takes them whole. */
const FRAMES = Number(process.env.POSE_FRAMES ?? 20);

const recordingPath = (clip) => `${CORPUS}/recordings/${clip}.json.gz`;
const clips = readdirSync(`${CORPUS}/videos`)
  .map((file) => file.replace('.mp4', ''))
  .filter((clip) => clip !== 'ten-squats');
const median = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];

/** Each well-seen joint's distance from the recording, in torso lengths. */
function jointErrors(ours, recorded, { width, height }) {
  const distance = (a, b) => Math.hypot((a[0] - b[0]) * width, (a[1] - b[1]) * height);
  const middle = (a, b) => [0, 1].map((axis) => (recorded[a][axis] + recorded[b][axis]) / 2);
  const torso = distance(middle(11, 12), middle(23, 24));
  return recorded.flatMap((point, joint) =>
    point[3] >= 0.5 ? [ours ? distance(ours[joint], point) / torso : Infinity] : [],
  );
}

test.each([
  ['browser', loadRunModel, createAsyncPipeline],
  ['phone', loadNodeModels, createSyncPipeline],
])(
  "with the %s's cropping, landmarks agree with MediaPipe's to a median 1.5 percent of torso length",
  async (name, loadModels, createPipeline) => {
    const models = await loadModels();
    const errors = [];
    const worldErrors = [];
    for (const clip of clips) {
      const recording = JSON.parse(gunzipSync(readFileSync(recordingPath(clip))).toString());
      const pipeline = createPipeline(models);
      for await (const { picture } of videoFrames(`${CORPUS}/videos/${clip}.mp4`, FRAMES)) {
        const { t, landmarks, world } = recording.frames.shift();
        const ours = await pipeline(picture, t, EVERY_FRAME);
        if (!landmarks) continue;
        errors.push(...jointErrors(ours.landmarks, landmarks, picture));
        ours.world?.forEach((point, joint) =>
          worldErrors.push(Math.hypot(...point.map((value, axis) => value - world[joint][axis]))),
        );
        // Lets the test runner's own messages through between blocking model runs.
        await new Promise(setImmediate);
      }
    }
    const percent = (100 * median(errors)).toFixed(2);
    console.info(`${name}: ${percent}% of torso length, ${(1000 * median(worldErrors)).toFixed(0)} mm`);
    expect(median(errors)).toBeLessThanOrEqual(0.015);
    expect(median(worldErrors)).toBeLessThanOrEqual(0.03);
  },
  Math.max(120_000, FRAMES * 2000),
);
