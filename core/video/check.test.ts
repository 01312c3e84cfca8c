import { expect, it } from 'vitest';
import { cameraFor } from '../body/camera';
import { film } from '../body/film';
import { motionOf } from '../body/motions';
import { absent, reps, stand } from '../body/scenes';
import { checkVideo } from './check';

const squat = motionOf('squat');

async function check(scenes, fps = 30, edit = (frames) => frames) {
  const frames = edit(film(scenes, cameraFor(squat), { fps }));
  const progress = [];
  const video = {
    endMs: frames.at(-1).t,
    next: async (fromMs) => frames.find(({ t }) => t >= fromMs) ?? null,
  };
  return { ...(await checkVideo(video, { exerciseId: 'squat' }, (now) => progress.push(now))), progress };
}

const counts = ({ sets }) => sets.map(({ result }) => result.reps);

it('counts the same at any frame rate, and looks at about as many frames at 240 a second as at 30', async () => {
  const scenes = [stand(2), reps(squat, 4), stand(1)];
  const uneven = (frames) => frames.filter((_, i) => i % (1 + (Math.floor(i / 40) % 5)) === 0);
  const checks = await Promise.all([check(scenes), check(scenes, 240), check(scenes, 60, uneven)]);
  expect(checks.map(counts)).toEqual([[4], [4], [4]]);
  expect(checks[1].progress.length).toBeLessThan(1.2 * checks[0].progress.length);
});

it('finds each set of a longer video, and where its clock starts', async () => {
  const found = await check([stand(2), reps(squat, 2), absent(25), stand(2), reps(squat, 3), absent(25)], 15);
  expect(counts(found)).toEqual([2, 3]);
  const [first, second] = found.sets.map(({ fromMs, result }) => fromMs + result.repLog[0].atMs);
  expect((second - first) / 1000).toBeCloseTo(reps(squat, 2).seconds + 27, 0);
  expect(found.progress.at(-1)).toEqual({ share: expect.closeTo(1, 1), amount: 5 });
});

it('tells an empty video from a dark one and from one without the exercise', async () => {
  const dark = (frames) => frames.map((frame) => ({ ...frame, brightness: 0.02 }));
  const checks = await Promise.all([
    check([absent(5), stand(0.3), absent(5)]),
    check([absent(5)], 30, dark),
    check([absent(10), stand(4)]),
  ]);
  expect(checks.map(({ obstacle }) => obstacle)).toEqual(['nobody', 'too-dark', 'take-start-pose']);
  expect(checks.flatMap(counts)).toEqual([]);
});
