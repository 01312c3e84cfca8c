import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LEVELS } from '../contract/settings';
import { canDoWith, keyOf } from '../exercises/catalogue';
import { EQUIPMENT_IDS } from '../stations/equipment';
import { adaptRoutine, equipmentFor, matchRoutines } from './matching';
import { estimateMinutes, routineDraftSchema, routineStepSchema, setsOf } from './routine';
import { builtInRoutine, ROUTINES } from './routines';

const routine = (id: string) => builtInRoutine(id)!;

describe('built-in routines', () => {
  it('offers at least six at each level, some without equipment', () => {
    expect(new Set(ROUTINES.map(({ id }) => id)).size).toBeGreaterThanOrEqual(20);
    for (const level of LEVELS) {
      const atLevel = ROUTINES.filter((candidate) => candidate.level === level);
      expect(atLevel.length).toBeGreaterThanOrEqual(6);
      expect(atLevel.some((candidate) => equipmentFor(candidate).length === 0)).toBe(true);
    }
  });

  it.each(ROUTINES)('$id is valid and takes 8 to 45 minutes', (candidate) => {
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

  it('finishes each exercise first, or goes in rounds', () => {
    expect(setsOf({ order: 'straight', steps }).map((set) => set.stepIndex)).toEqual([0, 0, 1, 1, 1]);
    expect(setsOf({ order: 'circuit', steps }).map((set) => set.stepIndex)).toEqual([0, 1, 0, 1, 1]);
  });

  it('has no rest after the last set', () => {
    expect(setsOf({ order: 'circuit', steps }).map((set) => set.restSeconds)).toEqual([30, 60, 30, 60, 0]);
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
    expect(match.routine.steps.map(keyOf)).toContain('dip/bench');
  });

  it('turns reps into seconds when a hold stands in', () => {
    const [step] = adaptRoutine(routine('grip-and-swing'), ['horizontal_bar']).routine.steps;
    expect(step).toMatchObject({ exerciseId: 'dead-hang', target: 20 });
  });

  it('keeps a step that nothing can replace, and says so', () => {
    const { routine: adapted, substitutions } = adaptRoutine(routine('five-ten-fifteen'), ['box']);
    expect(adapted.steps[0]!.exerciseId).toBe('pull-up');
    expect(substitutions).toMatchObject([{ missing: 'horizontal_bar', to: null }]);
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

  it('only ever offers what can be done there', () => {
    fc.assert(
      fc.property(
        fc.subarray([...EQUIPMENT_IDS], { maxLength: 8 }),
        fc.constantFrom(...LEVELS),
        (equipment, level) => {
          const matches = matchRoutines(equipment, level);
          expect(matches.some((match) => match.routine.level === level)).toBe(true);
          for (const step of matches.flatMap((match) => match.routine.steps)) {
            expect(canDoWith(step, equipment) && routineStepSchema.safeParse(step).success).toBe(true);
          }
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });
});
