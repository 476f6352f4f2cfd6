import { normalizeBarcode } from '@logbook/core/barcodes';
import { recordSchemas } from '@logbook/core/records';
import { roundTo } from '@logbook/core/units';
import type { Row } from '@/db/schema/records.schema';
import { t } from '@/i18n';
import { showNumber } from '@/lib/format/number.format';
import { sumOf } from '@/lib/utils/list.utils';

export type Food = Row<'Food'>;
export type FoodLog = Row<'FoodLog'>;
export type MealSchedule = Row<'MealSchedule'>;
export type Meal = FoodLog['meal'];
export type Nutrients = NonNullable<FoodLog['per100']>;

export const mealField = recordSchemas.FoodLog.shape.meal;
export const MEALS = mealField.options;
export const MACROS = ['protein', 'carb', 'fat'] as const;

/** One value for each nutrient. */
export const byNutrient = <Value>(
  valueOf: (name: keyof Nutrients) => Value
) => ({
  kcal: valueOf('kcal'),
  protein: valueOf('protein'),
  carb: valueOf('carb'),
  fat: valueOf('fat')
});

const rounded = (valueOf: (name: keyof Nutrients) => number) =>
  byNutrient(name => roundTo(valueOf(name), name === 'kcal' ? 0 : 1));

export const portionOf = (per100: Nutrients, grams: number) =>
  rounded(name => (per100[name] * grams) / 100);

/** Adds up the rounded values, so that a total is the sum of what is shown. */
export const totalOf = (portions: Nutrients[]) =>
  rounded(name => sumOf(portions, portion => portion[name]));

export const per100OfFood = (food: Food) =>
  byNutrient(name => food[`${name}100`]);

/** An imported entry has only its portion's values, from which these are worked back. */
export const per100OfLog = (log: FoodLog) =>
  log.per100 ??
  byNutrient(name => (log.grams ? (log[name] * 100) / log.grams : 0));

export const foodColumns = ({ kcal, protein, carb, fat }: Nutrients) => ({
  kcal100: kcal,
  protein100: protein,
  carb100: carb,
  fat100: fat
});

export function foodWithBarcode(foods: Food[], barcode: string) {
  const code = normalizeBarcode(barcode);
  return code
    ? foods.find(food => normalizeBarcode(food.barcode ?? '') === code)
    : undefined;
}

/** A meal schedule's portions, less those whose food has been deleted. */
export const portionsOf = ({ items }: MealSchedule, foods: Food[]) =>
  items.flatMap(({ foodId, grams }) => {
    const food = foods.find(({ id }) => id === foodId);
    if (!food) return [];
    const per100 = per100OfFood(food);
    return {
      foodId,
      name: food.name,
      grams,
      per100,
      ...portionOf(per100, grams)
    };
  });

/** The meal that an hour of the day most likely belongs to. */
export function mealAt(hour: number): Meal {
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  return hour >= 17 && hour < 22 ? 'dinner' : 'snack';
}

export const showKcal = (kcal: number) =>
  t('nutrition.kcal', { amount: showNumber(kcal, 0) });

export const showGrams = (grams: number) =>
  t('nutrition.grams', { amount: showNumber(grams) });

/** `P 4.1 · C 42 · F 0.5`, or nothing for a food logged by its calories alone. */
export const showMacros = (portion: Nutrients) =>
  MACROS.some(name => portion[name] > 0) &&
  t(
    'nutrition.macros',
    byNutrient(name => showNumber(portion[name], 1))
  );
