import { advance } from '@ows/core/workouts/player/advance';
import { withPlayed } from '@ows/core/workouts/player/join';
import {
  hasCounts,
  type Play,
  type PlayedWorkout,
  playSchema,
  setsDone,
  workoutOf,
} from '@ows/core/workouts/player/play';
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

/** A workout that was in history already takes only the play's changes. The play goes last, so a kill loses nothing. */
export async function saveWorkout(played: PlayedWorkout): Promise<void> {
  const { joined, ...workout } = played;
  const saved = await workouts.get(workout.id);
  const outcome = withPlayed(saved ?? { ...workout, sets: [] }, played);
  if (hasCounts(outcome.sets)) {
    const updated = await workouts.update(workout.id, (latest) => withPlayed(latest, played));
    if (!updated) await workouts.put(outcome);
  } else if (saved) await workouts.remove(workout.id);
  await plays.remove(workout.id).catch(() => undefined);
}

/** For a play in which nothing stands. It may have joined a workout whose sets were then undone. */
export async function discardPlay(play: Play): Promise<void> {
  const saved = await workouts.get(play.id);
  await (saved
    ? saveWorkout({ ...saved, sets: setsDone(play), joined: play.joined })
    : plays.remove(play.id));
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
