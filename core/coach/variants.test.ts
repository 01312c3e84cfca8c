import { expect, it } from 'vitest';
import { cameraFor } from '../body/camera';
import { film, filmSet } from '../body/film';
import { motionOf } from '../body/motions';
import { reps, rest } from '../body/scenes';
import { coached, said } from './testing';

const done = (exerciseId, variant, options, yawDeg = 80) =>
  coached(filmSet(exerciseId, { variant, amount: 3, fps: 12, camera: { yawDeg } }), {
    exerciseId,
    ...options,
  });

const EASIER = [
  ['push-up', 'knee'],
  ['dip', 'bench'],
];

it.each(EASIER)('names a %s done as %s once, and judges it as that', (exerciseId, variant) => {
  const set = done(exerciseId, variant);
  expect(said(set)).toEqual(['go', 'count 1', `variant ${variant}`, 'count 2', 'count 3']);
  expect(set).toMatchObject({ variant, formScore: 100 });
});

it.each(EASIER)('names the standard %s when %s was chosen', (exerciseId, variant) => {
  expect(done(exerciseId, 'standard', { variant }).variant).toBe('standard');
});

it.each(EASIER)('does not count a %s done as %s in a race', (exerciseId, variant) => {
  const set = done(exerciseId, variant, { mode: 'race', target: 2 });
  expect(said(set)).toEqual(['go', ...Array(3).fill('no-rep variant')]);
  expect(set).toMatchObject({ reps: 0, variant: 'standard', formScore: null });
});

it.each(['standard', 'knee'])('keeps %s as chosen where the view cannot tell', (variant) => {
  expect(done('push-up', 'knee', { variant }, 0)).toMatchObject({ reps: 3, variant });
});

it('keeps a chosen variant that it has no way to see', () => {
  expect(done('push-up', 'incline', { variant: 'incline' }).variant).toBe('incline');
});

it.each([
  [1, 'standard'],
  [2, 'knee'],
])('saves four push-ups and then %i on the knees as %s', (count, variant) => {
  const [full, knee] = [motionOf('push-up'), motionOf('push-up', 'knee')];
  const scenes = [rest(full, 1), reps(full, 4), rest(knee, 1), reps(knee, count)];
  const set = coached(film(scenes, cameraFor(full), { fps: 12 }), { exerciseId: 'push-up' });
  expect(set).toMatchObject({ reps: 4 + count, variant });
});
