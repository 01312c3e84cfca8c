import type { Workout } from '@ows/core/contract/workout';
import { index, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables';

export const workoutBackups = pgTable(
  'workout_backups',
  {
    userId: ownedBy(),
    id: uuid().notNull(),
    /** Null once deleted, which tells the athlete's other devices. */
    workout: jsonb().$type<Workout>(),
    bytes: integer().notNull(),
    revision: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), index().on(table.userId, table.revision)],
);

/** An athlete's newest revision and total size. Its row lock puts their writes in order. */
export const backupTotals = pgTable('backup_totals', {
  userId: ownedBy().primaryKey(),
  revision: integer().notNull(),
  bytes: integer().notNull(),
});
