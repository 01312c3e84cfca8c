import type { Units } from '@ows/core/contract/settings';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  displayName: text().notNull(),
  email: text().unique(),
  passwordHash: text(),
  healthSync: boolean().notNull().default(false),
  units: text().$type<Units>().notNull().default('metric'),
  createdAt: instant().notNull(),
});

/** A column that ties its row to an athlete: deleting the account deletes the row. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's builder type is only practical when inferred.
export const ownedBy = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: ownedBy(), expiresAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);

/** An athlete has at most one live reset link. */
export const passwordResets = pgTable('password_resets', {
  userId: ownedBy().primaryKey(),
  tokenHash: text().notNull().unique(),
  expiresAt: instant().notNull(),
});

export const invites = pgTable(
  'invites',
  {
    tokenHash: text().primaryKey(),
    senderId: ownedBy(),
    expiresAt: instant().notNull(),
    usedBy: uuid().references(() => users.id, { onDelete: 'cascade' }),
    requestHash: text(),
  },
  (table) => [index().on(table.senderId), index().on(table.usedBy)],
);
