import type { Workout } from '@ows/core/contract/workout';
import { Mutex } from 'async-mutex';
import { t } from 'i18next';
import { AppState } from 'react-native';
import { reportSave, toast } from '@/components/ui/toast';
import { listWorkouts } from '@/data/history/queries';
import { madeAtMs } from '@/data/ids';
import { updateSettings, useSettings } from '@/data/settings';
import { workouts } from '@/data/workouts';
import { healthStore } from '@/platform/health';
import type { HealthStore } from '@/platform/health/types';
import { adoptEarlierWrites, noteOf, owed, written } from './ledger';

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
  await Promise.all([written.remove(id), owed.remove(id)]);
  if (await healthStore?.mayWrite()) await healthStore?.remove(id);
}

/** One that was done or logged since the toggle went on, or whose record no longer matches it. */
async function needsWriting(workout: Workout): Promise<boolean> {
  const note = await written.get(workout.id);
  if (note) return note.entry !== noteOf(workout).entry || !workout.syncedToHealth;
  const { healthSync, healthSyncSince } = useSettings.getState();
  const enteredAtMs = Math.max(Date.parse(workout.endedAt), madeAtMs(workout.id));
  return healthSync && !workout.syncedToHealth && !(enteredAtMs < Date.parse(healthSyncSince ?? ''));
}

async function write(store: HealthStore, id: string): Promise<void> {
  const workout = await workouts.get(id);
  // Another account's stays owed until that account is back.
  if (!workout) return;
  if (await needsWriting(workout)) {
    const start = new Date(workout.startedAt);
    await store.write({
      id,
      title: workout.title ?? t('me:health.workoutTitle'),
      start,
      end: new Date(Math.max(Date.parse(workout.endedAt), start.getTime() + SHORTEST_WORKOUT_MS)),
      isRace: workout.source === 'race',
    });
    await written.put(noteOf(workout));
    if (!workout.syncedToHealth) await workouts.update(id, (saved) => ({ ...saved, syncedToHealth: true }));
  }
  await owed.remove(id);
}

function catchUp(): void {
  whileSyncIsOn(async (store) => {
    const latest = (await listWorkouts({ limit: CATCH_UP_COUNT })).filter((one) => !one.syncedToHealth);
    for (const id of new Set([...latest.map((one) => one.id), ...(await owed.ids())])) await write(store, id);
  });
}

async function follow(workout: Workout): Promise<void> {
  if (!(await needsWriting(workout))) return;
  await owed.put({ id: workout.id });
  whileSyncIsOn((store) => write(store, workout.id));
}

/** Follows history from now on. Permission is looked at again each time the app comes to the front. */
export function startHealthSync(): void {
  if (!healthStore) return;
  inTurn(adoptEarlierWrites);
  workouts.subscribe((change) => {
    if (!change || change.origin === 'restore') return;
    const { id, record } = change;
    // Deleting a workout that was never written is no failure.
    inTurn(() => (record ? follow(record) : remove(id).catch(() => undefined)));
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
  catchUp();
  return 'done';
}
