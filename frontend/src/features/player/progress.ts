import type { ExerciseSet } from '@ows/core/contract/workout';
import type { PlannedSet } from '@ows/core/workouts/routine';
import { hasWork } from '@ows/core/workouts/sets';

export interface Progress {
  /** One for each planned set that is behind the athlete. Null for one that was skipped. */
  readonly results: readonly (ExerciseSet | null)[];
  /** The rest before the next set. Zero when that set is under way. */
  readonly restSeconds: number;
}

export const NOT_STARTED: Progress = { results: [], restSeconds: 0 };

/** A skipped set needs no rest after it. */
export function afterSet({ results }: Progress, planned: PlannedSet, set: ExerciseSet): Progress {
  const done = hasWork(set);
  return { results: [...results, done ? set : null], restSeconds: done ? planned.restSeconds : 0 };
}

/** What is to be saved, with the set under way if it has any work in it. */
export function setsDone({ results }: Progress, underWay: ExerciseSet | null = null): ExerciseSet[] {
  return [...results, underWay].filter((set): set is ExerciseSet => set !== null && hasWork(set));
}
