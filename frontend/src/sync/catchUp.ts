import { getProfile } from '@ows/core/contract/api/accounts';
import { Mutex } from 'async-mutex';
import { api } from '@/api/client';
import { ApiError, reportFailure } from '@/api/failure';
import { storeProfile } from '@/api/session';
import { restoreRaces } from './raceBackup';
import { restoreWorkouts, uploadMissed } from './workoutBackup';

const running = new Mutex();

async function takeChanges(): Promise<void> {
  await uploadMissed();
  await storeProfile(await api(getProfile));
  await restoreWorkouts();
  await restoreRaces();
}

/** Brings in what the account's other devices have uploaded. A failed call is left for next time. */
export function catchUp(): Promise<void> {
  return running.runExclusive(takeChanges).catch((error: unknown) => {
    if (!(error instanceof ApiError)) reportFailure(error);
  });
}
