import type { Site } from '@ows/core/stations/import/types';
import { jsonb, pgTable } from 'drizzle-orm/pg-core';
import { atStation } from '../stations/tables';

/** What the last import said about a station. Where the station differs from it, a user has edited it. */
export const importedSites = pgTable('imported_sites', {
  stationId: atStation().primaryKey(),
  site: jsonb().$type<Site>().notNull(),
});
