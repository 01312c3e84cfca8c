import type { RepRecord } from '@ows/core/contract/rep';
import { exerciseSetSchema, workoutSchema } from '@ows/core/contract/workout';
import * as z from 'zod';
import { Collection } from './collection';

// Checking every rep again would be most of the time that a long history takes to open.
const readSchema = workoutSchema.extend({
  sets: z.array(exerciseSetSchema.extend({ repLog: z.custom<RepRecord[]>(Array.isArray) })),
});

/** Put a workout only once it is finished: history, statistics, health sync and backup all follow this. */
export const workouts = new Collection({
  name: 'workouts',
  scope: 'athlete',
  schema: workoutSchema,
  readSchema,
});
