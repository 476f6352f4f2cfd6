import * as z from 'zod';
import { gramsField, kcal100Field, macro100Field, nameField } from './fields';

/** The answer of `GET /products/:barcode`. A nutrient that is not known is null, never 0. */
export const productSchema = z.object({
  barcode: z.string(),
  name: nameField,
  kcal100: kcal100Field,
  protein100: macro100Field.nullable(),
  carb100: macro100Field.nullable(),
  fat100: macro100Field.nullable(),
  /** 100 when the product states no serving. */
  servingG: gramsField,
  /** Where present, the data's licence requires showing it beside the values. */
  credit: z.object({ text: z.string(), url: z.httpUrl() }).optional()
});

export type Product = z.output<typeof productSchema>;
