import type { Workout } from '@ows/core/contract/workout';
import { advance } from '@ows/core/workouts/player/advance';
import { type Play, playSchema, workoutOf } from '@ows/core/workouts/player/play';
import { t } from 'i18next';
import { toast } from '@/components/ui/toast';
import { Collection } from '@/data/collection';
import { ownerUserId } from '@/data/owner';
import { PLAYS } from '@/data/playing';
import { workouts } from '@/data/workouts';

/** A workout that was left for longer is over, and goes to history. */
const RESUMED_FOR_MS = 2 * 60 * 60_000;

/** Workouts under way, from their first rep. One that is here at launch was cut short by a killed app. */
export const plays = new Collection({ name: PLAYS, scope: 'athlete', schema: playSchema });

/** A workout that was in history already keeps its note and all else. The play goes last, so a kill loses nothing. */
export async function saveWorkout(workout: Workout): Promise<void> {
  const { sets, startedAt, endedAt } = workout;
  const joined = await workouts.update(workout.id, (saved) => ({ ...saved, sets, startedAt, endedAt }));
  if (!joined) await workouts.put(workout);
  await plays.remove(workout.id).catch(() => undefined);
}

/** For a play in which nothing stands. It may have joined a workout whose sets were then undone. */
export async function discardPlay({ id }: Play): Promise<void> {
  if (await workouts.get(id)) await workouts.remove(id);
  await plays.remove(id);
}

/** Ends it where it stood. Resolves to whether there was anything to save. */
export async function closePlay(play: Play): Promise<boolean> {
  const workout = workoutOf(advance(play, { type: 'end' }, play.atMs), ownerUserId());
  await (workout ? saveWorkout(workout) : discardPlay(play));
  return workout !== null;
}

/** The workout that a killed app left, if it is recent and `isWanted`. Any other goes to history. */
export async function takeStoredPlay(isWanted: (play: Play) => boolean): Promise<Play | null> {
  let resumed: Play | null = null;
  for (const play of (await plays.list()).records) {
    if (!resumed && Date.now() - play.atMs < RESUMED_FOR_MS && isWanted(play)) resumed = play;
    else if (await closePlay(play)) toast(t('formCheck:save.recovered'), 'good');
  }
  return resumed;
}
