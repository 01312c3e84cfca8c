import { workoutSchema, type Workout } from '@ows/core/contract/workout';
import { Collection } from '@/data/collection';
import { workouts } from '@/data/workouts';

/** Workouts under way. One that is still here at launch was cut short by a killed app. */
export const drafts = new Collection({ name: 'workout-drafts', scope: 'athlete', schema: workoutSchema });

/** The draft goes last, so a kill between the two writes loses nothing. */
export async function saveToHistory(workout: Workout): Promise<void> {
  await workouts.put(workout);
  // A draft that cannot be removed now is recognised as saved at the next launch.
  await drafts.remove(workout.id).catch(() => undefined);
}
