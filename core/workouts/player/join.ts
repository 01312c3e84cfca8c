import type { Copy } from '../../contract/api/sync';
import type { Workout } from '../../contract/workout';
import { firstCopy, merge, revise } from '../../sync/merge';
import { withTimeForWork } from '../edits';
import type { PlayedParts, PlayedWorkout } from './play';

const recordOf = ({ startedAt, endedAt, sets }: PlayedParts): { format: number; data: PlayedParts } => ({
  format: 1,
  data: { startedAt, endedAt, sets },
});

/** `saved` with what a play added, changed or removed. What has happened to it since the play began stays. */
export function withPlayed(saved: Workout, played: PlayedWorkout): Workout {
  const playedIds = new Set(played.sets.map(({ id }) => id));
  // Release 0.2.0 did not note what a play joined. Then no set counts as removed.
  const joined = played.joined ?? { ...saved, sets: saved.sets.filter(({ id }) => playedIds.has(id)) };
  const edited = (parts: PlayedParts): Copy => revise(firstCopy(recordOf(joined)), recordOf(parts));
  return withTimeForWork({ ...saved, ...(merge(edited(played), edited(saved)).data as PlayedParts) });
}
