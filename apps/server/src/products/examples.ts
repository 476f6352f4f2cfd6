import type { Product } from '@logbook/core/products';

// 952 is GS1's prefix for demonstrations, so no real product has these codes.
const ROWS = [
  ['9520000000011', 'Example rolled oats', 372, 13, 60, 7, 40],
  ['9520000000028', 'Example whole milk', 64, 3.3, 4.7, 3.6, 250],
  ['9520000000035', 'Example plain yoghurt', 62, 4, 4.5, 3.1, 150],
  ['9520000000042', 'Example wholemeal bread', 236, 10, 40, 2.5, 45],
  ['9520000000059', 'Example peanut butter', 614, 26, 12, 50, 15],
  ['95200002', 'Example cereal bar', 410, 7, 66, 12, 25]
] as const;

export const EXAMPLE_PRODUCTS = new Map<string, Product>(
  ROWS.map(
    ([barcode, name, kcal100, protein100, carb100, fat100, servingG]) => [
      barcode,
      { barcode, name, kcal100, protein100, carb100, fat100, servingG }
    ]
  )
);
