import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { keyOf, movementOf, MOVEMENTS } from '../exercises/catalogue';
import { modeOf } from '../exercises/ids';
import { adviceFor, asUnweighted } from './progression';
import { missingFor, placeOn } from './standing';
import { inUnits, parseWeight, steppedWeight, weightLimitsOf } from './weights';

const dayAt = (day) => new Date(Date.UTC(2026, 0, 1 + day)).toISOString();

/** Workouts of one movement each, oldest first. A set is its amount, or its fields. */
function logOf(done, notYet = {}) {
  const workouts = {};
  done.forEach(([key, ...sets], day) => {
    const movement = movementOf(key);
    const logged = sets.map((set) => {
      const { amount, ...rest } = typeof set === 'number' ? { amount: set } : set;
      const counted =
        modeOf(movement.exerciseId) === 'hold'
          ? { reps: 0, holdSeconds: amount }
          : { reps: amount, holdSeconds: 0 };
      return { id: 'set', ...movement, ...counted, weightKg: 0, formScore: 90, ...rest };
    });
    (workouts[key] ??= []).unshift({ id: `day-${day}`, startedAt: dayAt(day), sets: logged });
  });
  return { workouts, notYet };
}

function advised(key, done, { units = 'metric', notYet } = {}) {
  const { reason, target, weightKg, ...movement } = adviceFor(logOf(done, notYet), movementOf(key), units);
  return `${reason} ${keyOf(movement)} ${target ?? 'max'} @${inUnits(weightKg, units)}`;
}
const twice = (...workout) => [workout, workout];
const at = (amount, weightKg) => ({ amount, weightKg });

describe('after pull-ups', () => {
  it.each([
    ['a first set is open-ended', [], 'first pull-up max @0'],
    ['the best set grows by a rep', [[5, 7, 4]], 'more pull-up 8 @0'],
    ['one heavy rep is not the best set', [[12, at(1, 10)]], 'more pull-up 13 @0'],
    ['a missed target is repeated', [[{ amount: 6, target: 8 }]], 'repeat pull-up 8 @0'],
    ['a wild target is dropped', [[{ amount: 5, target: 30 }]], 'repeat pull-up 5 @0'],
    ['a weaker day raises nothing past the day before', [[8], [7]], 'repeat pull-up 8 @0'],
    ['poor form holds the count', [[{ amount: 9, formScore: 60 }]], 'form pull-up 9 @0'],
    ['one rep steps down to negatives', [[1]], 'easier pull-up/negative 2 @0'],
    ['the range met once is confirmed', [[14]], 'confirm pull-up 14 @0'],
    ['the range met twice moves up', [[14], [15]], 'harder pull-up/high max @0'],
    ['twice with poor form once does not', [[{ amount: 14, formScore: 50 }], [14]], 'confirm pull-up 14 @0'],
    ['twice in one workout does not', [[14, 14]], 'confirm pull-up 14 @0'],
    ['with a band, the help comes off first', [[at(14, -2)], [at(14, -2)]], 'lessHelp pull-up 4 @0'],
    ['weighted reps climb within their range', [[at(5, 20)]], 'more pull-up 6 @20'],
    ['then the load goes up', [[at(8, 20)]], 'heavier pull-up 4 @22.5'],
    ['too heavy goes down', [[at(1, 20)]], 'lighter pull-up 4 @17.5'],
    ['the heaviest weight stays', [[at(8, 200)]], 'keep pull-up 8 @200'],
  ])('%s', (_, workouts, expected) => {
    expect(
      advised(
        'pull-up',
        workouts.map((sets) => ['pull-up', ...sets]),
      ),
    ).toBe(expected);
  });
});

it('leads from machines and balance to no skill', () => {
  expect(advised('overhead-press', twice('overhead-press', 20))).toBe('heavier overhead-press 10 @2.5');
  expect(advised('balance-walk', twice('balance-walk', 90))).toBe('keep balance-walk 90 @0');
});

