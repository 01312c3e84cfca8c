import { describe, expect, it } from 'vitest';
import { LEVELS } from '../contract/settings';
import { EQUIPMENT_IDS } from '../stations/equipment';
import { canDoWith, exerciseOf, exercisesOn, factsOf, keyOf, movementOf, MOVEMENTS } from './catalogue';
import { EXERCISE_IDS, variantsOf } from './ids';
import { onePerExercise, searchMovements } from './search';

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
  expect(exerciseOf('glute-bridge')).toMatchObject({
    mode: 'reps',
    equipmentNeeded: null,
    poseProfile: 'manual',
  });
});

it('never calls a lower level harder, or a higher one easier', () => {
  const rank = (movement: (typeof MOVEMENTS)[number]) => LEVELS.indexOf(factsOf(movement).level);
  for (const movement of MOVEMENTS) {
    const { easier, harder, range } = factsOf(movement);
    if (easier) expect(rank(movementOf(easier))).toBeLessThanOrEqual(rank(movement));
    if (harder) expect(rank(movementOf(harder))).toBeGreaterThanOrEqual(rank(movement));
    expect(range[0]).toBeLessThan(range[1]);
  }
});

it('takes any one of the pieces that a movement can use', () => {
  expect(canDoWith(movementOf('dip'), ['rings'])).toBe(true);
  expect(canDoWith(movementOf('dip'), ['box'])).toBe(false);
  expect(canDoWith(movementOf('push-up'), [])).toBe(true);
});

describe('search', () => {
  const wordsOf = (movement: (typeof MOVEMENTS)[number]) => ({
    name: keyOf(movement),
    other: exerciseOf(movement.exerciseId).muscles,
  });
  const find = (filter: Parameters<typeof searchMovements>[0]) => searchMovements(filter, wordsOf).map(keyOf);

  it.each(['pushups', ' Push Ups ', 'PUSH-UP'])('finds the push-up from %j', (query) => {
    expect(find({ query })).toEqual(['push-up', 'push-up/knee', 'push-up/incline']);
  });

  it.each([
    ['crunches', 'crunch'],
    ['lunges', 'lunge'],
    ['presses', 'overhead-press'],
    ['chest', 'chest-press'],
  ])('puts the name first for %j', (query, first) => expect(find({ query })[0]).toBe(first));

  it('treats punctuation as text', () => {
    expect(find({ query: '(.*' })).toHaveLength(MOVEMENTS.length);
    expect(find({ query: 'zzz[' })).toEqual([]);
  });

  it('offers the variant that passes the filters', () => {
    const found = searchMovements(
      { group: 'push', cameraOnly: true, noEquipment: true, upTo: 'beginner' },
      wordsOf,
    );
    expect(onePerExercise(found).map(keyOf)).toEqual(['push-up/knee']);
  });
});
