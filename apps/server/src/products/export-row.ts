import { normalizeBarcode } from '@logbook/core/barcodes';
import { gramsField, NAME_LENGTH } from '@logbook/core/fields';
import { decodeHTMLStrict } from 'entities';
import type { ExportRow } from './export-formats';
import type { ProductRow } from './products.schema';

const KJ_PER_KCAL = 4.184;
/** Pure fat. */
const MOST_KCAL = 900;
/** Labels round each nutrient, so their sum may pass 100 g by a little. */
const MOST_MACROS_TOGETHER = 105;
const DEFAULT_SERVING_G = 100;

/** The product that a row describes, or the reason to skip it. */
export function productOf(row: ExportRow): ProductRow | string {
  const barcode = normalizeBarcode(textOf(row.code));
  if (!barcode) return 'no valid barcode';
  const name = nameOf(row.product_name) || nameOf(row.product_name_en);
  if (!name) return 'no name';

  const kj = amountOf(row['energy-kj_100g']) ?? amountOf(row.energy_100g);
  const kcal100 =
    amountOf(row['energy-kcal_100g']) ?? (kj && Math.round(kj / KJ_PER_KCAL));
  if (kcal100 === null) return 'no energy per 100 g';
  if (!isWithin(kcal100, MOST_KCAL)) return 'impossible energy';

  const protein100 = amountOf(row.proteins_100g);
  const carb100 = amountOf(row.carbohydrates_100g);
  const fat100 = amountOf(row.fat_100g);
  const known = [protein100, carb100, fat100].filter(grams => grams !== null);
  if (
    !known.every(grams => isWithin(grams, 100)) ||
    known.reduce((sum, grams) => sum + grams, 0) > MOST_MACROS_TOGETHER
  ) {
    return 'impossible protein, carbohydrates or fat';
  }

  const serving = amountOf(row.serving_quantity);
  const servingG =
    serving && gramsField.safeParse(serving).success
      ? serving
      : DEFAULT_SERVING_G;
  return { barcode, name, kcal100, protein100, carb100, fat100, servingG };
}

const isWithin = (amount: number, most: number) =>
  amount >= 0 && amount <= most;

const textOf = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : '';

/** Null when the value is missing, and NaN when it is no number. */
function amountOf(value: unknown) {
  const text = textOf(value).trim();
  return text ? Math.round(Number(text) * 100) / 100 : null;
}

function nameOf(value: unknown) {
  const name = decodeHTMLStrict(textOf(value))
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize();
  if (name.length <= NAME_LENGTH) return name;
  // The cut may fall inside an emoji.
  return `${name.slice(0, NAME_LENGTH - 1).replace(/[\s\p{Cs}]+$/u, '')}…`;
}
