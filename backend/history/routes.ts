import {
  BACKUP_LIMITS,
  backUpWorkouts,
  deleteWorkout,
  listWorkoutChanges,
} from '@ows/core/contract/api/history';
import type { Workout } from '@ows/core/contract/workout';
import { and, eq, gt, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { inPages } from '../db/inPages';
import { handle } from '../http/handler';
import { Refusal } from '../http/refusal';
import type { Resource } from '../resource';
import { backupTotals, workoutBackups } from './tables';

const sizeOf = (workout: Workout | null): number => Buffer.byteLength(JSON.stringify(workout));

/** Stores workouts by id, null being a deletion. Each gets the athlete's next revision. */
function storeChanges(db: Db, userId: string, changes: Map<string, Workout | null>): Promise<void> {
  return db.transaction(async (tx) => {
    const [before = { revision: 0, bytes: 0 }] = await tx
      .insert(backupTotals)
      .values({ userId, revision: 0, bytes: 0 })
      .onConflictDoUpdate({ target: backupTotals.userId, set: { userId } })
      .returning();
    const stored = await tx
      .select({
        id: workoutBackups.id,
        bytes: workoutBackups.bytes,
        deleted: sql<boolean>`${workoutBackups.workout} is null`,
      })
      .from(workoutBackups)
      .where(and(eq(workoutBackups.userId, userId), inArray(workoutBackups.id, [...changes.keys()])));

    let { revision, bytes } = before;
    const rows = [...changes].flatMap(([id, workout]) => {
      const old = stored.find((row) => row.id === id);
      if (old ? old.deleted : !workout) return [];
      const row = { userId, id, workout, bytes: sizeOf(workout), revision: ++revision };
      bytes += row.bytes - (old?.bytes ?? 0);
      return [row];
    });
    if (rows.length === 0) return;
    if (bytes > BACKUP_LIMITS.accountBytes && bytes > before.bytes) {
      const limit = `${BACKUP_LIMITS.accountBytes / 2 ** 20} MB`;
      throw new Refusal(
        413,
        'backupFull',
        `Your backup has reached ${limit}. Delete old workouts to make room.`,
      );
    }
    await tx
      .insert(workoutBackups)
      .values(rows)
      .onConflictDoUpdate({
        target: [workoutBackups.userId, workoutBackups.id],
        set: { workout: sql`excluded.workout`, bytes: sql`excluded.bytes`, revision: sql`excluded.revision` },
      });
    await tx.update(backupTotals).set({ revision, bytes }).where(eq(backupTotals.userId, userId));
  });
}

export const historyResource: Resource = {
  handlers: [
    handle(backUpWorkouts, ({ db, userId, body }) =>
      storeChanges(
        db,
        userId,
        new Map(body.workouts.map((workout) => [workout.id.toLowerCase(), { ...workout, userId }])),
      ),
    ),

    handle(deleteWorkout, ({ db, userId, params }) => storeChanges(db, userId, new Map([[params.id, null]]))),

    handle(listWorkoutChanges, async ({ db, userId, query }) => {
      const rows = await db
        .select()
        .from(workoutBackups)
        .where(and(eq(workoutBackups.userId, userId), gt(workoutBackups.revision, query.after)))
        .orderBy(workoutBackups.revision)
        .limit(query.limit + 1);
      const page = rows.slice(0, query.limit);
      return {
        workouts: page.flatMap(({ workout }) => workout ?? []),
        deletedIds: page.filter(({ workout }) => !workout).map(({ id }) => id),
        revision: page.at(-1)?.revision ?? query.after,
        more: rows.length > query.limit,
      };
    }),
  ],

  async exportFor({ db }, userId) {
    const kept = and(eq(workoutBackups.userId, userId), isNotNull(workoutBackups.workout));
    const { id, revision } = workoutBackups;
    const listed = await db.select({ id }).from(workoutBackups).where(kept).orderBy(revision);
    const workouts = inPages(
      listed.map((row) => row.id),
      BACKUP_LIMITS.batchWorkouts,
      async (ids) => {
        const rows = await db
          .select()
          .from(workoutBackups)
          .where(and(kept, inArray(id, ids)))
          .orderBy(revision);
        return rows.map(({ workout }) => workout);
      },
    );
    return { workouts };
  },
};
