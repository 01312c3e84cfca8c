import { describe, expect, it } from 'vitest';
import { filmSet } from '../body/film';
import { repRecordSchema } from '../contract/rep';
import { judgedFaults } from '../exercises/profiles/profiles';
import { Joint } from '../pose/joints';
import { coached, said } from './testing';

const set = (exerciseId, options) =>
  coached(filmSet(exerciseId, { amount: 2, fps: 15, ...options }), { exerciseId, variant: options.variant });

it.each([
  ['squat', 'standard', 'depth', 60, { bottomDeg: 98 }],
  ['squat', 'standard', 'back-angle', 80, { leanDeg: 30 }],
  ['squat', 'standard', 'knees-cave', 10, { kneesCave: 1 }],
  ['squat', 'standard', 'back-angle', 40, { leanDeg: 30 }],
  ['squat', 'standard', 'symmetry', 0, { asymmetry: 1 }],
  ['lunge', 'reverse', 'back-angle', 80, { leanDeg: 30 }],
  ['lunge', 'standard', 'symmetry', 0, { asymmetry: 1 }],
  ['push-up', 'standard', 'depth', 80, { bottomDeg: 103 }],
  ['push-up', 'standard', 'hips-sag', 70, { sagDeg: 20 }],
  ['push-up', 'standard', 'hips-pike', 90, { sagDeg: -28 }],
  ['push-up', 'standard', 'lockout', 70, { noLockout: 0.25 }],
  ['push-up', 'standard', 'symmetry', 0, { asymmetry: 1 }],
  ['push-up', 'knee', 'hips-sag', 90, { sagDeg: 20 }],
  ['push-up', 'incline', 'hips-sag', 90, { sagDeg: 20 }],
  ['pull-up', 'standard', 'chin-under-bar', 20, { depth: 0.78 }],
  ['pull-up', 'standard', 'kipping', 60, { kipping: 1 }],
  ['pull-up', 'chin-up', 'lockout', 30, { noLockout: 0.24 }],
  ['dip', 'standard', 'kipping', 60, { kipping: 1 }],
  ['dip', 'standard', 'back-angle', 80, { leanDeg: 28 }],
  ['dip', 'bench', 'symmetry', 0, { asymmetry: 1 }],
  ['sit-up', 'standard', 'symmetry', 10, { asymmetry: 1 }],
  ['crunch', 'standard', 'symmetry', 10, { asymmetry: 1 }],
  ['leg-raise', 'standard', 'knees-bent', 80, { kneesBentDeg: 75 }],
  ['leg-raise', 'standard', 'symmetry', 45, { asymmetry: 1 }],
  ['leg-raise', 'hanging', 'kipping', 70, { kipping: 1 }],
  ['jumping-jack', 'standard', 'depth', 0, { depth: 0.66 }],
  ['jumping-jack', 'standard', 'symmetry', 0, { asymmetry: 0.8 }],
])(
  '%s, %s: counts a rep with the fault %s, and scores it under 80',
  (exerciseId, variant, fault, yawDeg, form) => {
    const { repLog } = set(exerciseId, { variant, form, camera: { yawDeg } });
    expect(repLog[1]).toMatchObject({ counted: true, faults: expect.arrayContaining([fault]) });
    expect(repLog[1].score).toBeLessThan(80);
    expect(repLog[1].measurements.map((measured) => measured.fault)).toEqual(repLog[1].faults);
    if (fault === 'depth') expect(repLog[1].depth).toBeLessThanOrEqual(95);
    expect(repRecordSchema.parse(repLog[1])).toEqual(repLog[1]);
    expect(judgedFaults(exerciseId, variant).map((judged) => judged.fault)).toContain(fault);
  },
);

it('takes points off a push-up with the head hanging', () => {
  const frames = filmSet('push-up', { amount: 1, fps: 15, camera: { yawDeg: 90 } }).map((frame) => ({
    ...frame,
    landmarks: frame.landmarks.map(([x, y, ...rest], joint) => [
      x,
      joint < Joint.leftShoulder ? y + 0.05 : y,
      ...rest,
    ]),
  }));
  expect(coached(frames, { exerciseId: 'push-up' }).repLog).toMatchObject([{ faults: ['head-drop'] }]);
});

it.each([
  ['squat', { bottomDeg: 92 }],
  ['push-up', { sagDeg: 11 }],
  ['push-up', { sagDeg: -16 }],
])("neither names nor charges a %s within the model's error: %o", (exerciseId, form) => {
  expect(set(exerciseId, { form }).repLog).toMatchObject(Array(2).fill({ score: 100, faults: [] }));
});

