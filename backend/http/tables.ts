import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const rateCounts = pgTable(
  'rate_counts',
  {
    /** The hash of an account id, an email or an IP address. */
    subject: text().notNull(),
    rate: text().notNull(),
    calls: integer().notNull(),
    resetsAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subject, table.rate] }), index().on(table.resetsAt)],
);
