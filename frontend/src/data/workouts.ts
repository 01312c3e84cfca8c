import type { Workout } from '@ows/core/contract/workout';
import { offsetOf } from '@ows/core/progress/days';
import { RECORD_KINDS } from '@ows/core/records/kinds';
import { Collection } from './collection';
import { indexWrites } from './history/indexing';

function withOffset(workout: Workout): Workout {
  return workout.utcOffsetMinutes === undefined
    ? { ...workout, utcOffsetMinutes: offsetOf(workout) }
    : workout;
}

/**
 * Put a workout only once it is finished: history, statistics, health sync and backup all follow this.
 * To read more than one, use `history/queries`.
 */
export const workouts = new Collection<Workout>({
  name: 'workouts',
  scope: 'athlete',
  ...RECORD_KINDS.workouts,
  complete: withOffset,
  index: indexWrites,
});
