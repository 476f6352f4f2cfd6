import { index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** A migration makes this table unlogged, which Drizzle cannot declare. */
export const rateLimits = pgTable(
  'rate_limits',
  {
    key: text().primaryKey(),
    hits: integer().notNull(),
    resetsAt: timestamp({ withTimezone: true }).notNull()
  },
  table => [index().on(table.resetsAt)]
);
