import type { FaultId } from '../coach/faults';
import { modeOf } from '../exercises/ids';
import { amountOf, bestSetOf } from '../workouts/records';
import { inWeeks } from './days';
import type { SetSummary, WorkoutSummary } from './summary';
import { sum, totalsOf } from './totals';

export interface MovementWeek {
  /** YYYY-MM-DD. */
  monday: string;
  formScore: number | null;
  /** From 0 to 1, of the reps or the held time that the camera judged. */
  faultShares: SetSummary['faults'];
  best: SetSummary | null;
  /** Reps, or seconds for a hold. */
  volume: number;
}

function faultSharesOf(sets: readonly SetSummary[]): SetSummary['faults'] {
  const judged = sets.filter((set) => set.formScore !== null);
  const whole = sum(judged, (set) => (modeOf(set.exerciseId) === 'hold' ? set.holdSeconds : set.tries));
  const faults = new Set(judged.flatMap((set) => Object.keys(set.faults) as FaultId[]));
  const shareOf = (fault: FaultId): number =>
    Math.min(1, sum(judged, (set) => set.faults[fault] ?? 0) / Math.max(1, whole));
  return Object.fromEntries([...faults].map((fault) => [fault, shareOf(fault)]));
}

/** The last `count` weeks of one movement's workouts, oldest first, empty ones included. */
export function weeklyForm(history: readonly WorkoutSummary[], now: string, count: number): MovementWeek[] {
  return inWeeks(history, now, count).map(({ monday, workouts }) => {
    const sets = workouts.flatMap((workout) => workout.sets);
    return {
      monday,
      formScore: totalsOf(workouts).formScore,
      faultShares: faultSharesOf(sets),
      best: bestSetOf(sets),
      volume: sum(sets, amountOf),
    };
  });
}
