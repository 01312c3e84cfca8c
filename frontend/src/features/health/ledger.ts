import { idSchema } from '@ows/core/contract/fields';
import type { Workout } from '@ows/core/contract/workout';
import * as z from 'zod';
import { Collection } from '@/data/collection';
import { listWorkouts } from '@/data/history/queries';
import { useSettings } from '@/data/settings';

// The health store cannot be read, and another device's workouts are marked as synced too. So this one keeps notes.

/** What this device wrote of each workout. */
export const written = new Collection({
  name: 'health-written',
  scope: 'device',
  schema: z.object({ id: z.string(), entry: z.string() }),
});

/** Workouts whose write has yet to succeed. They can lie anywhere in history. */
export const owed = new Collection({
  name: 'health-owed',
  scope: 'device',
  schema: z.object({ id: idSchema }),
});

type Shown = Pick<Workout, 'id' | 'startedAt' | 'endedAt' | 'title'>;

/** It differs whenever the health store's record would. */
export function noteOf({ id, startedAt, endedAt, title }: Shown): { id: string; entry: string } {
  return { id, entry: JSON.stringify([Date.parse(startedAt), Date.parse(endedAt), title]) };
}

const ADOPTED = 'adopted';

/** Release 0.1.0 kept no notes. It wrote what is marked as synced since the toggle went on. */
export async function adoptEarlierWrites(): Promise<void> {
  if (await written.get(ADOPTED)) return;
  const since = useSettings.getState().healthSyncSince;
  const earlier = since ? await listWorkouts({ from: since }) : [];
  const notes = earlier.filter(({ syncedToHealth }) => syncedToHealth).map(noteOf);
  await written.putMany([...notes, { id: ADOPTED, entry: '' }]);
}
