import { getProfile } from '@ows/core/contract/api/accounts';
import { api } from '@/api/client';
import { ApiError, reportFailure } from '@/api/failure';
import { storeProfile } from '@/api/session';
import { restoreRaces } from '@/features/races/backup';
import { restoreWorkouts, uploadMissed } from './workoutBackup';

let running = Promise.resolve();

async function takeChanges(): Promise<void> {
  await uploadMissed();
  await storeProfile(await api(getProfile));
  await restoreWorkouts();
  await restoreRaces();
}

/** Brings in what the account's other devices have uploaded. A failed call is left for next time. */
export function catchUp(): Promise<void> {
  running = running.then(takeChanges).catch((error: unknown) => {
    if (!(error instanceof ApiError)) reportFailure(error);
  });
  return running;
}
