import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables';
import { instant } from '../db/columns';
import { atStation, reportColumns } from '../stations/tables';

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    stationId: atStation(),
    userId: ownedBy(),
    /** Relative to `MEDIA_DIR`. */
    storagePath: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: instant().notNull(),
    hidden: boolean().notNull().default(false),
  },
  (table) => [index().on(table.stationId, table.createdAt, table.id), index().on(table.userId)],
);

export const photoReports = pgTable(
  'photo_reports',
  {
    postId: uuid('photo_id')
      .notNull()
      .references(() => photos.id, { onDelete: 'cascade' }),
    ...reportColumns(),
  },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.userId)],
);

/** Files and folders to delete. Noted before the disk is touched, so that a crash leaves none behind. */
export const mediaTrash = pgTable('media_trash', { path: text().primaryKey(), dueAt: instant().notNull() });
