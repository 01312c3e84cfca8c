import { backUpWorkouts, deleteWorkout, listWorkoutChanges } from '@ows/core/contract/api/history';
import type { Copy } from '@ows/core/contract/api/sync';
import type { Workout } from '@ows/core/contract/workout';
import { decodeRecord } from '@ows/core/records/format';
import { RECORD_KINDS } from '@ows/core/records/kinds';
import { firstCopy, revise } from '@ows/core/sync/merge';
import { upgradeCopy } from '@ows/core/sync/upgrade';
import { and, eq, gt } from 'drizzle-orm';
import { handle } from '../http/handler';
import { changeRecords, isDeleted, readStored } from './store';
import { syncedRecords } from './tables';

export const WORKOUTS = 'workouts';

/** With the two fields that devices keep to themselves. */
export function asWorkout(data: Copy['data'], userId: string): Record<string, unknown> {
  return { syncedToHealth: false, ...data, userId };
}

/** A caller that knows fewer fields than are stored strips none of the others. */
function overlaid(stored: Record<string, unknown>, sent: Workout): Record<string, unknown> {
  const storedSets = (Array.isArray(stored.sets) ? stored.sets : []) as ({ id?: unknown } | null)[];
  const setsById = new Map(storedSets.map((set) => [set?.id, set]));
  return { ...stored, ...sent, sets: sent.sets.map((set) => ({ ...setsById.get(set.id), ...set })) };
}

/** The workouts among an athlete's records, whole, for programs that do not merge. */
export const workoutHandlers = [
  handle(backUpWorkouts, (call) =>
    changeRecords(call, async (changes) => {
      const sent = new Map(call.body.workouts.map((workout) => [workout.id.toLowerCase(), workout]));
      const stored = await readStored(changes, WORKOUTS, [...sent.keys()]);
      for (const [id, workout] of sent) {
        const before = stored.get(id);
        if (isDeleted(before)) continue;
        const own = { ...workout, id, userId: call.userId };
        const copy = before?.data
          ? revise(before, { format: before.format, data: overlaid(before.data, own) })
          : upgradeCopy(WORKOUTS, firstCopy({ format: 1, data: own }));
        changes.put({ kind: WORKOUTS, id }, copy, before);
      }
    }),
  ),

  handle(deleteWorkout, (call) =>
    changeRecords(call, async (changes) => {
      const before = (await readStored(changes, WORKOUTS, [call.params.id])).get(call.params.id);
      if (before) changes.put(before, revise(before, null), before);
    }),
  ),

  handle(listWorkoutChanges, async ({ db, userId, query }) => {
    const rows = await db
      .select()
      .from(syncedRecords)
      .where(
        and(
          eq(syncedRecords.userId, userId),
          eq(syncedRecords.kind, WORKOUTS),
          gt(syncedRecords.revision, query.after),
        ),
      )
      .orderBy(syncedRecords.revision)
      .limit(query.limit + 1);
    const page = rows.slice(0, query.limit);
    const decoded = page
      .filter(({ data }) => data)
      .map(({ id, format, data }) => ({
        id,
        ...decodeRecord(RECORD_KINDS.workouts, { format, data: asWorkout(data, userId) }),
      }));
    return {
      workouts: decoded.flatMap((one) => (one.status === 'readable' ? [one.record] : [])),
      unreadableIds: decoded.filter(({ status }) => status !== 'readable').map(({ id }) => id),
      deletedIds: page.filter(({ data }) => !data).map(({ id }) => id),
      revision: page.at(-1)?.revision ?? query.after,
      more: rows.length > query.limit,
    };
  }),
];
