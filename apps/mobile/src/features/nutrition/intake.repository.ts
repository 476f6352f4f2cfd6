import { boundsOf } from '@logbook/core/days';
import { and, desc, eq, gte, lt, sum } from 'drizzle-orm';
import type { Db } from '@/db/connection.types';
import {
  drinkLogTable as drinks,
  supplementLogTable as supplements
} from '@/db/schema/records.schema';

export const listDrinks = (db: Db, subjectId: string, limit: number) =>
  db
    .select()
    .from(drinks)
    .where(eq(drinks.subjectId, subjectId))
    .orderBy(desc(drinks.at))
    .limit(limit);

export const listSupplements = (db: Db, subjectId: string, limit: number) =>
  db
    .select()
    .from(supplements)
    .where(eq(supplements.subjectId, subjectId))
    .orderBy(desc(supplements.at))
    .limit(limit);

function onDay(
  table: typeof drinks | typeof supplements,
  subjectId: string,
  day: string
) {
  const { from, to } = boundsOf(day);
  return and(
    eq(table.subjectId, subjectId),
    gte(table.at, from),
    lt(table.at, to)
  );
}

export async function mlOfDay(db: Db, subjectId: string, day: string) {
  const [total] = await db
    .select({ ml: sum(drinks.ml) })
    .from(drinks)
    .where(onDay(drinks, subjectId, day));
  return Number(total?.ml ?? 0);
}

export const supplementsOfDay = (db: Db, subjectId: string, day: string) =>
  db.$count(supplements, onDay(supplements, subjectId, day));
