import { describe, expect, it } from 'vitest';
import { canDoWith, keyOf, movementOf } from '../exercises/catalogue';
import { dayNumberOf } from '../progress/days';
import { routineDraftSchema, stepsOf } from '../workouts/routine';
import { GOAL_IDS, lackingFor, PLAN_EQUIPMENT } from './goals';
import { outlookOf, wayOf } from './outlook';
import { continues, labelOf, planSchema } from './plan';
import { standingOf } from './replay';
import { loggedSet, pastWorkout, samplePlan, simulate } from './simulate';
import { workoutFor } from './workout';

const plan = samplePlan({ goal: 'ten-pull-ups', level: 'intermediate' });
const MONDAY = dayNumberOf({ startedAt: plan.createdAt, utcOffsetMinutes: 0 });
const set = (key, amount, rest) => loggedSet(movementOf(key), amount, rest);
const RESULTS = {
  'pull-up': 8,
  'push-up': 16,
  'row/knee': 12,
  'split-squat': 18,
  'hollow-hold': 30,
  'glute-bridge/one-leg': 20,
};

const baseline = (results = RESULTS, day = 0) =>
  pastWorkout(
    MONDAY + day,
    Object.entries(results).map(([key, amount]) => set(key, amount)),
    { planId: plan.id, day: 'baseline:full' },
  );

function open(history, day, { of = plan, equipment = of.equipment } = {}) {
  const standing = standingOf(of, history);
  const outlook = outlookOf(of, standing, MONDAY + day);
  const workout = workoutFor(of, standing, outlook.next, equipment);
  const week = outlook.days.map(({ done, slot }) => (done ? 'x' : (slot?.focus[0] ?? '.'))).join('');
  return { ...outlook, ...workout, week, lead: workout.items[0], way: wayOf(of, standing) };
}

/** The history with that day's workout done as asked, but for what `pullUps` changes. */
function train(history, day, pullUps = () => ({}), of = plan) {
  const { next, items } = open(history, day, { of });
  const sets = items.flatMap(({ movement, sets, target, leads }) =>
    Array.from({ length: sets }, (_, index) =>
      loggedSet(movement, target, { target, ...(leads ? pullUps(index) : {}) }),
    ),
  );
  return [...history, pastWorkout(MONDAY + day, sets, { planId: of.id, day: labelOf(next) })];
}

const placeOf = ({ items }) => items.map(({ movement, target }) => `${keyOf(movement)} ${target}`);

describe('the baseline', () => {
  it('comes first, on any day, and sets targets at seven tenths of each result', () => {
    expect(open([], 1).next).toMatchObject({ kind: 'baseline', day: MONDAY + 1 });
    expect(placeOf(open([baseline()], 2))).toEqual([
      ...['pull-up 5', 'push-up 11', 'row/knee 8'],
      ...['split-squat 12', 'hollow-hold 20', 'glute-bridge/one-leg 14'],
    ]);
  });

  it('goes down a rung for too few, and near the bottom for none', () => {
    const { 'split-squat': _, ...rest } = RESULTS;
    const places = placeOf(open([baseline({ ...rest, 'pull-up': 1, 'flexed-hang': 12, 'push-up': 2 })], 2));
    expect(places).toEqual(expect.arrayContaining(['flexed-hang 8', 'push-up/negative 3', 'squat/bench 5']));
  });

  it('is offered again when it was broken off', () => {
    expect(open([baseline({ 'pull-up': 8 })], 0).next).toMatchObject({ kind: 'baseline', day: MONDAY });
    expect(open([baseline({ 'pull-up': 8 })], 1).next).toMatchObject({ kind: 'baseline', day: MONDAY + 2 });
  });
});

