import { expect, it } from 'vitest';
import { filmSet } from '../body/film';
import { EVERY_FRAME, isDue } from '../pose/demand';
import { createReplay, replay } from './recording';
import { REP_MOVEMENTS } from './testing';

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

it('takes four frames a second of someone who waits, and ten or fewer of squats', () => {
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
  expect(perSecond(6, 21)).toBeLessThanOrEqual(10);
});

it('times a plank on four frames a second, and still judges it', () => {
  const { holdSeconds, formScore, perSecond } = paced(filmSet('plank', { amount: 20 }), {
    exerciseId: 'plank',
  });
  expect(holdSeconds).toBeGreaterThan(19.5);
  expect(formScore).toBe(100);
  expect(perSecond(0, 20)).toBeLessThanOrEqual(4);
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
