import type { FaultId } from '../coach/faults';
import type { ExerciseSet, Workout } from '../contract/workout';
import type { LoggedSet } from '../workouts/records';
import { offsetOf } from './days';

export interface SetSummary extends LoggedSet {
  readonly manual: boolean;
  /** The reps that the camera listed, counted or not. */
  readonly tries: number;
  /** How many of those had each fault, or for how many seconds a hold had it. */
  readonly faults: Partial<Record<FaultId, number>>;
}

/** A workout without its rep logs: what lists, statistics and advice read. */
export interface WorkoutSummary extends Pick<
  Workout,
  | 'id'
  | 'startedAt'
  | 'endedAt'
  | 'source'
  | 'title'
  | 'stationId'
  | 'distanceM'
  | 'syncedToHealth'
  | 'fromVideo'
  | 'routineId'
  | 'planDay'
> {
  readonly utcOffsetMinutes: number;
  readonly sets: readonly SetSummary[];
}

function summariseSet(set: ExerciseSet): SetSummary {
  const { id, exerciseId, variant, reps, holdSeconds, weightKg, formScore, target, manual, repLog } = set;
  const faults: SetSummary['faults'] = {};
  for (const rep of repLog) for (const fault of rep.faults) faults[fault] = (faults[fault] ?? 0) + 1;
  for (const { fault, seconds } of set.holdFaults) faults[fault] = seconds;
  const tries = repLog.length;
  return {
    id,
    exerciseId,
    variant,
    reps,
    holdSeconds,
    weightKg,
    formScore,
    target,
    warmUp: set.warmUp,
    manual,
    tries,
    faults,
  };
}

export function summarise(workout: Workout): WorkoutSummary {
  const { id, endedAt, source, title, stationId, distanceM, syncedToHealth, fromVideo } = workout;
  return {
    id,
    // Always with milliseconds, so that the text sorts as the time does.
    startedAt: new Date(workout.startedAt).toISOString(),
    endedAt,
    utcOffsetMinutes: offsetOf(workout),
    source,
    title,
    stationId,
    distanceM,
    syncedToHealth,
    fromVideo,
    routineId: workout.routineId,
    planDay: workout.planDay,
    sets: workout.sets.map(summariseSet),
  };
}