describe('targets', () => {
  const after = (pullUps) => open(train([baseline()], 2, pullUps), 4).lead;

  it('rise after success', () => expect(after()).toMatchObject({ target: 6, reason: 'up' }));

  it('hold after a miss, poor form or help', () => {
    expect(after((index) => (index === 3 ? { reps: 4 } : {}))).toMatchObject({ target: 5, reason: 'missed' });
    expect(after(() => ({ formScore: 60 }))).toMatchObject({ target: 5, reason: 'form' });
    expect(after(() => ({ weightKg: -15 }))).toMatchObject({ target: 5, reason: 'missed' });
  });

  it('are not taken from sets that stood in for another exercise', () => {
    const [test, day] = train([baseline({ ...RESULTS, 'row/knee': 18 })], 2);
    const swapped = day.sets.map((done) =>
      done.exerciseId === 'pull-up' ? set('row/knee', 7, { target: 7 }) : done,
    );
    const rowAfter = (sets) => open([test, { ...day, sets }], 4).items[2];
    expect(rowAfter(day.sets)).toMatchObject({ movement: movementOf('row/knee'), target: 12 });
    expect(rowAfter(swapped).target).toBeGreaterThanOrEqual(12);
    expect(rowAfter(swapped).reason).toMatch(/met|up/);
  });

  it('fall after three misses, or one far miss', () => {
    const history = [2, 4, 7].reduce((so, day) => train(so, day, () => ({ reps: 4 })), [baseline()]);
    expect(open(history, 9).lead).toMatchObject({ target: 3, reason: 'lowered' });
    expect(after(() => ({ reps: 3 }))).toMatchObject({ target: 2, reason: 'lowered' });
  });

  it('never rise while form stays poor', () => {
    const days = simulate(plan, { strength: 5.6, gain: 0.1, formScore: 60 }, 60);
    expect(days.flatMap(({ workout }) => workout.items).filter(({ reason }) => reason === 'up')).toEqual([]);
  });

  it('fall after a break, unless the athlete trained outside the plan, and a long one brings a retest', () => {
    const history = train([baseline()], 2);
    expect(open(history, 23).lead).toMatchObject({ target: 3, reason: 'break' });
    const own = [9, 16].map((day) => pastWorkout(MONDAY + day, [set('pull-up', 6)]));
    expect(open([...history, ...own], 23).lead.target).toBeGreaterThanOrEqual(5);
    expect(open(history, 49).next.kind).toBe('retest');
  });

  it('follow a corrected workout, whatever order history comes in', () => {
    const [test, first] = train([baseline()], 2);
    const corrected = {
      ...first,
      sets: first.sets.map((done, index) => (index ? done : { ...done, reps: 4 })),
    };
    expect(open([first, test], 4).lead.target).toBe(6);
    expect(open([corrected, test], 4).lead.target).toBe(5);
  });

  it('ease in the fifth week, which ends with a retest', () => {
    const days = simulate(plan, { strength: 5.3, gain: 0.03 }, 42);
    expect(days.slice(11, 16).map(({ slot }) => slot.kind)).toEqual([
      'build',
      'easy',
      'easy',
      'retest',
      'build',
    ]);
    expect(days[12].workout.items.map(({ sets }) => sets)).toEqual([2, 2, 2, 2, 1, 1]);
  });

  it('leave a rung alone until its prerequisites are shown', () => {
    const aiming = samplePlan({ goal: 'muscle-up', level: 'advanced' });
    const tried = (dip) =>
      simulate(aiming, { strength: 3, strengths: { pull: 7.2, dip }, gain: 0 }, 70).some(({ sets }) =>
        sets.some(({ exerciseId }) => exerciseId === 'muscle-up'),
      );
    expect([tried(3.1), tried(3.9)]).toEqual([false, true]);
  });
});

describe('the week', () => {
  const firstWeek = train(train([baseline()], 2), 4);

  it('moves a missed day, and those after it', () => {
    expect(open(firstWeek, 7).week).toBe('f.f.f..');
    expect(open(firstWeek, 8)).toMatchObject({ week: '.f.f.f.', next: { usualDay: MONDAY + 7 } });
  });

  it('drops what no longer fits, and never doubles up', () => {
    expect(open(firstWeek, 11).week).toBe('....f.f');
    expect(open(firstWeek, 12).week).toBe('.....f.');
    expect(open(train(firstWeek, 12), 12)).toMatchObject({ week: '.....x.', next: { day: MONDAY + 14 } });
  });

  it('waits a day after hard work outside the plan', () => {
    const pushUps = (count) => pastWorkout(MONDAY + 6, Array(count).fill(set('push-up', 15)));
    expect(open([...firstWeek, pushUps(3)], 7).next.day).toBe(MONDAY + 8);
    expect(open([...firstWeek, pushUps(1)], 7).next.day).toBe(MONDAY + 7);
  });

  it('splits days running, the goal first', () => {
    const weekOf = (choices) => open([baseline(RESULTS, -7)], 0, { of: { ...plan, ...choices } }).week;
    expect(weekOf({ weekdays: [0, 1, 3, 4] })).toBe('ul.ul..');
    expect(weekOf({ weekdays: [0, 3, 6] })).toBe('l..f..u');
    expect(weekOf({ weekdays: [5, 6], goal: 'pistol-squat' })).toBe('.....lu');
  });
});

