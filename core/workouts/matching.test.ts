import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LEVELS } from '../contract/settings';
import { canDoWith, keyOf, movementOf, MOVEMENTS } from '../exercises/catalogue';
import { numberedId } from '../races/simulate';
import { decodeRecord } from '../records/format';
import { RECORD_KINDS } from '../records/kinds';
import { EQUIPMENT_IDS } from '../stations/equipment';
import { blockOf, withMovement } from './blocks';
import { adaptRoutine, alternativesTo, equipmentFor, matchRoutines } from './matching';
import {
  BLOCK_KINDS,
  estimateMinutes,
  stepsOf,
  workStepsOf,
  routineDraftSchema,
  routineStepSchema,
  setsOf,
} from './routine';
import { baselineFor, builtInRoutine, ROUTINES } from './routines';

const routine = (id: string) => builtInRoutine(id)!;

describe('built-in routines', () => {
  it('offers at least six at each level, some without equipment', () => {
    expect(new Set(ROUTINES.map(({ id }) => id)).size).toBeGreaterThanOrEqual(20);
    for (const level of LEVELS) {
      const atLevel = ROUTINES.filter((candidate) => candidate.level === level);
      expect(atLevel).toContain(baselineFor(level));
      expect(workStepsOf(baselineFor(level)).every(({ target }) => target === null)).toBe(true);
      expect(atLevel.length).toBeGreaterThanOrEqual(6);
      expect(atLevel.some((candidate) => equipmentFor(candidate).length === 0)).toBe(true);
    }
  });

  it.each(ROUTINES)('$id is valid, warms up first and takes 8 to 45 minutes', (candidate) => {
    expect(candidate.blocks[0].kind).toBe('warm-up');
    expect(routineDraftSchema.safeParse({ ...candidate, title: 'Copy' }).error).toBeUndefined();
    expect(estimateMinutes(candidate)).toBeGreaterThanOrEqual(8);
    expect(estimateMinutes(candidate)).toBeLessThanOrEqual(45);
  });
});

describe('the order of sets', () => {
  const steps = [
    { exerciseId: 'squat', variant: 'standard', sets: 2, target: 10, restSeconds: 30 },
    { exerciseId: 'plank', variant: 'standard', sets: 3, target: null, restSeconds: 60 },
  ] as const;

  const order = (kind, more = {}) =>
    setsOf({ blocks: [{ kind, steps: [...steps], ...more }] }).map((set) => set.stepIndex);

  it('finishes each exercise first, goes in rounds, or takes turns by the minute', () => {
    expect(order('straight')).toEqual([0, 0, 1, 1, 1]);
    expect(order('circuit')).toEqual([0, 1, 0, 1, 1]);
    expect(order('emom', { minutes: 3 })).toEqual([0, 1, 0]);
  });

  it.each(['straight', 'circuit'])('plays a %s workout of format 1 in the same order', (kind) => {
    const data = { id: numberedId(1), title: 'Old', order: kind, steps, createdAt: '2027-01-06T10:00:00Z' };
    const { record } = decodeRecord(RECORD_KINDS.routines, { format: 1, data });
    expect(record).toEqual({
      id: data.id,
      title: 'Old',
      createdAt: data.createdAt,
      blocks: [{ kind, steps }],
    });
  });

  it('pairs a superset, with the rest after the pair', () => {
    const pair = ['dip', 'row'].map(movementOf).reduce(withMovement, blockOf('superset'));
    expect(setsOf({ blocks: [pair] }).map((set) => set.restSeconds)).toEqual([0, 90, 0, 90, 0, 90]);
  });

  it.each(BLOCK_KINDS)('stays valid when a block is turned into %s and back', (kind) => {
    const turned = blockOf(kind, { kind: 'straight', steps: [...steps] });
    const blocks = [turned, blockOf('straight', turned)];
    expect(routineDraftSchema.safeParse({ title: 'Mine', blocks }).error).toBeUndefined();
  });

  it('refuses a variant that the exercise does not have', () => {
    expect(routineStepSchema.safeParse({ ...steps[0], variant: 'knee' }).success).toBe(false);
  });
});

describe('matching', () => {
  it('offers only what needs nothing where no equipment is listed', () => {
    const matches = matchRoutines([], 'beginner');
    expect(matches[0]!.routine.id).toBe('first-steps');
    expect(matches.flatMap((match) => [...match.substitutions, ...equipmentFor(match.routine)])).toEqual([]);
  });

  it.each(LEVELS)('puts first a %s routine that uses the station', (level) => {
    const [best] = matchRoutines(['horizontal_bar', 'parallel_bars'], level);
    expect(best).toMatchObject({ routine: { level }, substitutions: [] });
    expect(equipmentFor(best!.routine)).not.toEqual([]);
  });

  it('replaces what one missing piece would have done', () => {
    const match = matchRoutines(['horizontal_bar', 'box'], 'intermediate').find(
      (m) => m.routine.id === 'push-and-pull',
    )!;
    expect(match.substitutions).toMatchObject([
      { missing: 'parallel_bars', to: { exerciseId: 'dip', variant: 'bench' } },
    ]);
    expect(stepsOf(match.routine).map(keyOf)).toContain('dip/bench');
  });

  it('turns reps into seconds when a hold stands in', () => {
    const [step] = workStepsOf(adaptRoutine(routine('grip-and-swing'), ['horizontal_bar']).routine);
    expect(step).toMatchObject({ exerciseId: 'dead-hang', target: 20 });
  });

  it('keeps a step that nothing can replace, and says so', () => {
    const { routine: adapted, substitutions } = adaptRoutine(routine('five-ten-fifteen'), ['box']);
    expect(workStepsOf(adapted)[0]!.exerciseId).toBe('pull-up');
    expect(substitutions.at(-1)).toMatchObject({ missing: 'horizontal_bar', to: null });
  });

  it('has a routine that uses each piece of equipment, even where it stands alone', () => {
    const unused = EQUIPMENT_IDS.filter(
      (piece) =>
        !matchRoutines([piece], 'beginner').some((match) =>
          equipmentFor(match.routine, [piece]).includes(piece),
        ),
    );
    // No exercise needs these: they only suit some that can be done anywhere.
    expect(unused).toEqual(['wall', 'stretch_bars', 'sign']);
  });

  it('offers a swap for every movement, and only what the station allows', () => {
    expect(alternativesTo(movementOf('pull-up'), ['parallel_bars']).map(keyOf)[0]).toBe('row');
    expect(alternativesTo(movementOf('dip'), ['parallel_bars']).map(keyOf)[0]).toBe('push-up');
    for (const movement of MOVEMENTS) {
      const others = alternativesTo(movement, ['horizontal_bar']);
      expect(others.length).toBeGreaterThan(1);
      expect(others.every((other) => canDoWith(other, ['horizontal_bar']))).toBe(true);
    }
  });

  it('only ever offers what can be done there', () => {
    fc.assert(
      fc.property(
        fc.subarray([...EQUIPMENT_IDS], { maxLength: 8 }),
        fc.constantFrom(...LEVELS),
        (equipment, level) => {
          const matches = matchRoutines(equipment, level);
          expect(matches.some((match) => match.routine.level === level)).toBe(true);
          for (const step of matches.flatMap((match) => stepsOf(match.routine))) {
            expect(canDoWith(step, equipment) && routineStepSchema.safeParse(step).success).toBe(true);
          }
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });
});
