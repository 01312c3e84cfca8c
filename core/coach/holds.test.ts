import { describe, expect, it } from 'vitest';
import { cameraFor } from '../body/camera';
import { film, filmSet } from '../body/film';
import { motionOf } from '../body/motions';
import { absent, getInto, getOutOf, hold, rest, stand } from '../body/scenes';
import { coached, HOLD_IDS, said } from './testing';

const plank = motionOf('plank');
const planked = (scenes, options) =>
  coached(film(scenes, cameraFor(plank), { fps: 10 }), { exerciseId: 'plank', ...options });
const secondsOf = ({ updates }) => updates.at(-1).holdMs / 1000;

describe.each(HOLD_IDS)('%s', (exerciseId) => {
  it.each([
    // Seen along the body, a hollow hold looks like lying flat.
    [exerciseId === 'hollow-hold' ? 35 : 0, 8],
    [50, 60],
    [90, 15],
    [-120, 15],
  ])('is timed from its first frame, from %i° at %i frames a second', (yawDeg, fps) => {
    const frames = filmSet(exerciseId, { amount: 6, fps, camera: { yawDeg }, noiseM: 0.005, dropouts: 0.1 });
    const set = coached(frames, { exerciseId });
    expect(secondsOf(set)).toBeCloseTo(6, 0);
    const formScore = exerciseId === 'plank' && yawDeg === 0 ? null : 100;
    expect(set).toMatchObject({ reps: 0, formScore, holdFaults: [] });
  });

  it('leaves out an absence and the standing around it', () => {
    const motion = motionOf(exerciseId);
    const scenes = [
      stand(3),
      getInto(motion, 1),
      hold(motion, 5),
      absent(5),
      hold(motion, 5),
      getOutOf(motion, 1),
      stand(3),
    ];
    const set = coached(film(scenes, cameraFor(motion), { fps: 10 }), { exerciseId });
    expect(Math.abs(secondsOf(set) - 10)).toBeLessThan(0.75);
  });
});

describe('a plank', () => {
  it.each([
    [13, true],
    [-12, true],
    [18, false],
    [-31, false],
  ])('with the hips bent by %i° runs: %s', (sagDeg, runs) => {
    expect(planked([hold(plank, 4, { sagDeg })]).holdSeconds).toBe(runs ? 4 : 0);
  });

  it.each([
    [25, 'hips-sag'],
    [-38, 'hips-pike'],
  ])('stops the timer at %i°, says why and notices the fix', (sagDeg, fault) => {
    const set = planked([hold(plank, 4), hold(plank, 4, { sagDeg }), hold(plank, 4)]);
    expect(said(set)).toEqual(['go', `hold-paused ${fault}`, `fixed ${fault}`]);
    expect(set.updates[60]).toMatchObject({ holding: false, fault });
    expect(secondsOf(set)).toBeCloseTo(8, 0);
    expect(set.holdFaults).toMatchObject([{ fault, seconds: expect.closeTo(4, 0), measurement: { fault } }]);
    expect(set.holdTimeline).toMatchObject([
      { fromMs: 0, held: true, fault: null },
      { held: false, fault },
      { toMs: 12_000, held: true, fault: null },
    ]);
  });

  it('says why the timer will not start', () => {
    expect(said(planked([hold(plank, 4, { sagDeg: -38 })]))).toEqual(['hold-paused hips-pike']);
  });

  it('stops while a knee is on the floor', () => {
    const set = planked([hold(plank, 4), rest(motionOf('push-up', 'knee'), 4)]);
    expect(set).toMatchObject({ holdSeconds: 3, holdFaults: [] });
  });

  it('has no score from the front, and says what was not judged', () => {
    const set = coached(filmSet('plank', { amount: 4, fps: 10, camera: { yawDeg: 0 } }), {
      exerciseId: 'plank',
    });
    expect(set).toMatchObject({
      holdSeconds: 4,
      formScore: null,
      notJudged: expect.arrayContaining(['hips-sag']),
    });
  });

  it('is scored by the time that each fault lasted', () => {
    const lost = (seconds) =>
      100 - planked([hold(plank, 20 - seconds), hold(plank, seconds, { sagDeg: 25 })]).formScore;
    expect(lost(5)).toBeGreaterThan(0);
    expect(lost(15) / lost(5)).toBeCloseTo(3, 0);
  });

  it('is called every ten seconds and at the target, and ends soon after it is left', () => {
    const set = planked([hold(plank, 33), getOutOf(plank, 1), stand(6)], { target: 30, mode: 'workout' });
    expect(said(set)).toEqual(['go', 'hold-time 10', 'hold-time 20', 'target-reached', 'set-ended']);
    expect(set.holdSeconds).toBe(33);
  });

  it('ends at the target in a race', () => {
    expect(planked([hold(plank, 9)], { target: 5, mode: 'race' }).holdSeconds).toBe(5);
  });
});

it.each([
  ['wall-sit', { depth: 0.55 }, 'depth'],
  ['dead-hang', { noLockout: 0.5 }, 'lockout'],
])('stops a %s that is only half done', (exerciseId, form, fault) => {
  const set = coached(filmSet(exerciseId, { amount: 4, fps: 10, form }), { exerciseId });
  expect(said(set)).toEqual([`hold-paused ${fault}`]);
});

it.each([
  ['wall-sit', 'knees-cave', 0, { kneesCave: 1 }],
  ['wall-sit', 'back-angle', 90, { leanDeg: 30 }],
  ['dead-hang', 'lockout', 20, { noLockout: 0.33 }],
])('corrects a %s for %s while the timer runs', (exerciseId, fault, yawDeg, form) => {
  const set = coached(filmSet(exerciseId, { amount: 5, fps: 10, form, camera: { yawDeg } }), { exerciseId });
  expect(said(set)).toEqual(['go', `correction ${fault}`]);
  expect(set.holdSeconds).toBe(5);
});