it('offers no muscle-up without pull-ups and dips', () => {
  expect(advised('dip', twice('dip', 18))).toBe('harder dip/straight-bar max @0');
  expect(advised('muscle-up', twice('dip', 18))).toBe('prerequisite pull-up max @0');
  const pulls = twice('pull-up/high', 8);
  expect(advised('pull-up/high', pulls)).toBe('heavier pull-up/high 3 @2.5');
  expect(advised('pull-up/high', [...pulls, ['dip', 10]])).toBe('harder muscle-up max @0');
});

it('takes "I can\'t do one yet" as an answer until the rung below is mastered', () => {
  const notYet = { 'pull-up': dayAt(-1) };
  expect(advised('pull-up', [], { notYet })).toBe('notYet pull-up/negative 2 @0');
  expect(advised('pull-up', [], { notYet: { ...notYet, 'pull-up/negative': dayAt(-1) } })).toBe(
    'notYet flexed-hang max @0',
  );
  expect(advised('pull-up', twice('pull-up/negative', 6), { notYet })).toBe('first pull-up max @0');
});

it('sends nobody back and forth between two rungs', () => {
  const failed = [...twice('pull-up/negative', 6), ['pull-up', 1]];
  expect(advised('pull-up/negative', failed)).toBe('keep pull-up/negative 6 @0');
  expect(advised('pull-up', [...failed, ['pull-up/negative', 6]])).toBe('more pull-up 2 @0');
});

it.each([
  [[], {}, null],
  [[], { 'pull-up': dayAt(0) }, 4],
  [[['pull-up', 1]], {}, 4],
  [
    [
      ['dead-hang', 30],
      ['pull-up', 6],
    ],
    {},
    5,
  ],
  [twice('pull-up', 14), {}, 6],
  [twice('pull-up/high', 8), {}, 6],
])('places %j with %j on rung %s', (done, notYet, place) => {
  expect(placeOn(logOf(done, notYet), 'pull')).toBe(place);
});

it('always advises a set that can be stored, and a step up only with its prerequisites', () => {
  const anySet = fc.record({
    amount: fc.integer({ min: 1, max: 120 }),
    weightKg: fc.constantFrom(0, 0, 0, -10, 7.3, 200),
    formScore: fc.constantFrom(null, 50, 95),
  });
  const anyMovement = fc.constantFrom(...MOVEMENTS);
  fc.assert(
    fc.property(
      anyMovement,
      fc.array(anySet, { maxLength: 3 }),
      fc.array(fc.tuple(anyMovement.map(keyOf), anySet)),
      (movement, own, others) => {
        const log = logOf([...others, ...own.map((set) => [keyOf(movement), set])]);
        const advice = adviceFor(log, movement, 'imperial');
        const { minKg, maxKg } = weightLimitsOf(advice.exerciseId);
        expect(advice.weightKg >= minKg && advice.weightKg <= maxKg).toBe(true);
        expect(advice.target ?? 1).toBeGreaterThan(0);
        if (advice.reason === 'harder') expect(missingFor(log, advice)).toEqual([]);
      },
    ),
    { seed: 13, numRuns: 500 },
  );
});

describe('weights', () => {
  it('show 5 pull-ups at +20 kg as no less than 14 without', () => {
    const worth = (reps, weightKg) => asUnweighted({ exerciseId: 'pull-up', reps, holdSeconds: 0, weightKg });
    expect([worth(14, 0), worth(5, 20), worth(3, -40)]).toEqual([14, 15, 0]);
  });

  it("fall on the athlete's own steps", () => {
    expect(advised('dip', [['dip', at(9, 5)]], { units: 'imperial' })).toBe('heavier dip 5 @15');
    let kg = -45.36;
    for (let pounds = -95; pounds <= 400; pounds += 5)
      expect(inUnits((kg = steppedWeight(kg, 1, 'imperial')), 'imperial')).toBe(pounds);
  });

  it.each([
    ['7,5', 7.5],
    [' +7.5 KG', 7.5],
    ['−10', -10],
    ['-0', 0],
    [',5', 0.5],
    ['', 0],
    ['10 lbs', 4.54],
    ['1,000', null],
    ['7.5.1', null],
    ['heavy', null],
  ])('typed as %j are %s kg', (text, kg) => expect(parseWeight(text, 'metric')).toBe(kg));
});
