import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

/** Imported from Open Food Facts, and keyed by the normalised barcode. */
export const products = pgTable('products', {
  barcode: text().primaryKey(),
  name: text().notNull(),
  kcal100: doublePrecision().notNull(),
  protein100: doublePrecision(),
  carb100: doublePrecision(),
  fat100: doublePrecision(),
  servingG: doublePrecision().notNull()
});

export type ProductRow = typeof products.$inferSelect;
