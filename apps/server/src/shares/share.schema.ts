import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { scopeReference, userReference } from '../sync/sync.schema';

export const shares = pgTable(
  'shares',
  {
    id: uuid().primaryKey().defaultRandom(),
    scopeId: scopeReference(),
    memberId: userReference(),
    email: text(),
    inviteCode: text().notNull().unique(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    status: text({ enum: ['pending', 'active', 'revoked'] }).notNull()
  },
  table => [index().on(table.scopeId), index().on(table.memberId)]
);
