import type { TrackPoint } from '@ows/core/contract/race';
import { workoutOf, type Race } from '@ows/core/races/machine';
import { Collection } from '@/data/collection';
import { attemptFolder, attempts, writeTrack } from '@/data/races';
import { workouts } from '@/data/workouts';
import { listFiles, readText, removeFolder, writeFile } from '@/platform/files';
import { liveRaceSchema, RaceJournal } from './journal';

export const liveRaces = new Collection({ name: 'liveRace', scope: 'athlete', schema: liveRaceSchema });

const pagesFolder = (attemptId: string): string => `${attemptFolder(attemptId)}/pages`;

export function openJournal(attemptId: string): RaceJournal {
  const folder = pagesFolder(attemptId);
  return new RaceJournal({
    writeRecord: (record) => liveRaces.put(record),
    writePage: (name, text) => writeFile(`${folder}/${name}`, text),
    async readPages() {
      const texts: string[] = [];
      for (const name of await listFiles(folder)) texts.push((await readText(name)) ?? '');
      return texts;
    },
  });
}

/** Moves an ended race into the history. Cut short at any step, it can be run again and duplicates nothing. */
export async function fileRace(race: Race, track: readonly TrackPoint[]): Promise<void> {
  const { id, workoutId } = race.attempt;
  if (!(await attempts.get(id))) {
    await writeTrack(id, track);
    if (!(await workouts.get(workoutId))) await workouts.put(workoutOf(race));
    await attempts.put({ ...race.attempt, uploaded: false, refusal: null });
  }
  await clearJournal(id);
}

export async function clearJournal(attemptId: string): Promise<void> {
  await removeFolder(pagesFolder(attemptId));
  await liveRaces.remove(attemptId);
}
