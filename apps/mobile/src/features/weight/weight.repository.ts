import { desc, gte, max } from 'drizzle-orm';
import type { Db } from '@/db/connection.types';
import { weightLogTable as weights } from '@/db/schema/records.schema';

export const listWeights = (db: Db, limit: number) =>
  db
    .select()
    .from(weights)
    .orderBy(desc(weights.date), desc(weights.createdAt))
    .limit(limit);

/** Each day's last weight from a day on, oldest first. */
export const dailyWeights = (db: Db, from: string) =>
  db
    // Beside max(), SQLite takes the other columns from the row that holds it.
    .select({ date: weights.date, kg: weights.kg, at: max(weights.createdAt) })
    .from(weights)
    .where(gte(weights.date, from))
    .groupBy(weights.date)
    .orderBy(weights.date);
