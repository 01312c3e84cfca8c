import type { DataSource, Station, StationFacts, TrailStop } from '@ows/core/contract/station';
import type { EquipmentId } from '@ows/core/stations/equipment';
import { boolean, doublePrecision, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownedBy, users } from '../accounts/tables';
import { instant } from '../db/columns';

const draftColumns = {
  name: text().notNull(),
  type: text().$type<Station['type']>().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  equipment: text().array().$type<EquipmentId[]>().notNull(),
};

/** A row is a `Station`, field for field. A new field also goes into the SQL function `station_json`. */
export const stations = pgTable(
  'stations',
  {
    id: uuid().primaryKey(),
    ...draftColumns,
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

export const stationReports = pgTable(
  'station_reports',
  {
    stationId: atStation(),
    userId: ownedBy(),
    reason: text().notNull(),
    note: text(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.stationId, table.userId] }), index().on(table.userId)],
);

export const stationEdits = pgTable(
  'station_edits',
  {
    id: uuid().primaryKey(),
    stationId: atStation(),
    proposedBy: ownedBy(),
    ...draftColumns,
    /** Closed edits stay, so that a repeated call does not propose them again. */
    state: text().$type<'open' | 'applied' | 'superseded'>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.stationId), index().on(table.proposedBy)],
);

/** What an operator's restore goes back to. `confirmedBy` cannot tell, as it is cleared with its account. */
export const stationRemovals = pgTable('station_removals', {
  stationId: atStation().primaryKey(),
  statusBefore: text().$type<Station['status']>().notNull(),
});
