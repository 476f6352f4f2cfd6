import { randomUUID } from 'node:crypto';
import type { Database } from './database';
import { epoch } from './epoch.schema';

export const ensureEpoch = (db: Database) =>
  db.insert(epoch).values({}).onConflictDoNothing();

export const startNewEpoch = (db: Database) =>
  db.update(epoch).set({ id: randomUUID(), lostAt: new Date() });

export async function readEpoch(db: Database) {
  const [row] = await db.select().from(epoch);
  if (!row) throw new Error('The epoch is missing.');
  return row;
}
