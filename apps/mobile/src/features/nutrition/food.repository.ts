import { roundTo } from '@logbook/core/units';
import { and, asc, desc, eq, max, sql } from 'drizzle-orm';
import type { Db } from '@/db/connection.types';
import type { Writer } from '@/db/logbook';
import { idsWhere } from '@/db/record.repository';
import {
  foodLogTable as logs,
  foodTable as foods,
  mealScheduleTable as schedules
} from '@/db/schema/records.schema';
import type { FoodValues } from './food-input';
import {
  foodColumns,
  MACROS,
  per100OfLog,
  portionOf,
  portionsOf,
  type FoodLog,
  type MealSchedule
} from './food.utils';

/** Whose food it is, and when it was eaten. */
export type Sitting = Pick<FoodLog, 'subjectId' | 'date' | 'meal'>;

export const logsOfDay = (db: Db, subjectId: string, day: string) =>
  db
    .select()
    .from(logs)
    .where(and(eq(logs.date, day), eq(logs.subjectId, subjectId)))
    .orderBy(asc(logs.createdAt), asc(logs.name));

/** The saved foods, the one last logged or added first. */
export function listFoods(db: Db) {
  const lastLogged = db
    .select({ at: max(logs.createdAt) })
    .from(logs)
    .where(eq(logs.foodId, foods.id));
  return db
    .select()
    .from(foods)
    .orderBy(
      desc(sql`coalesce(${lastLogged}, ${foods.createdAt})`),
      foods.name
    );
}

export const listMealSchedules = (db: Db) =>
  db
    .select()
    .from(schedules)
    .orderBy(sql`${schedules.name} collate nocase`);

export const saveFood = (
  tx: Writer,
  { name, barcode, grams, ...per100 }: FoodValues,
  id?: string
) =>
  tx.save('Food', {
    id,
    name,
    barcode,
    servingG: grams,
    ...foodColumns(per100)
  });

/** Saves a food, unless the very same one has been saved before. */
async function saveFoodOnce(tx: Writer, food: FoodValues) {
  const [twinId] = await idsWhere(
    tx.db,
    'Food',
    and(
      sql`${foods.name} = ${food.name} collate nocase`,
      food.barcode ? eq(foods.barcode, food.barcode) : undefined,
      eq(foods.kcal100, food.kcal),
      ...MACROS.map(name => eq(foods[`${name}100`], food[name]))
    )
  );
  return twinId ?? (await saveFood(tx, food)).id;
}

function eaten({ grams, kcal, protein, carb, fat }: FoodValues) {
  const per100 = { kcal, protein, carb, fat };
  return { grams, per100, ...portionOf(per100, grams) };
}

interface NewEntry extends Sitting {
  source: FoodLog['source'];
  /** The saved food that it came from or, with `keep`, that it replaces. */
  foodId?: string;
  /** Whether its values go into the saved foods too. */
  keep: boolean;
}

export async function logFood(
  tx: Writer,
  food: FoodValues,
  { keep, foodId, ...entry }: NewEntry
) {
  if (keep && foodId) await saveFood(tx, food, foodId);
  return tx.save('FoodLog', {
    ...entry,
    foodId: foodId ?? (keep ? await saveFoodOnce(tx, food) : null),
    name: food.name,
    ...eaten(food)
  });
}

/** Changes an entry. Its values stay exactly as they are unless a number was changed. */
export function changeLog(
  tx: Writer,
  log: FoodLog,
  food: FoodValues,
  when: Omit<Sitting, 'subjectId'>
) {
  const before = { grams: log.grams, ...per100OfLog(log) };
  const changed = (['grams', 'kcal', ...MACROS] as const).some(
    name => roundTo(before[name], 2) !== roundTo(food[name], 2)
  );
  return tx.update('FoodLog', log.id, {
    ...when,
    name: food.name,
    ...(changed && eaten(food))
  });
}

export async function applyMealSchedule(
  tx: Writer,
  schedule: MealSchedule,
  sitting: Sitting
) {
  const portions = portionsOf(schedule, await listFoods(tx.db));
  return tx.saveAll(
    'FoodLog',
    portions.map(portion => ({ ...portion, ...sitting, source: 'meal' }))
  );
}
