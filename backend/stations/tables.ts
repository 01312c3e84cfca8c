import type { DataSource, Station, StationFacts, TrailStop } from '@ows/core/contract/station';
import type { StationChanges } from '@ows/core/contract/stationChanges';
import type { StationPatch } from '@ows/core/stations/changes';
import type { EquipmentId } from '@ows/core/stations/equipment';
import type { HistoryKind } from '@ows/core/stations/history';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownedBy, users } from '../accounts/tables';
import { instant } from '../db/columns';

/** A row is a `Station`, field for field. A new field also goes into the SQL function `station_json`. */
export const stations = pgTable(
  'stations',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    type: text().$type<Station['type']>().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    equipment: text().array().$type<EquipmentId[]>().notNull(),
    status: text().$type<Station['status']>().notNull(),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    confirmedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    updatedAt: instant().notNull(),
    origin: text().$type<'community' | 'imported'>().notNull(),
    source: jsonb().$type<DataSource>(),
    facts: jsonb().$type<StationFacts>(),
    trail: jsonb().$type<TrailStop>(),
    broken: text().array().$type<EquipmentId[]>(),
    dataDate: instant(),
    leftSource: boolean(),
  },
  (table) => [
    index('stations_position').on(table.lat, table.lon, table.id),
    index().on(table.createdBy),
    index().on(table.confirmedBy),
    index().on(table.updatedAt),
  ],
);

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's builder type is only practical when inferred.
export const atStation = () =>
  uuid()
    .notNull()
    .references(() => stations.id, { onDelete: 'cascade' });

/** A dismissed report no longer counts. It stays, so that its athlete cannot report the same thing again. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- As above.
export const reportColumns = () => ({
  userId: ownedBy(),
  createdAt: instant().notNull(),
  dismissed: boolean().notNull().default(false),
});

export const stationReports = pgTable(
  'station_reports',
  {
    stationId: atStation(),
    ...reportColumns(),
    reason: text().notNull(),
    note: text(),
  },
  (table) => [primaryKey({ columns: [table.stationId, table.userId] }), index().on(table.userId)],
);

export const stationEdits = pgTable(
  'station_edits',
  {
    id: uuid().primaryKey(),
    stationId: atStation(),
    proposedBy: ownedBy(),
    changes: jsonb().$type<StationChanges>().notNull(),
    /** Closed edits stay, so that a repeated call does not propose them again. */
    state: text().$type<'open' | 'applied' | 'superseded' | 'withdrawn' | 'rejected'>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.stationId), index().on(table.proposedBy)],
);

export const editRejections = pgTable(
  'station_edit_rejections',
  {
    editId: uuid()
      .notNull()
      .references(() => stationEdits.id, { onDelete: 'cascade' }),
    userId: ownedBy(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.editId, table.userId] }), index().on(table.userId)],
);

/** What an operator's restore goes back to. `confirmedBy` cannot tell, as it is cleared with its account. */
export const stationRemovals = pgTable('station_removals', {
  stationId: atStation().primaryKey(),
  statusBefore: text().$type<Station['status']>().notNull(),
});

/** The history knows an account only by this alias, so deleting the account hides who it was, and not what it did. */
export const contributors = pgTable('contributors', {
  alias: uuid().primaryKey(),
  userId: uuid()
    .unique()
    .references(() => users.id, { onDelete: 'set null' }),
  barredAt: instant(),
  /** The day that `spent` counts starts with its first contribution. */
  dayEndsAt: instant(),
  spent: jsonb().$type<Record<string, number>>().notNull().default({}),
});

export const stationHistory = pgTable(
  'station_history',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    stationId: atStation(),
    at: instant().notNull(),
    kind: text().$type<HistoryKind>().notNull(),
    /** Everyone whom it took: an edit's author and its confirmer, or three reporters. Empty for the operator. */
    aliases: uuid().array().notNull(),
    /** The edit, photo or tip that it is about. */
    subjectId: uuid(),
    before: jsonb().$type<StationPatch>().notNull(),
    after: jsonb().$type<StationPatch>().notNull(),
    undoneAt: instant(),
  },
  (table) => [index().on(table.stationId, table.id)],
);

export const tips = pgTable(
  'station_tips',
  {
    id: uuid().primaryKey(),
    stationId: atStation(),
    userId: ownedBy(),
    text: text().notNull(),
    createdAt: instant().notNull(),
    hidden: boolean().notNull().default(false),
  },
  (table) => [index().on(table.stationId, table.createdAt, table.id), index().on(table.userId)],
);

export const tipReports = pgTable(
  'tip_reports',
  {
    postId: uuid('tip_id')
      .notNull()
      .references(() => tips.id, { onDelete: 'cascade' }),
    ...reportColumns(),
  },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.userId)],
);
