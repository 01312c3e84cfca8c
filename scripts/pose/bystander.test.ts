import { createAsyncPipeline } from '@ows/core/pose/asyncPipeline';
import { Joint } from '@ows/core/pose/joints';
import { expect, test } from 'vitest';

import { drawScene, SCENE } from './drawnScene';
import { loadRunModel } from './nodeModels';

const ATHLETE = { x: 150, y: 430, height: 330 };
const BYSTANDER = { x: 470, y: 470, height: 430 };

/** Shows each scene for a second, and says who was tracked at its end. */
async function tracked(...scenes) {
  const pipeline = createAsyncPipeline(await loadRunModel());
  const people = [];
  for (const [second, figures] of scenes.entries()) {
    const { landmarks } = await pipeline(await drawScene(...figures), second * 1000);
    const x = landmarks?.[Joint.nose][0] * SCENE.width;
    people.push([ATHLETE, BYSTANDER].find((figure) => Math.abs(figure.x - x) < 20) ?? null);
  }
  return people;
}

const settled = [[ATHLETE], [ATHLETE], [ATHLETE]];
const both = [ATHLETE, BYSTANDER];

test('of two strangers, the nearer is tracked', async () => {
  expect(await tracked(both)).toEqual([BYSTANDER]);
});

test('a nearer bystander takes over neither a running track nor a lost one', async () => {
  expect((await tracked(...settled, both, [], both)).slice(3)).toEqual([ATHLETE, null, ATHLETE]);
});

test('tracking that went to a bystander comes back when the athlete does', async () => {
  expect((await tracked(...settled, [BYSTANDER], [BYSTANDER], both, both)).slice(3)).toEqual([
    null,
    BYSTANDER,
    ATHLETE,
    ATHLETE,
  ]);
});
