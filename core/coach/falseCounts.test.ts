// Each of these has been reported against other rep counters.
import { describe, expect, it } from 'vitest';
import { cameraFor, positionOf } from '../body/camera';
import { film, filmSet } from '../body/film';
import { motionOf } from '../body/motions';
import { absent, getInto, getOutOf, placed, reps, rest, stand, swingArms, walk, wave } from '../body/scenes';
import { between, ORIGIN } from '../body/vector';
import { CAMERA_EXERCISE_IDS, modeOf } from '../exercises/ids';
import { coached, REP_MOVEMENTS, said } from './testing';

const squat = motionOf('squat');
const SQUAT = { exerciseId: 'squat' };

describe.each(REP_MOVEMENTS)('%s, %s', (exerciseId, variant) => {
  const motion = motionOf(exerciseId, variant);

  it('counts neither getting into position nor walking to the phone', () => {
    const camera = cameraFor(motion);
    const [x, , z] = positionOf(camera);
    const atPhone = between(ORIGIN, [x, 0, z], 0.8);
    const work = [
      getInto(motion),
      rest(motion, 1),
      reps(motion, 2),
      ...(motion.strideM ? [] : [getOutOf(motion)]),
    ];
    const frames = film([walk(atPhone, ORIGIN), ...work, walk(ORIGIN, atPhone)], camera, {
      fps: 12,
      noiseM: 0.005,
    });
    expect(coached(frames, { exerciseId, variant }).repLog.map((rep) => rep.counted)).toEqual([true, true]);
  });
});

it.each([0, 80])('counts no waving or swinging arms from %i°', (yawDeg) => {
  const camera = cameraFor(motionOf('jumping-jack'), { yawDeg });
  const frames = film([stand(1), wave(4), stand(1), swingArms(5), stand(1)], camera, {
    fps: 12,
    noiseM: 0.005,
  });
  const counting = CAMERA_EXERCISE_IDS.filter(
    (exerciseId) => coached(frames, { exerciseId }).formScore !== null,
  );
  expect(counting).toEqual([]);
});

/** Exercises that really contain another. */
const CONTAINS = {
  'sit-up': ['crunch'],
  'push-up': ['plank'],
  burpee: ['push-up', 'plank'],
  'pull-up': ['dead-hang'],
  'mountain-climber': ['plank'],
  'jump-squat': ['squat'],
  'box-jump': ['squat', 'jump-squat'],
  'bulgarian-split-squat': ['squat', 'lunge'],
  'muscle-up': ['pull-up', 'dead-hang'],
  // The foot is lifted onto the box as in a march.
  'step-up': ['high-knees'],
};

it.each(CAMERA_EXERCISE_IDS)('counts %s as no other exercise', (done) => {
  const frames = filmSet(done, { amount: modeOf(done) === 'hold' ? 5 : 3, fps: 12, noiseM: 0.005 });
  const counting = CAMERA_EXERCISE_IDS.filter((exerciseId) => {
    const set = coached(frames, { exerciseId });
    return set.reps + set.holdSeconds > 0 && !CONTAINS[done]?.includes(exerciseId);
  });
  expect(counting).toEqual([done]);
});

it('carries no count into the next set', () => {
  const frames = filmSet('squat', { amount: 2, fps: 10 });
  expect(coached(frames.slice(0, -20), SQUAT).reps).toBe(1);
  expect(said(coached(frames, SQUAT))).toEqual(['go', 'count 1', 'count 2']);
});

it.each([
  ['beside the athlete', { at: [1.3, 0, 0] }],
  ['far behind the athlete', { at: [0.2, 0, -3] }],
])('pauses while a bystander %s has the skeleton', (_, place) => {
  const camera = cameraFor(squat, { yawDeg: 0, distanceM: 4, width: 1280, height: 720 });
  const scenes = [
    rest(squat, 1),
    reps(squat, 2),
    placed(reps(squat, 3), place),
    rest(squat, 1),
    reps(squat, 1),
  ];
  const words = said(coached(film(scenes, camera, { fps: 15 }), SQUAT)).filter(
    (cue) => !cue.startsWith('setup'),
  );
  expect(words).toEqual(['go', 'count 1', 'count 2', 'athlete-lost', 'athlete-back', 'count 3']);
});

