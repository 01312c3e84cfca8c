import type { Workout } from '@ows/core/contract/workout';
import { Mutex } from 'async-mutex';
import { t } from 'i18next';
import { AppState } from 'react-native';
import { reportSave, toast } from '@/components/ui/toast';
import { listWorkouts } from '@/data/history/queries';
import { updateSettings, useSettings } from '@/data/settings';
import { workouts } from '@/data/workouts';
import { healthStore } from '@/platform/health';
import type { HealthStore } from '@/platform/health/types';

/** How many of the latest workouts are looked at for a write that failed or was cut off. */
const CATCH_UP_COUNT = 30;
/** Health Connect refuses a workout with no length. */
const SHORTEST_WORKOUT_MS = 1000;

const jobs = new Mutex();

/** One job at a time, so that a workout saved twice in a row is still written once. */
function inTurn(job: () => Promise<void>): void {
  jobs.runExclusive(job).catch(() => toast(t('me:health.failed'), 'caution'));
}

function whileSyncIsOn(job: (store: HealthStore) => Promise<void>): void {
  inTurn(async () => {
    if (!healthStore || !useSettings.getState().healthSync) return;
    if (await healthStore.mayWrite()) return job(healthStore);
    toast(t('me:health.revoked'), 'caution');
    await reportSave(updateSettings({ healthSync: false }));
  });
}

/** Whatever the toggle says: the record may be from a time when it was on. */
async function remove(id: string): Promise<void> {
  if (await healthStore?.mayWrite()) await healthStore?.remove(id);
}

async function write(store: HealthStore, workout: Workout | null): Promise<void> {
  if (!workout || workout.syncedToHealth || workout.endedAt < (useSettings.getState().healthSyncSince ?? ''))
    return;
  const start = new Date(workout.startedAt);
  await store.write({
    id: workout.id,
    title: workout.title ?? t('me:health.workoutTitle'),
    start,
    end: new Date(Math.max(Date.parse(workout.endedAt), start.getTime() + SHORTEST_WORKOUT_MS)),
    isRace: workout.source === 'race',
  });
  await workouts.update(workout.id, (saved) => ({ ...saved, syncedToHealth: true }));
}

function catchUp(): void {
  whileSyncIsOn(async (store) => {
    for (const { id, syncedToHealth } of await listWorkouts({ limit: CATCH_UP_COUNT }))
      if (!syncedToHealth) await write(store, await workouts.get(id));
  });
}

/** Follows history from now on. Permission is looked at again each time the app comes to the front. */
export function startHealthSync(): void {
  workouts.subscribe((change) => {
    if (!change || change.record?.syncedToHealth) return;
    const { id, record, origin } = change;
    if (origin === 'restore') return;
    if (record) return whileSyncIsOn(async (store) => write(store, await workouts.get(id)));
    // Deleting a workout that was never written is no failure.
    inTurn(() => remove(id).catch(() => undefined));
  });
  AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  catchUp();
}

export async function setHealthSync(on: boolean): Promise<'done' | 'unavailable' | 'denied'> {
  if (on) {
    if (!(await healthStore?.isAvailable()) || !healthStore) return 'unavailable';
    await healthStore.askToWrite();
    if (!(await healthStore.mayWrite())) return 'denied';
  }
  await updateSettings({ healthSync: on, healthSyncSince: on ? new Date().toISOString() : null });
  return 'done';
}
