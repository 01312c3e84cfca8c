import { expect, it } from 'vitest';
import { cameraFor } from '../body/camera';
import { film, filmSet } from '../body/film';
import { motionOf } from '../body/motions';
import { reps, rest } from '../body/scenes';
import { coached, said } from './testing';
import { Variants } from './variants';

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
  expect(said(set)).toEqual(['go', 'count 1', 'count 2', `variant ${variant}`, 'count 3']);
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

/** K is a rep seen on the knees, F a full one, and a dot one that the view could not tell. */
const SEEN = { K: true, F: false, '.': null };

it.each([
  ['standard', 'K', [], 'knee'],
  ['standard', 'K.......', [], 'standard'],
  ['standard', '..K..K..', ['knee'], 'knee'],
  ['standard', 'KFFKK', ['knee'], 'knee'],
  ['standard', 'KFKFKFF', ['knee'], 'knee'],
  ['standard', 'FFFKFFFK', [], 'standard'],
  ['knee', 'F.......', [], 'knee'],
  ['knee', '...F...F', [], 'knee'],
  ['knee', 'FF......', ['standard'], 'standard'],
  ['knee', 'FFFKKFFF', ['standard', 'knee'], 'knee'],
])(
  'with %s chosen, push-ups seen as %s are announced as %j and saved as %s',
  (variant, seen, names, saved) => {
    const variants = new Variants({ exerciseId: 'push-up', variant });
    const announced = [variant];
    for (const rep of seen) {
      variants.count(SEEN[rep]);
      if (variants.announced !== announced.at(-1)) announced.push(variants.announced);
    }
    expect([announced.slice(1), variants.ofSet]).toEqual([names, saved]);
  },
);

it.each([1, 2, 3])('in a race, counts no unclear knee push-up once two were refused (seed %i)', (seed) => {
  const options = { variant: 'knee', amount: 10, fps: 10, noiseM: 0.012, seed, camera: { yawDeg: 45 } };
  const set = coached(filmSet('push-up', options), { exerciseId: 'push-up', mode: 'race', target: 10 });
  const calls = set.repLog.map(({ counted }) => (counted ? 'c' : 'r')).join('');
  expect(calls).toMatch(/^c*rc*r+$/);
  expect(set.variant).toBe('standard');
});
