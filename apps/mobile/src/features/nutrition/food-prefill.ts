import type { FoodDraft } from '@logbook/core/ai';
import { productSchema, type Product } from '@logbook/core/products';
import { recordSchemas } from '@logbook/core/records';
import * as z from 'zod';
import { byNutrient, per100OfFood, type Food } from './food.utils';

/** What a new food entry opens with. Without `per100`, a barcode is one that was not found. */
export const prefillSchema = z.object({
  source: recordSchemas.FoodLog.shape.source,
  foodId: z.string().optional(),
  name: z.string().optional(),
  barcode: z.string().optional(),
  grams: z.number().optional(),
  per100: z.object(byNutrient(() => z.number().nullable())).optional(),
  credit: productSchema.shape.credit
});

export type Prefill = z.output<typeof prefillSchema>;

export const prefillFromFood = (food: Food): Prefill => ({
  source: 'manual',
  foodId: food.id,
  name: food.name,
  grams: food.servingG,
  per100: per100OfFood(food)
});

export const prefillFromScan = (
  barcode: string,
  product: Product | null
): Prefill => ({
  source: 'barcode',
  barcode,
  ...(product && {
    name: product.name,
    grams: product.servingG,
    per100: byNutrient(name => product[`${name}100`]),
    credit: product.credit
  })
});

export const prefillFromEstimate = (draft: FoodDraft): Prefill => ({
  source: 'ai',
  name: draft.name,
  grams: draft.grams,
  per100: byNutrient(name => {
    const inPortion = draft[name];
    return inPortion && (inPortion * 100) / draft.grams;
  })
});

/** Tells drafts apart, so that what was typed for one food is never laid over another. */
export const originOf = ({ source, foodId, barcode, name }: Prefill) =>
  foodId ?? barcode ?? (source === 'manual' ? source : `${source}/${name}`);
