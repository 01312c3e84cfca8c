import { createAsyncPipeline } from '@ows/core/pose/asyncPipeline';
import { Joint } from '@ows/core/pose/joints';
import { levelsOf } from '@ows/core/pose/levels';
import { wholePicture } from '@ows/core/pose/region';
import { beforeAll, expect, test } from 'vitest';

import { drawScene, SCENE } from './drawnScene';
import { loadRunModel } from './nodeModels';

const ATHLETE = { x: 250, y: 450, height: 380 };

let run;
beforeAll(async () => void (run = await loadRunModel()));

const relit = (picture, light) => ({ ...picture, bytes: picture.bytes.map(light) });

/** The first of twelve frames in which somebody is found. */
async function firstFound(picture) {
  const pipeline = createAsyncPipeline(run);
  for (let t = 0; t < 12; t++) {
    const frame = await pipeline(picture, t);
    if (frame.landmarks) return frame;
  }
  return null;
}

test('a well-lit picture is left as it is', async () => {
  expect(levelsOf(await drawScene(ATHLETE), wholePicture(SCENE))).toEqual({ low: 0, gain: 1, reach: 1 });
});

test.each([
  ['dusk', (byte) => byte * 0.12],
  ['glare', (byte) => byte * 0.12 + 220],
])('the models see as much contrast in %s as in daylight', async (_, light) => {
  const picture = relit(await drawScene(ATHLETE), light);
  const spans = [];
  const watching = (model, input) => {
    if (model === 'landmarks')
      spans.push(input.reduce((a, b) => Math.max(a, b)) - input.reduce((a, b) => Math.min(a, b)));
    return run(model, input);
  };
  const { landmarks } = await createAsyncPipeline(watching)(picture, 0);
  expect(landmarks[Joint.nose][0] * SCENE.width).toBeCloseTo(ATHLETE.x, -1.5);
  expect(spans[0]).toBeGreaterThan(0.7);
});

test('an athlete too far for the whole picture is found by looking closer', async () => {
  const picture = await drawScene({ x: 330, y: 300, height: 85 });
  expect((await createAsyncPipeline(run)(picture, 0)).landmarks).toBeNull();
  expect((await firstFound(picture)).landmarks[Joint.nose][0] * SCENE.width).toBeCloseTo(330, -1.5);
});

test('an upside-down athlete is found upside down', async () => {
  const { landmarks } = await firstFound({ ...(await drawScene(ATHLETE)), turns: 2 });
  expect(landmarks[Joint.nose][1]).toBeGreaterThan(landmarks[Joint.leftAnkle][1] + 0.5);
});

test('an athlete who was hidden for a moment is taken up again without the detector', async () => {
  const models = [];
  const pipeline = createAsyncPipeline((model, input) => (models.push(model), run(model, input)));
  const [there, hidden] = [await drawScene(ATHLETE), await drawScene()];
  await pipeline(there, 0);
  expect((await pipeline(hidden, 200)).landmarks).toBeNull();
  models.length = 0;
  expect((await pipeline(there, 400)).landmarks).not.toBeNull();
  expect(models).toEqual(['landmarks']);
});
