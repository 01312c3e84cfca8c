import { describe, expect, it } from 'vitest';
import { cameraFor } from '../body/camera';
import { film, filmSet } from '../body/film';
import { motionOf } from '../body/motions';
import { freeLeg, pair } from '../body/posture';
import { hold, placed, reps, rest } from '../body/scenes';
import { coached, said } from './testing';

const movementOf = (key) => ({ exerciseId: key.split('/')[0], variant: key.split('/')[1] });

function done(key, options) {
  const { exerciseId, variant } = movementOf(key);
  return coached(filmSet(exerciseId, { variant, amount: 3, fps: 12, ...options }), { exerciseId, variant });
}

const measured = ({ repLog, holdFaults }) => [
  ...repLog.flatMap(({ measurements = [] }) => measurements),
  ...holdFaults.map(({ measurement }) => measurement),
];

it.each([
  ['row', { sagDeg: 45 }, 'hips-sag', 'degrees'],
  ['row', { depth: 0.68 }, 'depth', 'cm'],
  ['step-up', { kneesBentDeg: 80 }, 'not-tall', 'degrees'],
  ['box-jump', { kneesBentDeg: 80 }, 'not-tall', 'degrees'],
  ['glute-bridge', { feetFar: 1 }, 'feet-far', 'degrees'],
  ['glute-bridge', { depth: 0.5 }, 'depth', 'cm'],
  ['mountain-climber', { sagDeg: -50 }, 'hips-pike', 'degrees'],
  ['mountain-climber', { depth: 0.7 }, 'depth', 'degrees'],
  ['high-knees', { leanDeg: 32 }, 'back-angle', 'degrees'],
  ['high-knees', { depth: 0.6 }, 'depth', 'cm'],
  ['jump-squat', { depth: 0.78 }, 'depth', 'cm'],
  ['pike-push-up', { feetFar: 1 }, 'hips-sag', 'degrees'],
  ['bulgarian-split-squat', { leanDeg: 45 }, 'back-angle', 'degrees'],
  ['pistol-squat', { depth: 0.78 }, 'depth', 'cm'],
  ['calf-raise', { leanDeg: 32 }, 'back-angle', 'degrees'],
  ['back-extension', { sagDeg: 30 }, 'arching', 'degrees'],
  ['superman', { kneesBentDeg: 80 }, 'knees-bent', 'degrees'],
  ['muscle-up', { kipping: 1.8 }, 'kipping', 'degrees'],
  ['side-plank', { sagDeg: -35 }, 'hips-pike', 'degrees'],
  ['l-sit', { kneesBentDeg: 50 }, 'knees-bent', 'degrees'],
  ['hollow-hold', { kneesBentDeg: 50 }, 'knees-bent', 'degrees'],
  ['handstand', { noLockout: 0.9 }, 'lockout', 'degrees'],
  ['handstand/free', { sagDeg: 40 }, 'body-line', 'degrees'],
  ['push-up/negative', { hurry: 1 }, 'too-fast', 'seconds'],
  ['pull-up/negative', { hurry: 1 }, 'too-fast', 'seconds'],
  ['dip/negative', { hurry: 1 }, 'too-fast', 'seconds'],
])('%s with %o is told of %s alone, in %s', (key, form, fault, unit) => {
  const found = measured(done(key, { form }));
  expect(new Set(found.map((reading) => `${reading.fault} ${reading.unit}`))).toEqual(
    new Set([`${fault} ${unit}`]),
  );
});

const withLegsAt =
  (swing, trunkAngles = {}) =>
  (posture) => {
    const trunk = { ...posture.trunk, ...trunkAngles };
    return { ...posture, trunk, legs: pair((side) => freeLeg(trunk, side, swing, 178)) };
  };

it.each([
  ['hollow-hold', 'legs-high', withLegsAt(148)],
  ['hollow-hold', 'shoulders-down', withLegsAt(110, { pitch: -91, curl: 0, nod: 0 })],
  ['l-sit', 'legs-low', withLegsAt(66, { pitch: 16 })],
  ['side-plank', 'chest-turned', (posture) => ({ ...posture, trunk: { ...posture.trunk, twist: 42 } })],
])('%s is told of %s', (exerciseId, fault, change) => {
  const good = motionOf(exerciseId);
  const motion = { ...good, posture: (moment) => change(good.posture(moment)) };
  const set = coached(film([hold(motion, 4)], cameraFor(good), { fps: 8 }), { exerciseId });
  expect(set.holdFaults.map((found) => found.fault)).toEqual([fault]);
});

