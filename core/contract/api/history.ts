import * as z from 'zod';
import { workoutSchema } from '../workout';
import { endpoint, idParams, pageLimit } from './endpoint';

const BACKUP_LIMITS = {
  batchWorkouts: 50,
  batchBytes: 1024 * 1024,
} as const;

export const backUpWorkouts = endpoint({
  method: 'PUT',
  path: '/workouts',
  summary: 'Back up workouts. A known id is replaced, and a deleted one stays deleted',
  access: 'athlete',
  maxBodyBytes: BACKUP_LIMITS.batchBytes,
  body: z.object({ workouts: z.array(workoutSchema).min(1).max(BACKUP_LIMITS.batchWorkouts) }),
});

export const listWorkoutChanges = endpoint({
  method: 'GET',
  path: '/workouts',
  summary: 'Backed-up workouts and deletions after a revision, oldest first',
  access: 'athlete',
  query: z.object({ after: z.coerce.number<number>().int().min(0).default(0), limit: pageLimit(50, 50) }),
  reply: z.object({
    workouts: z.array(workoutSchema),
    /** Those that a later release wrote, or that are damaged. `POST /sync` and the export give them as they are. */
    unreadableIds: z.array(z.string()),
    deletedIds: z.array(z.string()),
    /** Pass it as `after` next time. */
    revision: z.int(),
    more: z.boolean(),
  }),
});

export const deleteWorkout = endpoint({
  method: 'DELETE',
  path: '/workouts/:id',
  summary: 'Delete a backed-up workout',
  access: 'athlete',
  params: idParams,
});
