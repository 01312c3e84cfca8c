import type { Copy } from '@ows/core/contract/api/sync';
import { boolean, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables';

/** Every record of an athlete's, of any kind. `json` holds any text, where `jsonb` refuses some. */
export const syncedRecords = pgTable(
  'synced_records',
  {
    userId: ownedBy(),
    kind: text().notNull(),
    id: text().notNull(),
    format: integer().notNull(),
    /** Null once deleted, which tells the athlete's other devices. */
    data: json().$type<Copy['data']>(),
    edits: json().$type<Copy['edits']>().notNull(),
    /** The server has let go of it, and devices keep theirs. */
    withdrawn: boolean().notNull().default(false),
    bytes: integer().notNull(),
    revision: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    index().on(table.userId, table.revision),
  ],
);

/** An athlete's newest revision and total size. Its row lock puts their writes in order. */
export const syncTotals = pgTable('sync_totals', {
  userId: ownedBy().primaryKey(),
  revision: integer().notNull(),
  bytes: integer().notNull(),
});

/** The latest writes, each with a random mark. After a restore from a dump, revisions repeat and marks do not. */
export const syncWrites = pgTable(
  'sync_writes',
  { userId: ownedBy(), revision: integer().notNull(), mark: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.revision] })],
);
