import { describe, expect, it } from 'vitest';
import { emptySet } from '../workouts/sets';
import { adviceOn } from './advice';
import { shorteningOf, slowingOf } from './fade';
import { findingsOf, hasHabit } from './findings';
import { phoneMustMove, viewsToJudge } from './placement';
import { betterRepThan, extentOf, percentToShow } from './reps';

const rep = (changes = {}) => ({
  atMs: 0,
  durationMs: 1500,
  counted: true,
  score: 100,
  depth: 100,
  faults: [],
  rangeDeg: 90,
  ...changes,
});
const times = (count, changes?) => Array.from({ length: count }, () => rep(changes));
const CAVED = { faults: ['knees-cave'], score: 70 };
const setOf = (repLog, changes = {}) => ({
  ...emptySet('set', { workoutId: 'workout', exerciseId: 'squat' }),
  reps: repLog.filter(({ counted }) => counted).length,
  formScore: 90,
  repLog,
  ...changes,
});
const movement = (exerciseId, variant = 'standard') => ({ exerciseId, variant });

describe('advice', () => {
  const caving = setOf([...times(6), ...times(4, CAVED)]);

  it('names the fault that matters most, and one that cost reps matters double', () => {
    const set = setOf([
      ...times(3, CAVED),
      ...times(2, { counted: false, missedFor: 'depth', faults: ['depth'] }),
    ]);
    expect(findingsOf([set])).toMatchObject([
      { fault: 'depth', amount: 2 },
      { fault: 'knees-cave', amount: 3 },
    ]);
    expect(adviceOn(set)).toEqual({ kind: 'change', fault: 'depth' });
  });

  it('praises a fault that has gone, unless it was out of view or another took its place', () => {
    expect(adviceOn(setOf([...times(9), rep(CAVED)]), caving)).toEqual({
      kind: 'improved',
      fault: 'knees-cave',
    });
    expect(adviceOn(caving, caving)).toEqual({ kind: 'change', fault: 'knees-cave' });
    expect(adviceOn(setOf(times(10), { notJudged: ['knees-cave'] }), caving)).toEqual({ kind: 'clean' });
    expect(adviceOn(setOf(times(10, { faults: ['depth'] })), caving)).toEqual({
      kind: 'change',
      fault: 'depth',
    });
  });

  it('claims nothing of a set that was not judged', () => {
    expect(adviceOn(setOf([], { reps: 12, formScore: null }), caving)).toEqual({ kind: 'unjudged' });
  });

  it('counts more reps as better only at no less weight', () => {
    expect(adviceOn(setOf(times(12)), setOf(times(10)))).toEqual({ kind: 'more', by: 2 });
    expect(adviceOn(setOf(times(12)), setOf(times(10), { weightKg: 20 }))).toEqual({ kind: 'clean' });
  });

  it('calls three faulty reps of ten a habit, and one a slip', () => {
    expect(hasHabit(setOf([...times(7), ...times(3, CAVED)]))).toBe(true);
    expect(hasHabit(setOf([...times(9), rep(CAVED)]))).toBe(false);
  });
});

describe('a set that falls off', () => {
  it('is told from the rep where it began', () => {
    expect(slowingOf([...times(6), ...times(4, { durationMs: 2400 })])).toEqual({
      fromIndex: 6,
      first: 1500,
      last: 2400,
    });
    expect(shorteningOf([...times(8), ...times(2, { rangeDeg: 70 })])).toEqual({
      fromIndex: 8,
      first: 90,
      last: 70,
    });
  });

  it('is not one slow rep, a longer pause, a wobble or a short set', () => {
    const paused = { durationMs: 3500, tempo: { outMs: 750, pauseMs: 2000, backMs: 750 } };
    expect(slowingOf([...times(9), rep({ durationMs: 5000 })])).toBeNull();
    expect(slowingOf([...times(5), ...times(5, paused)])).toBeNull();
    expect(shorteningOf([...times(5), ...times(5, { rangeDeg: 82 })])).toBeNull();
    expect(shorteningOf([...times(2), ...times(3, { rangeDeg: 50 })])).toBeNull();
  });
});

describe('a rep', () => {
  it('never reads as full beside a fault that says it was short', () => {
    expect(percentToShow(rep({ depth: 99, faults: ['depth'] }))).toBeNull();
    expect(percentToShow(rep({ depth: 100, faults: ['chin-under-bar'] }))).toBeNull();
    expect(percentToShow(rep({ depth: 70, faults: ['depth'] }))).toBe(70);
  });

  it('has depth, height or range by the way it goes', () => {
    const ids = ['squat', 'dip', 'burpee', 'pull-up', 'sit-up', 'jumping-jack'];
    expect(ids.map((id) => extentOf(movement(id)))).toEqual([
      'depth',
      'depth',
      'depth',
      'height',
      'range',
      'range',
    ]);
  });

  it('is held against the best that counted on its own side', () => {
    const log = [rep({ ...CAVED, side: 'left' }), rep({ side: 'right' }), rep({ side: 'left', depth: 95 })];
    expect([0, 1, 2].map((index) => betterRepThan(log, index))).toEqual([2, null, null]);
  });
});

describe('the phone', () => {
  it.each([
    ['squat', 'push-up', true],
    ['pull-up', 'dip', true],
    ['jumping-jack', 'wall-sit', true],
    ['handstand', 'squat', true],
    ['push-up', 'plank', false],
    ['pull-up', 'dead-hang', false],
    ['squat', 'squat', false],
    ['squat', 'stretch', false],
  ])('from %s to %s must move: %s', (last, next, moves) => {
    expect(phoneMustMove(movement(last), movement(next))).toBe(moves);
  });

  it('is sent to the side that shows what was not judged', () => {
    expect(viewsToJudge(setOf([], { notJudged: ['knees-cave', 'back-angle', 'symmetry', 'depth'] }))).toEqual(
      [
        { view: 'front', faults: ['knees-cave', 'symmetry'] },
        { view: 'side', faults: ['back-angle'] },
        { view: 'whole', faults: ['depth'] },
      ],
    );
  });
});
