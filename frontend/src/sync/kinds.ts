import { trackPointSchema } from '@ows/core/contract/race';
import type { DeviceKind } from '@ows/core/sync/device';
import type { Collection, StoredRecord } from '@/data/collection';
import { ownExercises } from '@/data/ownExercises';
import { ownerUserId } from '@/data/owner';
import { plans } from '@/data/plans';
import { attemptFolder, attempts, isDamagedTrack, readTrack, runs, writeTrack } from '@/data/races';
import { ownRoutines } from '@/data/routines';
import { spots } from '@/data/stations/records';
import { savedStations } from '@/data/stations/saved';
import { notYet } from '@/data/trainingLog';
import { workouts } from '@/data/workouts';
import { removeFolder } from '@/platform/files';
import { preferences } from './preferences';

export const OFFER_PARTS = ['workouts', 'runs', 'attempts', 'routines', 'places'] as const;
export type OfferPart = (typeof OFFER_PARTS)[number];

interface SyncedKind extends Omit<DeviceKind, 'rewrite'> {
  collection: Pick<Collection<StoredRecord>, 'ids' | 'rewrite' | 'subscribe'> & {
    definition: { name: string };
  };
  /** The line of the upload offer that covers it. */
  part?: OfferPart;
}

const tracks: DeviceKind['attachment'] = {
  read: (id) =>
    readTrack(id).catch((error: unknown) => (isDamagedTrack(error) ? undefined : Promise.reject(error))),
  async write(id, sent) {
    const track = trackPointSchema.array().safeParse(sent).data;
    if (track) await writeTrack(id, track);
  },
  remove: (id) => removeFolder(attemptFolder(id)),
};

/** A new kind is one line here, beside its line in `RECORD_KINDS`. The server needs nothing. */
const KINDS: SyncedKind[] = [
  { collection: ownRoutines, part: 'routines' },
  { collection: ownExercises, part: 'routines' },
  { collection: notYet, part: 'routines' },
  { collection: plans, part: 'routines' },
  { collection: spots, part: 'places' },
  { collection: savedStations, part: 'places' },
  { collection: preferences },
  {
    collection: workouts,
    part: 'workouts',
    // Another device's workout is that device's to write to the health store.
    deviceFields: ({ syncedToHealth = true }) => ({ syncedToHealth, userId: ownerUserId() }),
  },
  {
    collection: runs,
    part: 'runs',
    deviceFields: () => ({ mine: true, uploaded: true, ownerId: ownerUserId() }),
    whenRefused: { visibility: 'private', uploaded: false },
    isOwn: ({ mine }) => mine === true,
  },
  {
    collection: attempts,
    part: 'attempts',
    deviceFields: ({ photos = [], reelPath = null, refusal = null }) => ({
      photos,
      reelPath,
      refusal,
      uploaded: true,
      userId: ownerUserId(),
    }),
    whenRefused: { submitted: false, uploaded: false },
    attachment: tracks,
  },
];

export const SYNCED_KINDS = new Map(KINDS.map((kind) => [kind.collection.definition.name, kind]));