describe('another station', () => {
  it('gets stand-ins, and leaves the targets as they were', () => {
    const { items, leftOut, next } = open([baseline()], 2, { equipment: ['pull_down'] });
    expect(items[0]).toMatchObject({ movement: movementOf('pull-down'), insteadOf: movementOf('pull-up') });
    expect(leftOut).toEqual([]);
    const sets = items.map(({ movement, target }) => loggedSet(movement, target, { target }));
    const away = pastWorkout(MONDAY + 2, sets, { planId: plan.id, day: labelOf(next) });
    expect(placeOf(open([baseline(), away], 4))[0]).toBe('pull-up 5');
  });

  it.each(GOAL_IDS)('costs no rung that is still a guess, for %s', (goal) => {
    const places = [{ equipment: [] }, { equipment: ['horizontal_bar'], stationId: 'another' }];
    for (const strength of [1.5, 2.5, 3.5, 4.5])
      for (const { equipment, stationId } of places) {
        const of = samplePlan({ goal });
        const history = simulate(of, { strength, gain: 0 }, 1).map(({ saved }) => saved);
        const { items, next } = open(history, 2, { of, equipment });
        const sets = items.map(({ movement, target }) => loggedSet(movement, target, { target }));
        const away = pastWorkout(MONDAY + 2, sets, { planId: of.id, day: labelOf(next) });
        expect(
          standingOf(of, [...history, { ...away, stationId }]).tracks.map(({ reason }) => reason),
        ).not.toContain('lowered');
      }
  });

  it('is told from a skipped guess, and one swapped for an easier rung on the same bar', () => {
    const history = [baseline({ ...RESULTS, 'row/knee': 2, 'pull-up': 1, 'flexed-hang': 2 })];
    expect(open(history, 2).lead.movement).toEqual(movementOf('pull-up/assisted'));
    const leadAfter = (sets) =>
      open([...history, pastWorkout(MONDAY + 2, sets, { planId: plan.id, day: 'build:full' })], 4).lead;
    const others = [set('push-up', 11), set('row/incline', 8)];
    expect([others, [...others, set('scapular-pull', 6)]].map((sets) => leadAfter(sets).reason)).toEqual([
      'lowered',
      'lowered',
    ]);
  });

  it.each(GOAL_IDS)('can always be trained at for %s, with any one piece or none', (goal) => {
    const of = samplePlan({ goal });
    const history = simulate(of, { strength: 1.5, gain: 0.2 }, 84).map(({ saved }) => saved);
    for (const done of [0, 12, 35])
      for (const equipment of [[], ...PLAN_EQUIPMENT.map((piece) => [piece])]) {
        const day = done === 0 ? 0 : dayNumberOf(history[done - 1]) - MONDAY;
        const { blocks, items } = open(history.slice(0, done), day, { of, equipment });
        expect(stepsOf({ blocks }).filter((step) => !canDoWith(step, equipment))).toEqual([]);
        expect(new Set(items.map(({ movement }) => keyOf(movement))).size).toBe(items.length);
        expect(routineDraftSchema.safeParse({ title: 'Plan', blocks }).success).toBe(true);
      }
  });
});

describe('a plan', () => {
  it('reaches its goal only by a sound set without help', () => {
    const reached = (rest) =>
      open([baseline(), pastWorkout(MONDAY + 1, [set('pull-up', 10, rest)])], 2).way.isReached;
    expect([{}, { weightKg: -10 }, { formScore: 50 }].map(reached)).toEqual([true, false, false]);
  });

  it('needs the equipment of its goal, and works without any where it can', () => {
    expect(GOAL_IDS.filter((goal) => !lackingFor(goal, []))).toEqual([
      'first-push-up',
      'pistol-squat',
      'strength',
    ]);
    const days = simulate(samplePlan({ goal: 'strength', equipment: [] }), { strength: 2, gain: 0.1 }, 60);
    expect(days.flatMap(({ sets }) => sets).every((done) => canDoWith(done, []))).toBe(true);
  });

  it('takes two to four different days, and goes on when only they change', () => {
    const takes = (weekdays) => planSchema.safeParse({ ...plan, weekdays }).success;
    expect([[0], [1, 1], [0, 7], [0, 1, 2, 3, 4], [5, 6]].map(takes)).toEqual([
      false,
      false,
      false,
      false,
      true,
    ]);
    expect(continues(plan, { ...plan, weekdays: [1, 5] })).toBe(true);
    expect(continues(plan, { ...plan, equipment: ['rings'] })).toBe(false);
  });
});
