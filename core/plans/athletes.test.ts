import { afterEach, describe, expect, it } from 'vitest';
import { canDoWith, exerciseOf, isSameMovement } from '../exercises/catalogue';
import { mondayOf } from '../progress/days';
import { estimateMinutes, routineDraftSchema, workSeconds } from '../workouts/routine';
import { GOAL_IDS } from './goals';
import { wayOf } from './outlook';
import { weekdaysSchema } from './plan';
import { standingOf } from './replay';
import { samplePlan, simulate } from './simulate';

const WEEKS = 16;
const ATHLETES = {
  quick: { gain: 0.12 },
  slow: { gain: 0.025 },
  stalled: { gain: 0 },
  'absent for three weeks': { gain: 0.06, isAway: (day) => day >= 21 && day < 42 },
};
/** Who picks each goal: the level that they name, and their strength on its ladder. */
const STARTS = {
  'first-pull-up': ['beginner', { pull: 1.2 }],
  'first-push-up': ['beginner', { push: 0.4 }],
  'first-dip': ['beginner', { dip: 0.7, push: 3.5 }],
  'ten-pull-ups': ['intermediate', { pull: 5.05, push: 4.3, row: 2.2 }],
  'muscle-up': ['advanced', { pull: 5.5, dip: 3.4, row: 2.8, squat: 3.5, hinge: 3.2, core: 4.4 }],
  'pistol-squat': ['intermediate', { squat: 3.2, push: 4.2 }],
  strength: ['beginner', { pull: 0.5 }],
};
const SCHEDULES = [
  [0, 3],
  [5, 6],
  [0, 2, 4],
  [0, 1, 3, 4],
  [0, 2, 4, 6],
];

// Lets the runner report between tests, which never wait for anything.
afterEach(() => new Promise((resolve) => setTimeout(resolve)));

const sum = (sets, of) => sets.reduce((total, set) => total + workSeconds(set, of(set)), 0);
const asked = (sets) => sum(sets, ({ target, amount }) => target ?? amount);

/** The muscle groups, and the hardest-worked muscles, that got no day of rest. */
function workedTwoDaysRunning(days) {
  const worked = ({ sets }) =>
    sets.map(({ exerciseId }) => exerciseOf(exerciseId)).flatMap(({ group, muscles }) => [group, muscles[0]]);
  return days
    .slice(1)
    .flatMap((next, index) =>
      next.slot.day - days[index].slot.day > 1
        ? []
        : worked(next).filter((part) => worked(days[index]).includes(part)),
    );
}

it('rests every muscle and never adds a day, on any days and however many are missed', () => {
  const week = [0, 1, 2, 3, 4, 5, 6];
  for (let bits = 0; bits < 2 ** 7; bits++) {
    const weekdays = week.filter((weekday) => bits & (1 << weekday));
    if (!weekdaysSchema.safeParse(weekdays).success) continue;
    const plan = samplePlan({ goal: GOAL_IDS[bits % GOAL_IDS.length], weekdays });
    const days = simulate(
      plan,
      { strength: 2, gain: 0.05, isAway: (day) => (day * day + bits * day) % 11 < 3 },
      56,
    );
    expect(workedTwoDaysRunning(days)).toEqual([]);
    const mondays = days.slice(1).map(({ slot }) => mondayOf(slot.day));
    const most = Math.max(...mondays.map((monday) => mondays.filter((other) => other === monday).length));
    expect(most).toBeGreaterThan(0);
    expect(most).toBeLessThanOrEqual(weekdays.length);
  }
});

describe.each(GOAL_IDS)('%s', (goal) => {
  const [level, strengths] = STARTS[goal];
  const cases = SCHEDULES.flatMap((weekdays) => Object.keys(ATHLETES).map((name) => [name, weekdays]));

  it.each(cases)('suits an athlete who is %s, on days %j', (name, weekdays) => {
    const plan = samplePlan({ goal, level, weekdays });
    const days = simulate(plan, { strength: 1.5, strengths, ...ATHLETES[name] }, 7 * WEEKS);
    const ordinary = days.filter(({ slot }) => slot.kind === 'build');

    // Workouts that they can do.
    for (const { workout } of days) {
      expect(routineDraftSchema.safeParse({ title: 'Plan', blocks: workout.blocks }).error).toBeUndefined();
      expect(estimateMinutes(workout)).toBeLessThanOrEqual(45);
    }
    for (const { sets, workout } of ordinary) {
      const work = sets.filter((set) => workout.items.some(({ movement }) => isSameMovement(movement, set)));
      expect(sets.every((set) => canDoWith(set, plan.equipment))).toBe(true);
      expect(sum(work, ({ amount }) => amount) / asked(work)).toBeGreaterThanOrEqual(0.8);
      expect(work.filter(({ amount }) => amount === 0)).toEqual([]);
    }

    // Each whole ordinary week against the one before it.
    const weeks = [...new Set(ordinary.map(({ slot }) => mondayOf(slot.day)))]
      .map((monday) => ordinary.filter(({ slot }) => mondayOf(slot.day) === monday))
      .filter((week) => week.length === weekdays.length)
      .map((week) => asked(week.flatMap(({ sets }) => sets)));
    expect(weeks.length).toBeGreaterThanOrEqual(8);
    for (const [index, volume] of weeks.slice(1).entries())
      expect(volume / weeks[index]).toBeLessThanOrEqual(1.125);

    expect(workedTwoDaysRunning(days)).toEqual([]);
    expect(days.some(({ slot }) => slot.kind === 'retest')).toBe(true);
  });

  if (goal !== 'strength')
    it('is reached by a quick athlete within half a year, and never claimed for a stalled one', () => {
      const plan = samplePlan({ goal, level });
      const reaches = (gain) => {
        const history = simulate(plan, { strength: 1.5, strengths, gain }, 182).map(({ saved }) => saved);
        return wayOf(plan, standingOf(plan, history)).isReached;
      };
      expect([reaches(ATHLETES.quick.gain), reaches(0)]).toEqual([true, false]);
    });
});
