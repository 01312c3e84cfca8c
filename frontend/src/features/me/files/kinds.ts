import { idSchema } from '@ows/core/contract/fields';
import type { ZodType } from 'zod';
import type { Collection, StoredRecord } from '@/data/collection';
import { ownExercises } from '@/data/ownExercises';
import { plans } from '@/data/plans';
import { attempts, runs } from '@/data/races';
import { ownRoutines } from '@/data/routines';
import { spots } from '@/data/stations/records';
import { savedStations } from '@/data/stations/saved';
import { notYet } from '@/data/trainingLog';
import { workouts } from '@/data/workouts';
import type words from '@/locales/en/me.json';

export interface FileKind {
  collection: Pick<Collection<StoredRecord>, 'ids' | 'inspect' | 'restore'> & {
    definition: Omit<Collection<StoredRecord>['definition'], 'complete' | 'index'>;
  };
  label: keyof typeof words.restore.kinds;
  /** Where not every id that sync takes will do. It also checks records that are too new to read. */
  idSchema?: ZodType<string>;
  /** What differs once a record from a file is on this device and this athlete's. */
  arriving?: (userId: string | null, record: Record<string, unknown>) => object;
}

/** Every kind of record that an export holds and a restore takes. */
export const FILE_KINDS: readonly FileKind[] = [
  { collection: workouts, label: 'workouts', arriving: (userId) => ({ userId }) },
  { collection: ownRoutines, label: 'routines' },
  { collection: ownExercises, label: 'exercises' },
  { collection: notYet, label: 'notYet' },
  { collection: plans, label: 'plans' },
  { collection: spots, label: 'spots' },
  { collection: savedStations, label: 'savedStations' },
  {
    collection: runs,
    label: 'runs',
    // Sharing is a choice that the athlete makes anew.
    arriving: (userId, { mine }) =>
      mine ? { uploaded: false, ownerId: userId, visibility: 'private' } : { uploaded: true },
  },
  {
    collection: attempts,
    label: 'attempts',
    // Its id names a folder.
    idSchema,
    // Photos and reels are files that an export does not hold.
    arriving: (userId) => ({ userId, uploaded: false, photos: [], reelPath: null }),
  },
];
