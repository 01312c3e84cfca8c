import { describe, expect, it } from 'vitest';
import { LEVELS } from '../contract/settings';
import { EQUIPMENT_IDS } from '../stations/equipment';
import { canDoWith, exerciseOf, exercisesOn, factsOf, keyOf, movementOf, MOVEMENTS } from './catalogue';
import { EXERCISE_IDS, isExerciseId, modeOf, ownNameOf, variantsOf } from './ids';
import { easierThan, LADDER_IDS, prerequisitesOf, rungOf, rungsOf } from './ladders';
import { ownExerciseDraftSchema, ownIdOf } from './own';

it('has something to do on every piece of equipment but the sign', () => {
  expect(EQUIPMENT_IDS.filter((piece) => exercisesOn(piece).length === 0)).toEqual(['sign']);
  expect(keyOf(exercisesOn('horizontal_ladder')[0]!)).toBe('monkey-bars');
  expect(keyOf(exercisesOn('parallel_bars')[0]!)).toBe('dip');
});

it('describes exactly the variants that an exercise has', () => {
  for (const id of EXERCISE_IDS) expect(Object.keys(exerciseOf(id).variants)).toEqual(variantsOf(id));
});

it('gives the fields of an Exercise record', () => {
  expect(exerciseOf('dead-hang')).toMatchObject({
    mode: 'hold',
    equipmentNeeded: 'horizontal_bar',
    poseProfile: 'dead-hang',
  });
  expect(exerciseOf('nordic-curl')).toMatchObject({
    mode: 'reps',
    equipmentNeeded: 'wall_bars',
    poseProfile: 'manual',
  });
});

it('takes any one of the pieces that a movement can use', () => {
  expect(canDoWith(movementOf('dip'), ['rings'])).toBe(true);
  expect(canDoWith(movementOf('dip'), ['box'])).toBe(false);
  expect(canDoWith(movementOf('push-up'), [])).toBe(true);
});

describe('ladders', () => {
  const rank = (movement) => LEVELS.indexOf(factsOf(movement).level);

  it('hold a movement once, and never step down to a higher level', () => {
    const rungs = LADDER_IDS.flatMap(rungsOf).map(keyOf);
    expect(new Set(rungs).size).toBe(rungs.length);
    expect(MOVEMENTS.filter((movement) => rank(easierThan(movement) ?? movement) > rank(movement))).toEqual(
      [],
    );
  });

  it('have no circle of steps down and prerequisites', () => {
    const depth = (movement) =>
      1 + Math.max(0, ...[easierThan(movement) ?? [], prerequisitesOf(movement)].flat().map(depth));
    expect(Math.max(...MOVEMENTS.map(depth))).toBeLessThan(20);
  });

  it('ask for no prerequisite beyond its own range', () => {
    expect(
      MOVEMENTS.flatMap(prerequisitesOf).filter((needed) => needed.amount > factsOf(needed).range[1]),
    ).toEqual([]);
  });

  it('leave out machines, balance and drills', () => {
    const machines = ['chest_press', 'shoulder_press', 'pull_down', 'leg_press', 'balance_beam'].flatMap(
      exercisesOn,
    );
    const drills = MOVEMENTS.filter(({ exerciseId }) => exerciseOf(exerciseId).group === 'mobility');
    expect([...machines, ...drills].filter(rungOf)).toEqual([]);
  });
});

it('has at least 90 movements, each with a rising range', () => {
  expect(MOVEMENTS.filter((movement) => factsOf(movement).range[0] < factsOf(movement).range[1]).length).toBe(
    MOVEMENTS.length,
  );
  expect(MOVEMENTS.length).toBeGreaterThanOrEqual(90);
});

it("reads an own exercise's name and measure from its id alone", () => {
  const id = ownIdOf(
    ownExerciseDraftSchema.parse({ name: '  Rope:  hang / 50% 💪 ', mode: 'hold', notes: '' }),
  );
  expect([isExerciseId(id), ownNameOf(id), modeOf(id)]).toEqual([true, 'Rope: hang / 50% 💪', 'hold']);
  expect(exerciseOf(id)).toMatchObject({ group: 'own', poseProfile: 'manual' });
  expect(
    ['own:reps:', 'own:laps:Run', 'own:reps:a\nb', `own:reps:${'x'.repeat(41)}`].filter(isExerciseId),
  ).toEqual([]);
});
