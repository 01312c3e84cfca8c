import type { AttemptBody } from '@ows/core/contract/api/races';
import type { Run, RunStop } from '@ows/core/contract/race';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables';
import { instant } from '../db/columns';

/** A deleted run keeps its row, emptied by the purge, so that a late retry cannot bring it back. */
export const runs = pgTable(
  'runs',
  {
    id: uuid().primaryKey(),
    ownerId: ownedBy(),
    title: text().notNull(),
    visibility: text().$type<Run['visibility']>().notNull(),
    stops: jsonb().$type<RunStop[]>().notNull(),
    distanceM: integer().notNull(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
    locked: boolean().notNull().default(false),
    startLat: doublePrecision(),
    startLon: doublePrecision(),
    stationIds: uuid().array().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.createdAt),
    index().on(table.startLat, table.startLon),
    index().using('gin', table.stationIds),
    index('runs_deleted')
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
  ],
);

export const attempts = pgTable(
  'attempts',
  {
    id: uuid().primaryKey(),
    /** No foreign key: a backed-up attempt may be on a run that never left its device. */
    runId: uuid().notNull(),
    userId: ownedBy(),
    /** `private` is a backup that was never submitted. Only `verified` attempts are seen by anyone else. */
    status: text().$type<'private' | 'unverified' | 'verified'>().notNull(),
    startedAt: instant().notNull(),
    /** As the server worked it out. Null unless verified. */
    totalMs: integer(),
    manual: boolean().notNull(),
    submittedAt: instant(),
    /** Holds the track, so it goes to its athlete and nobody else. */
    body: json().$type<AttemptBody>().notNull(),
    bytes: integer().notNull(),
  },
  (table) => [index().on(table.runId, table.userId), index().on(table.userId, table.id)],
);

/** Each athlete's best on a run, twice: among all their attempts, and among those with nothing manual. */
export const leaderboardEntries = pgTable(
  'leaderboard_entries',
  {
    runId: uuid()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    allowsManual: boolean().notNull(),
    userId: ownedBy(),
    attemptId: uuid()
      .notNull()
      .references(() => attempts.id, { onDelete: 'cascade' }),
    totalMs: integer().notNull(),
    manual: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.runId, table.allowsManual, table.userId] }),
    index('leaderboard_order').on(table.runId, table.allowsManual, table.totalMs, table.userId),
    index().on(table.userId),
    index().on(table.attemptId),
  ],
);

/** How many entries fall in each few seconds of a board, so that a rank is a short sum and not a long count. */
export const leaderboardTallies = pgTable(
  'leaderboard_tallies',
  {
    runId: uuid()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    allowsManual: boolean().notNull(),
    fromMs: integer().notNull(),
    athletes: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.runId, table.allowsManual, table.fromMs] })],
);
