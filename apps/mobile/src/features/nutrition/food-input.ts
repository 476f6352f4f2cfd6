import { normalizeBarcode } from '@logbook/core/barcodes';
import {
  dayField,
  gramsField,
  kcal100Field,
  macro100Field,
  nameField
} from '@logbook/core/fields';
import * as z from 'zod';
import { t } from '@/i18n';
import { typedNumber } from '@/lib/format/number.format';
import { numberInput, optionalInput } from '@/lib/forms/input-rules';
import { byNutrient, mealField, type Nutrients } from './food.utils';

const macroInput = optionalInput(numberInput(macro100Field)).transform(
  grams => grams ?? 0
);

export const gramsInput = numberInput(gramsField);

/** Keeps the digits as they are printed: `normalizeBarcode` is for comparing. */
export const barcodeInput = z
  .string()
  .overwrite(text => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .refine(text => /^\d{8,14}$/.test(text) && normalizeBarcode(text) !== null, {
    error: () => t('nutrition.scan.invalid')
  });

/** An amount in grams, and the values per 100 g. */
export const portionRules = z.object({
  grams: gramsInput,
  kcal: numberInput(kcal100Field),
  protein: macroInput,
  carb: macroInput,
  fat: macroInput
});

/** The fields that a food entry and a saved food have in common. */
export const foodRules = portionRules.extend({
  name: nameField,
  barcode: optionalInput(barcodeInput)
});

export const entryRules = foodRules.extend({ date: dayField, meal: mealField });

export type FoodTexts = z.input<typeof foodRules>;
export type FoodValues = z.output<typeof foodRules>;

interface Known {
  name?: string;
  barcode?: string | null;
  grams?: number;
  per100?: Record<keyof Nutrients, number | null>;
}

/** What those fields start with. What is not known is left empty. */
export const foodTexts = (known: Known): FoodTexts => ({
  name: known.name ?? '',
  barcode: known.barcode ?? '',
  grams: typedNumber(known.grams),
  ...byNutrient(name => typedNumber(known.per100?.[name]))
});
