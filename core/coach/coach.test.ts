import { describe, expect, it } from 'vitest';
import { cameraFor } from '../body/camera';
import { film, filmSet } from '../body/film';
import { motionOf } from '../body/motions';
import { absent, reps, rest, stand } from '../body/scenes';
import { coached, said } from './testing';

const squat = motionOf('squat');
const squatted = (scenes, options, filming) =>
  coached(film(scenes, cameraFor(squat), { fps: 10, ...filming }), { exerciseId: 'squat', ...options });

describe('the setup guide', () => {
  const level = (heightM, distanceM) => ({ heightM, distanceM, aim: [0, heightM, 0] });

  it.each([
    ['step-back', 'squat', level(0.9, 0.8)],
    ['feet-cut-off', 'squat', level(1.4, 1.5)],
    ['head-cut-off', 'squat', level(0.4, 1.5)],
    ['come-closer', 'squat', { distanceM: 11 }],
    ['turn', 'push-up', { yawDeg: 0 }],
    ['turn', 'jumping-jack', { yawDeg: 90 }],
  ])('says %s before a %s', (hint, exerciseId, camera) => {
    const set = coached(filmSet(exerciseId, { amount: 0, leadOutSeconds: 0, fps: 10, camera }), {
      exerciseId,
    });
    expect(said(set)).toEqual([`setup ${hint}`]);
    expect(set.updates.at(-1)).toMatchObject({ phase: 'setup', hint });
  });

  it('tells an empty picture from a dark one, and repeats itself only every ten seconds', () => {
    expect(said(squatted([absent(15)]))).toEqual(['setup nobody', 'setup nobody']);
    expect(said(squatted([absent(3)], {}, { brightness: 0.04 }))).toEqual(['setup too-dark']);
  });

  it('asks for the start pose', () => {
    const frames = film([stand(3)], cameraFor(squat, { yawDeg: 90 }));
    expect(said(coached(frames, { exerciseId: 'push-up' }))).toEqual(['setup take-start-pose']);
  });

  it('lets an athlete start whose head is cut off', () => {
    const frames = filmSet('squat', { amount: 2, fps: 10, leadInSeconds: 4, camera: level(0.4, 1.5) });
    expect(said(coached(frames, { exerciseId: 'squat' }))).toEqual([
      'setup head-cut-off',
      'go',
      'count 1',
      'count 2',
    ]);
  });

  it('starts within a second of the start pose, through lost frames', () => {
    const [go] = squatted([rest(squat, 2)], {}, { dropouts: 0.2 }).cues;
    expect(go.kind).toBe('go');
    expect(go.second).toSatisfy((second) => second > 0.5 && second <= 1);
  });
});

describe('the end of a set', () => {
  it.each([
    ['standing', rest(squat, 17)],
    ['out of view', absent(17)],
  ])('does not come in a rest-pause %s', (_, pause) => {
    expect(squatted([rest(squat, 1), reps(squat, 2), pause, reps(squat, 2)]).reps).toBe(4);
  });

  it.each([
    ['standing', rest(squat, 23)],
    ['out of view', absent(23)],
  ])('comes after 20 s %s, and nothing counts afterwards', (_, away) => {
    const set = squatted([rest(squat, 1), reps(squat, 2), away, reps(squat, 2)]);
    const lastRep = set.cues.findLast(({ kind }) => kind === 'count');
    expect(set.cues.at(-1)).toMatchObject({
      kind: 'set-ended',
      second: expect.closeTo(lastRep.second + 20, 0),
    });
    expect(set.reps).toBe(2);
  });

  it('never comes before the first rep', () => {
    expect(squatted([rest(squat, 25), absent(25), rest(squat, 1), reps(squat, 2)]).reps).toBe(2);
  });

  it('is not brought forward by the target of a single set', () => {
    const set = squatted([rest(squat, 1), reps(squat, 2), rest(squat, 12), reps(squat, 2)], { target: 2 });
    expect(said(set)).toEqual(['go', 'count 1', 'count 2', 'target-reached', 'count 3', 'count 4']);
  });

  it('is the target in a race', () => {
    const set = squatted([rest(squat, 1), reps(squat, 4)], { target: 2, mode: 'race' });
    expect(said(set)).toEqual(['go', 'count 1', 'count 2', 'target-reached', 'set-ended']);
  });

  it('is a few seconds after the last extra rep in a workout, however slow that is', () => {
    const set = squatted([rest(squat, 1), reps(squat, 3, { secondsEach: 8 }), rest(squat, 6)], {
      target: 2,
      mode: 'workout',
    });
    expect(said(set)).toEqual(['go', 'count 1', 'count 2', 'target-reached', 'count 3', 'set-ended']);
  });
});
