// No full rep vanishes, and nothing else is called a miss.
import { describe, expect, it } from 'vitest';
import { cameraFor } from '../body/camera';
import { film, filmSet } from '../body/film';
import { motionOf } from '../body/motions';
import { absent, placed, reps, rest, stand } from '../body/scenes';
import { coached, said } from './testing';

const squat = motionOf('squat');
const outcomes = ({ repLog }) => repLog.map(({ missedFor }) => missedFor ?? 'counted');
const part = (scene, from, to) => ({ seconds: to - from, jointsAt: (time) => scene.jointsAt(from + time) });
const watched = (exerciseId, scenes) =>
  coached(film(scenes, cameraFor(motionOf(exerciseId)), { fps: 12 }), { exerciseId });

describe('a squat that the camera loses', () => {
  const rep = reps(squat, 1, { secondsEach: 3 });

  it.each([
    ['briefly, after its far point', [part(rep, 0, 1.5), absent(1)], 'counted'],
    ['for long, after its far point', [part(rep, 0, 1.5), absent(4)], 'unseen'],
    ['before its far point', [part(rep, 0, 0.7), absent(1.5), part(rep, 2.3, 3)], 'unseen'],
  ])('%s is listed', (_, scenes, outcome) => {
    const set = watched('squat', [rest(squat, 1), reps(squat, 1), ...scenes, rest(squat, 1)]);
    expect(outcomes(set)).toEqual(['counted', outcome]);
    expect(set.formScore).toBe(100);
  });
});

it.each(['dip', 'pull-up'])('finds no fault in a %s begun one frame after the start pose', (exerciseId) => {
  const motion = motionOf(exerciseId);
  const set = watched(exerciseId, [rest(motion, 0.05), part(reps(motion, 1), 0.6, 2), rest(motion, 1)]);
  expect(set.repLog).toMatchObject([{ counted: true, faults: [] }]);
  expect(set.repLog[0].rangeDeg).toBeGreaterThan(70);
});

it('announces a full rep that the posture vetoes', () => {
  const set = watched('lunge', [rest(squat, 1), reps(squat, 1), rest(squat, 1)]);
  expect(said(set)).toEqual(['go', 'no-rep posture']);
  expect(set.repLog).toMatchObject([{ counted: false, missedFor: 'posture', faults: [] }]);
});

it.each([
  ['drops to the ground', stand(2)],
  ['drops out of view', absent(4)],
])('counts the last pull-up of an athlete who %s from the top', (_, after) => {
  const pullUp = motionOf('pull-up');
  const set = watched('pull-up', [rest(pullUp, 1), part(reps(pullUp, 2, { secondsEach: 2 }), 0, 3), after]);
  expect(outcomes(set)).toEqual(['counted', 'counted']);
});

describe('a dip of the knees', () => {
  const shallow = reps(squat, 1, { form: { bottomDeg: 118 } });
  const after = (...scenes) => outcomes(watched('squat', [rest(squat, 1), reps(squat, 1), ...scenes]));

  it('is too shallow on the spot', () => {
    expect(after(shallow)).toEqual(['counted', 'depth']);
  });

  it('is no try on the move, nor on arriving at the phone', () => {
    const away = (scene, from, to) =>
      placed(scene, (time) => ({ at: [0, 0, from + ((to - from) * time) / scene.seconds] }));
    expect(after(away(shallow, 0, 1.2), away(stand(1), 1.2, 1.2), away(shallow, 1.2, 1.2))).toEqual([
      'counted',
    ]);
  });
});

describe('few and uneven frames', () => {
  /** About `fps` a second, with gaps from half to over one and a half times the mean. */
  function seldom(frames, fps) {
    let dueMs = 0;
    let taken = 0;
    return frames.filter(({ t }) => t >= dueMs && (dueMs += ([0.5, 1.7, 0.8][taken++ % 3] * 1000) / fps));
  }

  it.each([
    [3, 100, undefined],
    [0.6, null, true],
  ])('time all of a plank at %f a second', (fps, formScore, tooSlow) => {
    const frames = seldom(filmSet('plank', { amount: 44, fps: 10 }), fps);
    const set = coached(frames, { exerciseId: 'plank' });
    expect([set.holdSeconds, set.formScore, set.tooSlow]).toEqual([
      Math.floor(frames.at(-1).t / 1000),
      formScore,
      tooSlow,
    ]);
  });

  it('count and judge squats at 6 a second', () => {
    const set = coached(seldom(filmSet('squat', { amount: 6 }), 6), { exerciseId: 'squat' });
    expect(set).toMatchObject({ reps: 6, formScore: 100 });
  });

  it('are too slow for quick steps at 4 a second, which are then not called shallow', () => {
    const set = coached(filmSet('high-knees', { amount: 20, fps: 4 }), { exerciseId: 'high-knees' });
    const afterwards = said(set).slice(said(set).indexOf('too-slow'));
    expect(afterwards[0]).toBe('too-slow');
    expect(afterwards).not.toContain('no-rep depth');
    expect(set.formScore).toBeNull();
  });

  it('are called too slow when they come too seldom to time a plank at all', () => {
    const set = coached(filmSet('plank', { amount: 44, fps: 0.25 }), { exerciseId: 'plank' });
    expect(said(set)).toContain('too-slow');
  });

  it('are called too slow for reps once, and then give no score and no fault', () => {
    const frames = filmSet('squat', { amount: 6, fps: 2, secondsEach: 3, form: { leanDeg: 40 } });
    const set = coached(frames, { exerciseId: 'squat' });
    expect(said(set).filter((cue) => cue === 'too-slow')).toHaveLength(1);
    expect(set).toMatchObject({ reps: 6, formScore: null, tooSlow: true });
    expect(set.repLog.flatMap(({ faults }) => faults)).toEqual([]);
  });
});
