import { exerciseOf, factsOf, type Movement } from '../exercises/catalogue';
import { modeOf } from '../exercises/ids';
import { rungOf } from '../exercises/ladders';
import { setsOf, type PlannedSet } from '../workouts/routine';
import type { LoggedSet } from '../workouts/records';
import { outlookOf } from './outlook';
import { labelOf, type Plan } from './plan';
import { afterWorkout, type PastWorkout, standingOf } from './replay';
import type { Slot } from './week';
import { type DayWorkout, workoutFor } from './workout';

/** A made-up athlete for tests. It knows nothing of the plan's rules. */
export interface Athlete {
  /** On every ladder: 2 can just do the third rung's first target, and 3 the top of its range. */
  readonly strength: number;
  /** By ladder, where it differs. */
  readonly strengths?: Partial<Record<string, number>>;
  /** What a workout on a ladder adds to it. */
  readonly gain: number;
  /** Days count from the plan's first. */
  readonly isAway?: (day: number) => boolean;
  readonly formScore?: number;
}

export interface SimulatedDay {
  readonly slot: Slot;
  readonly workout: DayWorkout;
  /** Without the warm-up. */
  readonly sets: readonly (PlannedSet & { amount: number })[];
  readonly saved: PastWorkout;
}

const MS_PER_DAY = 86_400_000;
const FATIGUE_A_SET = 0.07;
const LOSS_A_DAY_AWAY = 0.015;

/** Made on a Monday. */
export function samplePlan(choices: Partial<Plan> = {}): Plan {
  return {
    id: '01900000-0000-7000-8000-000000000001',
    createdAt: '2027-01-04T08:00:00.000Z',
    goal: 'first-pull-up',
    level: 'beginner',
    weekdays: [0, 2, 4],
    stationId: null,
    equipment: ['horizontal_bar', 'parallel_bars', 'box'],
    ...choices,
  };
}

function mostOf(movement: Movement, strength: number): number {
  const [first, top] = factsOf(movement).range;
  const lead = strength - (rungOf(movement)?.index ?? 0);
  return Math.max(0, lead >= 0 ? first + lead * (top - first) : first * (1 + 1.5 * lead));
}

export function loggedSet(movement: Movement, amount: number, rest: Partial<LoggedSet> = {}): LoggedSet {
  const isHold = modeOf(movement.exerciseId) === 'hold';
  const { exerciseId, variant } = movement;
  const counts = { reps: isHold ? 0 : amount, holdSeconds: isHold ? amount : 0 };
  return { id: '', exerciseId, variant, ...counts, weightKg: 0, formScore: null, ...rest };
}

export function pastWorkout(
  day: number,
  sets: readonly LoggedSet[],
  planDay?: PastWorkout['planDay'],
): PastWorkout {
  const startedAt = new Date((day + 0.5) * MS_PER_DAY).toISOString();
  return { id: `workout-${day}`, startedAt, utcOffsetMinutes: 0, sets, planDay };
}

/** Opens the plan every day, and does what it says as far as strength allows. */
export function simulate(plan: Plan, athlete: Athlete, days: number): SimulatedDay[] {
  const start = Math.floor(Date.parse(plan.createdAt) / MS_PER_DAY);
  const gained = new Map<string, number>();
  const ladderOf = (movement: Movement): string =>
    rungOf(movement)?.ladder ?? exerciseOf(movement.exerciseId).id;
  const result: SimulatedDay[] = [];
  let standing = standingOf(plan, []);
  let lost = 0;
  for (let day = start; day < start + days; day++) {
    if (athlete.isAway?.(day - start)) {
      lost += LOSS_A_DAY_AWAY;
      continue;
    }
    const { next: slot } = outlookOf(plan, standing, day);
    if (slot.day !== day) continue;
    const workout = workoutFor(plan, standing, slot);
    const tired: string[] = [];
    const sets = setsOf({ blocks: workout.blocks.slice(1) }).map((set) => {
      const ladder = ladderOf(set);
      const strength = (athlete.strengths?.[ladder] ?? athlete.strength) + (gained.get(ladder) ?? 0) - lost;
      const freshness = 1 - FATIGUE_A_SET * tired.filter((other) => other === ladder).length;
      tired.push(ladder);
      return {
        ...set,
        amount: Math.min(set.target ?? Infinity, Math.floor(mostOf(set, strength) * freshness)),
      };
    });
    for (const ladder of new Set(tired)) gained.set(ladder, (gained.get(ladder) ?? 0) + athlete.gain);
    const logged = sets
      .filter(({ amount }) => amount > 0)
      .map((set) =>
        loggedSet(set, set.amount, { target: set.target ?? undefined, formScore: athlete.formScore ?? null }),
      );
    result.push({
      slot,
      workout,
      sets,
      saved: pastWorkout(day, logged, { planId: plan.id, day: labelOf(slot) }),
    });
    standing = afterWorkout(plan, standing, result.at(-1)!.saved);
  }
  return result;
}
