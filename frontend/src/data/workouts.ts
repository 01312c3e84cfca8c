import { workoutSchema } from '@ows/core/contract/workout';
import { Collection } from './collection';

/** Put a workout only once it is finished: history, statistics, health sync and backup all follow this. */
export const workouts = new Collection({ name: 'workouts', scope: 'athlete', schema: workoutSchema });