it('goes back to the athlete from a bystander who turned up during an absence', () => {
  const camera = cameraFor(squat, { yawDeg: 0, distanceM: 4, width: 1280, height: 720 });
  const scenes = [
    rest(squat, 1),
    reps(squat, 1),
    absent(4),
    placed(stand(3), { at: [1.5, 0, 0] }),
    reps(squat, 2),
  ];
  expect(coached(film(scenes, camera, { fps: 15 }), SQUAT).reps).toBe(3);
});

it('takes the athlete back at another spot after an absence', () => {
  const camera = cameraFor(squat, { yawDeg: 0, distanceM: 4, width: 1280, height: 720 });
  const scenes = [rest(squat, 1), reps(squat, 1), absent(4), placed(reps(squat, 2), { at: [1.2, 0, -1] })];
  const set = coached(film(scenes, camera, { fps: 15 }), SQUAT);
  expect(set.reps).toBe(3);
  expect(set.cues.find(({ kind }) => kind === 'athlete-lost').second).toBeCloseTo(4.9, 0);
});

it.each(['squat', 'push-up', 'lunge'])('judges a mirrored %s the same', (exerciseId) => {
  const frames = filmSet(exerciseId, { amount: 2, fps: 12, form: { sagDeg: 20, kneesCave: 1, leanDeg: 30 } });
  const twin = (i) => (i < 7 ? i : i % 2 ? i + 1 : i - 1);
  const flip = (points, from) =>
    points.map((_, i) => [from - points[twin(i)][0], ...points[twin(i)].slice(1)]);
  const mirrored = frames.map((frame) => ({
    ...frame,
    landmarks: flip(frame.landmarks, 1),
    world: flip(frame.world, 0),
  }));
  const { repLog } = coached(frames, { exerciseId });
  expect(repLog[0].faults).not.toEqual([]);
  const otherSide = (key, value) => (key === 'side' ? { left: 'right', right: 'left' }[value] : value);
  expect(coached(mirrored, { exerciseId }).repLog).toEqual(JSON.parse(JSON.stringify(repLog), otherSide));
});

it('gives the same reps in portrait and landscape', () => {
  const log = (width, height) =>
    coached(
      filmSet('push-up', { amount: 2, form: { sagDeg: 20 }, camera: { width, height, distanceM: 4 } }),
      {
        exerciseId: 'push-up',
      },
    ).repLog;
  expect(log(720, 1280)).toHaveLength(2);
  expect(log(720, 1280)).toEqual(log(1280, 720));
});

it('does not trust joints outside the picture, however sure the model is', () => {
  const camera = { distanceM: 1.4, aim: [0, 1.4, 0], heightM: 1.4 };
  const set = coached(filmSet('squat', { amount: 2, camera, outsideVisibility: 0.99 }), SQUAT);
  expect(said(set)).toEqual(['setup feet-cut-off']);
});

it.each([
  [0.49, 0],
  [0.5, 2],
])('with knees at confidence %f counts %i', (confidence, expected) => {
  const frames = filmSet('squat', { amount: 2, fps: 10 }).map((frame) => ({
    ...frame,
    landmarks: frame.landmarks.map((point, i) =>
      i === 25 || i === 26 ? [...point.slice(0, 3), confidence] : point,
    ),
  }));
  expect(coached(frames, SQUAT).reps).toBe(expected);
});

it('calls each rep on the frame that ends it, before the athlete is quite upright', () => {
  const set = coached(filmSet('squat', { amount: 4, secondsEach: 1 }), SQUAT);
  const early = set.cues.filter(({ kind }) => kind === 'count').map(({ second, reps }) => 2 + reps - second);
  expect(early).toHaveLength(4);
  for (const seconds of early) expect(seconds).toSatisfy((value) => value >= 0 && value < 0.2);
  for (const update of set.updates.filter(({ cues }) => cues[0]?.kind === 'count')) {
    expect(update.cues[0].reps).toBe(update.reps);
  }
});
