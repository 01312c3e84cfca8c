import {
  BACKUP_LIMITS,
  backUpWorkouts,
  deleteWorkout,
  listWorkoutChanges,
} from '@ows/core/contract/api/history';
import { idSchema } from '@ows/core/contract/fields';
import type { Workout } from '@ows/core/contract/workout';
import { t } from 'i18next';
import * as z from 'zod';
import { api } from '@/api/client';
import { defineOutboxJob } from '@/api/outbox';
import { Collection } from '@/data/collection';
import { newId } from '@/data/ids';
import { ownerUserId } from '@/data/owner';
import { workouts } from '@/data/workouts';

export const BACKUP_STATE_ID = 'state';
const stateSchema = z.object({
  id: z.literal(BACKUP_STATE_ID),
  /** While the switch is on, workouts with a later id than this are uploaded without asking. */
  automaticAfterId: idSchema.nullable().default(null),
  /** The last of the server's changes that this device has taken. */
  revision: z.int().default(0),
});
type State = z.infer<typeof stateSchema>;

export const backupState = new Collection({ name: 'backupState', scope: 'account', schema: stateSchema });
/** The ids of the workouts that the server has. */
const backedUp = new Collection({ name: 'backedUp', scope: 'account', schema: z.object({ id: idSchema }) });
/** Workouts that this module is writing. Those writes are not the athlete's, so they are not sent. */
const beingWritten = new Set<string>();

function writeQuietly(id: string, write: () => Promise<void>): Promise<void> {
  beingWritten.add(id);
  return write().finally(() => beingWritten.delete(id));
}

/** A character of JSON takes at most three bytes. */
const BATCH_CHARACTERS = BACKUP_LIMITS.batchBytes / 3;

async function readState(): Promise<State> {
  return (await backupState.get(BACKUP_STATE_ID)) ?? stateSchema.parse({ id: BACKUP_STATE_ID });
}

async function updateState(changes: Partial<State>): Promise<void> {
  const updated = await backupState.update(BACKUP_STATE_ID, (state) => ({ ...state, ...changes }));
  if (!updated) await backupState.put(stateSchema.parse({ id: BACKUP_STATE_ID, ...changes }));
}

function* withinBodyLimit(all: Workout[]): Generator<Workout[]> {
  let batch: Workout[] = [];
  let characters = 0;
  for (const workout of all) {
    const size = JSON.stringify(workout).length;
    if (batch.length > 0 && characters + size > BATCH_CHARACTERS) {
      yield batch;
      [batch, characters] = [[], 0];
    }
    batch.push(workout);
    characters += size;
  }
  if (batch.length > 0) yield batch;
}

const upload = defineOutboxJob({
  kind: 'backUpWorkouts',
  lane: 'history',
  payload: z.array(idSchema),
  async send(ids) {
    for (const batch of withinBodyLimit((await workouts.getMany(ids)).records)) {
      await api(backUpWorkouts, { body: { workouts: batch } });
      await Promise.all(batch.map(({ id }) => backedUp.put({ id })));
    }
  },
});

const deletion = defineOutboxJob({
  kind: 'deleteWorkout',
  lane: 'history',
  payload: idSchema,
  async send(id) {
    await api(deleteWorkout, { params: { id } });
    await backedUp.remove(id);
  },
  onRejected: (id) => backedUp.remove(id),
});

async function queuedIds(): Promise<Set<string>> {
  return new Set([...(await upload.waiting()).flat(), ...(await deletion.waiting())]);
}

/** Workouts that are neither on the server nor on their way. */
export async function listLocalOnly(): Promise<string[]> {
  const queued = await queuedIds();
  const onServer = new Set(await backedUp.ids());
  return (await workouts.ids()).filter((id) => !queued.has(id) && !onServer.has(id));
}

export async function uploadWorkouts(ids: readonly string[]): Promise<void> {
  for (let from = 0; from < ids.length; from += BACKUP_LIMITS.batchWorkouts) {
    const batch = ids.slice(from, from + BACKUP_LIMITS.batchWorkouts);
    await Promise.all(batch.map((id) => writeQuietly(id, () => workouts.claim(id))));
    await upload.enqueue(batch, t('account:backup.label', { count: batch.length }));
  }
}

export function setAutomaticBackup(on: boolean): Promise<void> {
  return updateState({ automaticAfterId: on ? newId() : null });
}

function isAutomatic({ id, userId }: Workout, { automaticAfterId }: State): boolean {
  return automaticAfterId !== null && id > automaticAfterId && userId === ownerUserId();
}

/** Keeps the server's copy in step with a corrected or deleted workout, and sends a new one if the switch is on. */
export async function followChange(id: string, workout: Workout | null): Promise<void> {
  if (beingWritten.has(id)) return;
  // The queue is read first: an upload that ends meanwhile is then found in one or the other.
  const isShared = (await queuedIds()).has(id) || (await backedUp.get(id)) !== null;
  if (workout && (isShared || isAutomatic(workout, await readState()))) await uploadWorkouts([id]);
  if (!workout && isShared) await deletion.enqueue(id, t('account:backup.deleteLabel'));
}

async function queueMissedDeletions(): Promise<void> {
  const [onServer, stored] = await Promise.all([backedUp.ids(), workouts.ids()]);
  const accountedFor = new Set([...stored, ...(await deletion.waiting())]);
  for (const id of onServer) if (!accountedFor.has(id)) await followChange(id, null);
}

/** Queues what a full disk, or an app killed between saving and queueing, has left out. */
export async function uploadMissed(): Promise<void> {
  await queueMissedDeletions();
  const state = await readState();
  const { automaticAfterId } = state;
  if (!automaticAfterId) return;
  const { records } = await workouts.getMany((await listLocalOnly()).filter((id) => id > automaticAfterId));
  await uploadWorkouts(records.filter((workout) => isAutomatic(workout, state)).map(({ id }) => id));
}

async function takeFromServer(id: string, workout: Workout | null): Promise<void> {
  const owner = ownerUserId();
  // Another device's workout is that device's to write to the health store.
  const syncedToHealth = (await workouts.get(id))?.syncedToHealth ?? true;
  if (ownerUserId() !== owner) return;
  await writeQuietly(id, () =>
    workout ? workouts.put({ ...workout, syncedToHealth }) : workouts.remove(id),
  );
  if (ownerUserId() !== owner) return;
  await (workout ? backedUp.put({ id }) : backedUp.remove(id));
}

/** Takes the server's changes since last time. A change of this device's that still waits to be sent wins. */
export async function restoreWorkouts(): Promise<void> {
  const owner = ownerUserId();
  let { revision } = await readState();
  for (let more = true; more;) {
    const page = await api(listWorkoutChanges, { query: { after: revision } });
    const queued = await queuedIds();
    const changes = [
      ...page.workouts.map((workout) => [workout.id, workout] as const),
      ...page.deletedIds.map((id) => [id, null] as const),
    ];
    for (const [id, workout] of changes) {
      if (ownerUserId() !== owner) return;
      if (!workout || !queued.has(id)) await takeFromServer(id, workout);
    }
    if (ownerUserId() !== owner || page.revision === revision) return;
    ({ revision, more } = page);
    await updateState({ revision });
  }
}
