import { sql } from 'drizzle-orm';
import type { Db } from '@/db/connection.types';
import { intervalTimerTable, routineTable } from '@/db/schema/records.schema';

const byName = sql`name collate nocase, id`;

export const listRoutines = (db: Db, limit: number) =>
  db.select().from(routineTable).orderBy(byName).limit(limit);

export const listTimers = (db: Db, limit: number) =>
  db.select().from(intervalTimerTable).orderBy(byName).limit(limit);
