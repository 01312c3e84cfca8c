import { describe, expect, it } from 'vitest';
import { filmSet } from '../body/film';
import { cornerDeg } from '../body/vector';
import { REP_MOVEMENTS } from '../coach/testing';
import { judgedFaults } from '../exercises/profiles/profiles';
import { Joint } from '../pose/joints';
import { emptySet } from '../workouts/sets';
import { shapesOf } from './figure';
import { guideFor, markedPoints } from './markup';
import { gapOf } from './remarks';
import { flatDistance, middleAt, stageOf } from './stage';
import { takeOfHold, takeOfRep } from './take';
import { bodyAt, Tape } from './tape';
import { taped } from './testing';

const flat = ([x, y]) => [x, y, 0];
const hipBend = (body) =>
  180 - cornerDeg(...['shoulder', 'hip', 'ankle'].map((name) => flat(middleAt(body, name))));

describe('the tape', () => {
  const frames = filmSet('squat', { amount: 2, startMs: 5000 });

  it('gives back where each joint was, on the clock of the set', () => {
    const { t, landmarks, width, height } = frames[90];
    const [x, y] = bodyAt(taped(frames, 'squat').clip, t - 5000)[Joint.leftKnee];
    expect((x * height) / width).toBeCloseTo(landmarks[Joint.leftKnee][0], 3);
    expect(y).toBeCloseTo(landmarks[Joint.leftKnee][1], 3);
  });

  it('keeps only its newest frames, and no more of a 240 fps video than of a plain one', () => {
    const tape = new Tape(100);
    for (let frame = 0; frame < 240 * 60; frame++) tape.add({ ...frames[0], t: frame / 0.24 });
    const clip = tape.cut(0, Infinity);
    expect(clip.times).toHaveLength(100);
    expect(clip.times[0]).toBeCloseTo(56_667, -2);
    expect(bodyAt(clip, 1000)).toBeNull();
  });

  it('makes up no movement while nobody was seen, and shows no bystander', () => {
    const tape = new Tape();
    for (const [t, seat] of [
      [0, 0],
      [2000, 1],
      [8000, 1],
    ])
      tape.add({ ...frames[0], t, seat });
    const clip = tape.cut(0, Infinity);
    expect([0, 2000, 5000].map((atMs) => bodyAt(clip, atMs) !== null)).toEqual([false, true, false]);
  });
});

describe('a sagging push-up', () => {
  const { set, clip } = taped(
    filmSet('push-up', { amount: 3, fps: 15, form: (rep) => ({ sagDeg: rep === 1 ? 26 : 0 }) }),
    'push-up',
  );

  it.each([
    ['from landmarks', clip],
    ['from history', undefined],
  ])('%s opens on the hips as they were measured, under a straight best rep', (_, footage) => {
    const take = takeOfRep(set, 1, footage);
    const stage = stageOf(take);
    const [body, best] = [stage.bodyAt(take.opensAtMs), stage.bestAt(take.opensAtMs)];
    expect(take).toMatchObject({ acted: !footage, shown: { fault: 'hips-sag', marks: ['hip'] } });
    expect(Math.abs(hipBend(body) - take.shown.measurement.value)).toBeLessThan(4);
    expect(hipBend(best)).toBeLessThan(5);
    expect(flatDistance(middleAt(body, 'wrist'), middleAt(best, 'wrist'))).toBeLessThan(0.05);
  });

  it('is acted once the tape has run over it', () => {
    const late = { ...clip, times: clip.times.slice(-5) };
    expect(takeOfRep(set, 1, late).acted).toBe(true);
  });
});

it.each([true, false])('opens a hold in its fault (landmarks: %s)', (kept) => {
  const form = (second) => ({ sagDeg: second >= 4 && second < 7 ? -45 : 0 });
  const { set, clip } = taped(filmSet('plank', { amount: 10, fps: 10, form }), 'plank');
  const take = takeOfHold(set, kept ? clip : undefined);
  const stage = stageOf(take);
  expect(take.opensAtMs).toBeGreaterThan(4000);
  expect(take.opensAtMs).toBeLessThan(7500);
  expect(gapOf(take.shown.measurement)).toMatchObject({ target: 15, bound: 'atMost' });
  expect(hipBend(stage.bodyAt(take.opensAtMs))).toBeGreaterThan(35);
  expect(hipBend(stage.bestAt(take.opensAtMs))).toBeLessThan(10);
});

it.each(REP_MOVEMENTS)(
  'draws and marks every fault of a %s (%s) that was stored without measurements',
  (exerciseId, variant) => {
    const faults = judgedFaults(exerciseId, variant).map(({ fault }) => fault);
    const repLog = [{ atMs: 3000, durationMs: 600, counted: true, score: 40, depth: 80, faults }];
    const set = { ...emptySet('set', { workoutId: 'workout', exerciseId, variant }), repLog };
    for (const fault of faults) {
      const take = takeOfRep(set, 0, undefined, fault);
      const body = stageOf(take).bodyAt(take.opensAtMs);
      expect(markedPoints(body, take.shown), fault).not.toEqual([]);
      expect(JSON.stringify([shapesOf(body), guideFor(body, take.shown)]), fault).not.toContain('NaN');
    }
  },
);