it('stops a side plank while the hips sag', () => {
  const set = done('side-plank', { amount: 8, form: (second) => ({ sagDeg: second < 4 ? 0 : 25 }) });
  expect(set.holdSeconds).toBe(4);
  expect(said(set)).toContain('hold-paused hips-sag');
});

const KNEE = 25;
const swapLegs = (points) => points.map((point, i) => (i < KNEE ? point : points[i % 2 ? i + 1 : i - 1]));

describe.each(['high-knees', 'mountain-climber'])('%s', (exerciseId) => {
  it.each([15, 30])(
    'is counted at four steps a second and %i frames, though the model swaps the legs',
    (fps) => {
      const frames = filmSet(exerciseId, { amount: 24, secondsEach: 0.25, fps, noiseM: 0.005 }).map(
        (frame, i) =>
          i % 11 < 3
            ? { ...frame, landmarks: swapLegs(frame.landmarks), world: swapLegs(frame.world) }
            : frame,
      );
      expect(coached(frames, { exerciseId }).reps).toBe(24);
    },
  );

  it('takes one step alone for getting into place', () => {
    expect(done(exerciseId, { amount: 1 }).repLog).toEqual([]);
  });

  it('counts the first step after a long wait', () => {
    expect(done(exerciseId, { leadInSeconds: 8, noiseM: 0.008 }).reps).toBe(3);
  });

  it('lists a shallow step among full ones', () => {
    const { repLog } = done(exerciseId, {
      amount: 5,
      fps: 20,
      form: (rep) => ({ depth: rep === 3 ? 0.48 : 1 }),
    });
    expect(repLog.map(({ missedFor }) => missedFor)).toEqual([
      undefined,
      undefined,
      undefined,
      'depth',
      undefined,
    ]);
  });
});

it('counts no high knees of someone who runs past', () => {
  const motion = motionOf('high-knees');
  const running = placed(reps(motion, 8), (seconds) => ({ at: [0, 0, 2.5 * seconds - 4.5] }));
  const camera = cameraFor(motion, { yawDeg: 90, distanceM: 8, width: 1280, height: 720 });
  expect(coached(film([running], camera, { fps: 15 }), { exerciseId: 'high-knees' }).reps).toBe(0);
});

it.each([
  ['step-up', 'left right left'],
  ['high-knees', 'left right left'],
  ['bulgarian-split-squat', 'left left left'],
  ['pistol-squat', 'right right right'],
  ['glute-bridge/one-leg', 'right right right'],
  ['calf-raise/one-leg', 'left left left'],
])('names the working leg of %s', (key, sides) => {
  const { repLog } = done(key, { camera: { yawDeg: 45 } });
  expect(repLog.map(({ side }) => side).join(' ')).toBe(sides);
});

it.each(['push-up', 'pull-up', 'dip'])('times the lowering of a negative %s', (exerciseId) => {
  const outMs = (secondsEach) =>
    done(`${exerciseId}/negative`, { amount: 1, secondsEach }).repLog[0].tempo.outMs;
  // Half of each rep is the way down.
  expect(outMs(6)).toBeGreaterThan(1500);
  expect(outMs(12) / outMs(6)).toBeCloseTo(2, 0);
});

it('names knee raises and hanging leg raises when plain leg raises were chosen', () => {
  const seen = (variant) =>
    coached(filmSet('leg-raise', { variant, amount: 2, fps: 10 }), { exerciseId: 'leg-raise' });
  for (const variant of ['standard', 'knee', 'hanging'])
    expect(seen(variant)).toMatchObject({ reps: 2, variant, formScore: 100 });
});

it('finds the start pose of an athlete who was more upright on the way into it', () => {
  const motion = motionOf('back-extension');
  const upright = hold({ ...motion, posture: (moment) => motion.posture({ ...moment, travel: -0.6 }) }, 2);
  const frames = film([upright, rest(motion, 1), reps(motion, 4), rest(motion, 1)], cameraFor(motion), {
    fps: 10,
  });
  expect(coached(frames, { exerciseId: 'back-extension' }).reps).toBe(4);
});