describe("a rep's measurements", () => {
  it('give the value behind a fault, its target and its moment', () => {
    const [rep] = set('push-up', { form: { sagDeg: 24 }, camera: { yawDeg: 90 } }).repLog;
    const [{ value, worstAtMs, ...rest }] = rep.measurements;
    expect(rest).toEqual({ fault: 'hips-sag', target: 14, unit: 'degrees' });
    expect(Math.abs(value - 24)).toBeLessThan(3);
    expect(worstAtMs).toSatisfy((ms) => ms > rep.atMs - rep.durationMs && ms <= rep.atMs);
  });

  it('give its range, and tell a pause from the ways down and up', () => {
    const frames = filmSet('squat', { amount: 1, fps: 10, secondsEach: 2, form: { bottomDeg: 80 } });
    const paused = frames
      .toSpliced(30, 0, ...Array(20).fill(frames[30]))
      .map((frame, i) => ({ ...frame, t: i * 100 }));
    const [plain, slow] = [frames, paused].map((film) => coached(film, { exerciseId: 'squat' }).repLog[0]);
    expect(Math.abs(plain.rangeDeg - 100)).toBeLessThan(4);
    expect(slow.tempo).toEqual({ ...plain.tempo, pauseMs: plain.tempo.pauseMs + 2000 });
  });

  it("name a lunge's front leg, and no side for knees that cave alike", () => {
    const sides = set('lunge', { camera: { yawDeg: 60 } }).repLog.map(({ side }) => side);
    expect(sides.toSorted()).toEqual(['left', 'right']);
    const [knees] = set('squat', { form: { kneesCave: 1 }, camera: { yawDeg: 0 } }).repLog[0].measurements;
    expect(knees).toMatchObject({ fault: 'knees-cave', unit: 'percent', target: 92 });
    expect(knees.side).toBeUndefined();
  });
});

describe('the score', () => {
  it('is the mean of the reps, and falls as a fault grows', () => {
    const { repLog, formScore } = set('push-up', {
      amount: 3,
      form: (rep) => ({ sagDeg: [0, 17, 28][rep] }),
    });
    const [clean, slight, bad] = repLog.map(({ score }) => score);
    expect([clean, slight < clean, bad < slight]).toEqual([100, true, true]);
    expect(formScore).toBe(Math.round((clean + slight + bad) / 3));
  });

  it('is null for an empty set', () => {
    expect(set('squat', { amount: 0 })).toMatchObject({ formScore: null, repLog: [], notJudged: [] });
  });

  it('leaves out what the view cannot show, and says so', () => {
    expect(set('squat', { form: { leanDeg: 30 }, camera: { yawDeg: 0 } })).toMatchObject({
      formScore: 100,
      notJudged: ['back-angle'],
    });
    expect(set('squat', { form: { kneesCave: 1 }, camera: { yawDeg: 90 } })).toMatchObject({
      formScore: 100,
      notJudged: ['knees-cave', 'symmetry'],
    });
  });
});

describe('corrections', () => {
  const front = (amount, form) => set('squat', { amount, form, camera: { yawDeg: 0 } });

  it('come at most every third rep, the most important first', () => {
    const words = said(front(7, { kneesCave: 1, bottomDeg: 98 }));
    const after = words.flatMap((cue, i) =>
      cue.startsWith('correction') ? [`${words[i - 1]}, ${cue}`] : [],
    );
    expect(after).toEqual([1, 4, 7].map((rep) => `count ${rep}, correction knees-cave`));
  });

  it('are followed by praise, once, when the fault has gone', () => {
    expect(said(front(5, (rep) => ({ kneesCave: rep < 2 ? 1 : 0 }))).join(', ')).toBe(
      'go, count 1, correction knees-cave, count 2, count 3, count 4, fixed knees-cave, count 5',
    );
  });

  it('mark the faulty joints until a clean rep', () => {
    const { updates } = front(2, (rep) => ({ kneesCave: 1 - rep }));
    const [first, second] = [1, 2].map((reps) => updates.find((update) => update.reps === reps));
    expect(first).toMatchObject({ fault: 'knees-cave', faultJoints: [Joint.leftKnee, Joint.rightKnee] });
    expect(second).toMatchObject({ fault: null, faultJoints: [] });
  });
});
