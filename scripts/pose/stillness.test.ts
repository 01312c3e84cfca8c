import { createAsyncPipeline } from '@ows/core/pose/asyncPipeline';
import { EVERY_FRAME } from '@ows/core/pose/demand';
import { Joint } from '@ows/core/pose/joints';
import { beforeAll, expect, test } from 'vitest';

import { drawScene, SCENE } from './drawnScene';
import { loadRunModel } from './nodeModels';

const ATHLETE = { x: 250, y: 450, height: 380 };
const AT_REST = { ...EVERY_FRAME, restMs: 250, atRest: true };

let run;
beforeAll(async () => void (run = await loadRunModel()));

/** Settles on the first picture, then shows the others a quarter of a second apart. */
async function watch([first, ...pictures], demand = AT_REST) {
  let runs = 0;
  const pipeline = createAsyncPipeline((model, input) => (runs++, run(model, input)));
  for (const t of [-750, -500, -250]) await pipeline(first, t);
  await pipeline(first, 0, demand);
  const seen = [];
  for (const picture of pictures) {
    runs = 0;
    const { landmarks } = await pipeline(picture, 250 * (seen.length + 1), demand);
    seen.push({ ran: runs > 0, x: landmarks && landmarks[Joint.nose][0] * SCENE.width });
  }
  return seen;
}

const relit = (picture, light) => ({ ...picture, bytes: picture.bytes.map(light) });
const grainy = (picture, seed) =>
  relit(picture, (byte, at) => Math.min(250, Math.max(5, byte)) + (((at * at * seed) % 9973) % 11) - 5);

test('a still athlete is read every third second, through the grain, and is in every frame', async () => {
  const picture = await drawScene(ATHLETE);
  const seen = await watch(Array.from({ length: 14 }, (_, seed) => grainy(picture, seed + 1)));
  expect(seen.flatMap(({ ran }, frame) => (ran ? [250 * (frame + 1)] : []))).toEqual([3000]);
  for (const { x } of seen) expect(x).toBeCloseTo(ATHLETE.x, -1.5);
});

test.each([
  ['daylight', (byte) => byte],
  ['dusk', (byte) => byte * 0.12],
])('in %s, a move of a hand’s width is read at once', async (_, light) => {
  const scenes = await Promise.all([drawScene(ATHLETE), drawScene({ ...ATHLETE, x: ATHLETE.x + 20 })]);
  const [moved] = await watch(scenes.map((scene) => relit(scene, light)));
  expect(moved.ran).toBe(true);
});

test('an athlete who has gone is not kept', async () => {
  expect(await watch([await drawScene(ATHLETE), await drawScene()])).toEqual([{ ran: true, x: null }]);
});

test('every frame of a rep is read', async () => {
  const picture = await drawScene(ATHLETE);
  expect(await watch([picture, picture], { ...AT_REST, atRest: false })).toMatchObject([{ ran: true }]);
});
