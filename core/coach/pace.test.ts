import { expect, it } from 'vitest';
import { cameraFor } from '../body/camera';
import { film, filmSet } from '../body/film';
import { motionOf } from '../body/motions';
import { reps as repsOf, rest } from '../body/scenes';
import { EVERY_FRAME, isDue } from '../pose/demand';
import { Joint } from '../pose/joints';
import { createReplay, replay } from './recording';
import { coached, REP_MOVEMENTS } from './testing';

/** Coaches only the frames that the coach asks for. */
function paced(frames, options) {
  const coach = createReplay(options);
  const taken = [];
  let demand = EVERY_FRAME;
  for (const frame of frames) {
    if (!isDue(demand, taken.at(-1) ?? -Infinity, frame.t)) continue;
    taken.push(frame.t);
    ({ demand } = coach.push(frame));
  }
  const perSecond = (from, to) => taken.filter((t) => t >= from * 1000 && t < to * 1000).length / (to - from);
  return { ...coach.result(), perSecond };
}

// A negative is counted after a wait at its end, which no frame hastens.
it.each(REP_MOVEMENTS.filter(([, variant]) => variant !== 'negative'))(
  'counts each %s (%s) within 70 ms of when every frame would',
  (exerciseId, variant) => {
    const frames = filmSet(exerciseId, { variant, amount: 3 });
    const { repTimesMs } = paced(frames, { exerciseId, variant });
    const soonest = replay(frames, { exerciseId, variant }).repTimesMs;
    expect(repTimesMs.map((t, rep) => t - soonest[rep] <= 70)).toEqual([true, true, true]);
  },
);

it.each(REP_MOVEMENTS)('loses no %s (%s) at two or three seconds a rep', (exerciseId, variant) => {
  for (const secondsEach of [2, 3]) {
    const frames = filmSet(exerciseId, { variant, amount: 4, secondsEach });
    expect(paced(frames, { exerciseId, variant }).reps).toBe(replay(frames, { exerciseId, variant }).reps);
  }
});

it('takes four frames a second of someone who waits, and seven or fewer of slow squats', () => {
  const frames = filmSet('squat', {
    amount: 5,
    secondsEach: 3,
    leadInSeconds: 6,
    leadOutSeconds: 8,
    noiseM: 0.005,
  });
  const { reps, perSecond } = paced(frames, { exerciseId: 'squat' });
  expect(reps).toBe(5);
  expect(Math.max(perSecond(2, 6), perSecond(24, 28))).toBeLessThanOrEqual(4);
  expect(perSecond(9, 21)).toBeLessThanOrEqual(7);
});

it('counts a slow rep in which the model misplaces a knee for a quarter of a second', () => {
  const frames = filmSet('squat', { amount: 2, secondsEach: 3, leadInSeconds: 2 });
  const kneeAtShoulder = (points) => points.with(Joint.leftKnee, points[Joint.leftShoulder]);
  for (const fromMs of [5900, 5950, 6000, 6050]) {
    const misread = frames.map((frame) =>
      frame.t >= fromMs && frame.t < fromMs + 250
        ? { ...frame, landmarks: kneeAtShoulder(frame.landmarks), world: kneeAtShoulder(frame.world) }
        : frame,
    );
    expect(paced(misread, { exerciseId: 'squat' }).reps).toBe(2);
  }
});

it('skips none of the few frames that a slow camera gives of a rep', () => {
  const frames = filmSet('squat', { amount: 5, secondsEach: 3, leadInSeconds: 3, fps: 6 });
  expect(paced(frames, { exerciseId: 'squat' }).perSecond(9, 15)).toBe(6);
});

it('times a plank on three frames a second, and still judges it', () => {
  const { holdSeconds, formScore, perSecond } = paced(filmSet('plank', { amount: 20 }), {
    exerciseId: 'plank',
  });
  expect(holdSeconds).toBeGreaterThan(19.5);
  expect(formScore).toBe(100);
  expect(perSecond(0, 20)).toBeLessThanOrEqual(3);
});

it('speeds up for reps that are too quick for its usual pace', () => {
  const frames = filmSet('jumping-jack', { amount: 20, secondsEach: 0.5 });
  const { reps, perSecond } = paced(frames, { exerciseId: 'jumping-jack' });
  expect(reps).toBe(20);
  expect(perSecond(3, 11)).toBeGreaterThanOrEqual(14);
});

it.each(['high-knees', 'mountain-climber'])(
  'takes every frame of quick %s, and misses no step',
  (exerciseId) => {
    const frames = filmSet(exerciseId, { amount: 20, secondsEach: 0.25, leadInSeconds: 4 });
    const { reps, perSecond } = paced(frames, { exerciseId });
    expect(reps).toBe(20);
    expect(perSecond(5, 8)).toBe(30);
  },
);

it.each(['squat', 'push-up', 'pull-up', 'jumping-jack'])(
  'loses no %s, and finds no fault, when slow reps suddenly turn quick',
  (exerciseId) => {
    const motion = motionOf(exerciseId);
    const slowThenQuick = [repsOf(motion, 3, { secondsEach: 3 }), repsOf(motion, 4, { secondsEach: 0.8 })];
    const frames = film([rest(motion, 2), ...slowThenQuick, rest(motion, 1)], cameraFor(motion));
    expect(paced(frames, { exerciseId })).toMatchObject({ reps: 7, formScore: 100 });
  },
);

it.each([
  ['squat', [true, false]],
  ['calf-raise', [false, false]],
  ['plank', [true, true]],
])('may do without the model before and in the middle of a %s: %j', (exerciseId, atRest) => {
  const frames = filmSet(exerciseId, { amount: 5, secondsEach: 2, leadInSeconds: 2, fps: 10 });
  const { updates } = coached(frames, { exerciseId });
  expect([updates[18], updates[30]].map(({ demand }) => demand.atRest)).toEqual(atRest);
});

it('follows an athlete closely on the way into a hold', () => {
  const { perSecond } = paced(filmSet('burpee', { amount: 3, leadInSeconds: 0 }), {
    exerciseId: 'handstand',
  });
  expect(perSecond(1, 5)).toBeGreaterThanOrEqual(7);
});
