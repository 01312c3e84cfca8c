import { keyOf, type Movement } from '../exercises/catalogue';
import { mondayOf } from '../progress/days';
import { ceilingOf } from './doses';
import { featOf, pathsOf } from './goals';
import type { Plan } from './plan';
import type { DoneDay, Standing } from './replay';
import { movementAt } from './track';
import { BUILD_WEEKS, type Slot, slotsFrom, weeksBuilt } from './week';

export interface WeekDay {
  readonly day: number;
  readonly done?: DoneDay;
  readonly slot?: Slot;
}

export interface Outlook {
  /** Monday to Sunday. A day with neither a workout done nor one to come is a rest day. */
  readonly days: readonly WeekDay[];
  /** Today's workout, or else the one that comes next. */
  readonly next: Slot;
  /** Which week of the block this is. The last one is the easier week. */
  readonly week: number;
}

export const BLOCK_WEEKS = BUILD_WEEKS + 1;

export function outlookOf(plan: Plan, standing: Standing, today: number): Outlook {
  const monday = mondayOf(today);
  const slots = slotsFrom(plan, standing, today);
  const days = Array.from({ length: 7 }, (_, weekday) => {
    const day = monday + weekday;
    const isOn = (entry: { day: number }): boolean => entry.day === day;
    return { day, done: standing.done.find(isOn), slot: slots.find(isOn) };
  });
  let [next] = slots;
  for (let from = monday + 7; !next; from += 7) [next] = slotsFrom(plan, standing, from);
  const hasEndedBlock =
    standing.weeks.length === 0 && days.some(({ done }) => done?.kind === 'retest') && slots.length === 0;
  return {
    days,
    next,
    week: hasEndedBlock ? BLOCK_WEEKS : Math.min(BLOCK_WEEKS, weeksBuilt(standing, today) + 1),
  };
}

export interface Way {
  /** The leading ladder's rungs, up to the goal. */
  readonly rungs: readonly Movement[];
  /** Null before the baseline. */
  readonly rung: number | null;
  /** The best sound set of the goal's own movement. */
  readonly best: number;
  readonly isReached: boolean;
  /** From 0 to 1. */
  readonly progress: number;
}

/** Null for general strength. */
export function wayOf(plan: Plan, { tracks: [lead], bests }: Standing): Way | null {
  const feat = featOf(plan.goal);
  if (!feat) return null;
  const { rungs } = pathsOf(plan)[0]!;
  const best = bests[keyOf(feat)] ?? 0;
  const isReached = best >= feat.amount;
  const within = lead ? Math.min(0.9, lead.target / ceilingOf(movementAt(lead))) : 0;
  const climbed = lead ? Math.min(0.95, (lead.rung + within) / (rungs.length - 1)) : 0;
  // For a goal of many reps, the rungs lead only to the first of them.
  const progress = isReached ? 1 : Math.max(best, climbed) / feat.amount;
  return { rungs, rung: lead?.rung ?? null, best, isReached, progress };
}
