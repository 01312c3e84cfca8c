import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables';
import { instant } from '../db/columns';

export const feedback = pgTable(
  'feedback',
  { id: uuid().primaryKey(), userId: ownedBy(), message: text().notNull(), createdAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);
