import { parseDecimal } from '@logbook/core/numbers';
import Papa from 'papaparse';
import * as z from 'zod';

/** A row of either export, under the CSV's column names. */
export type ExportRow = Partial<Record<(typeof COLUMNS)[number], unknown>>;

/** Reads one line, or says why it cannot. */
export type LineReader = (line: string) => ExportRow | string;

const NUTRIENTS = [
  'energy-kcal',
  'energy-kj',
  'energy',
  'proteins',
  'carbohydrates',
  'fat'
] as const;
const TEXT_COLUMNS = ['code', 'product_name', 'product_name_en'] as const;
const COLUMNS = [
  ...TEXT_COLUMNS,
  'serving_quantity',
  ...NUTRIENTS.map(name => `${name}_100g` as const)
] as const;

const anyObject = z.custom<Record<string, unknown>>(
  value => typeof value === 'object' && value !== null
);

// From schema version 1003, this set takes the place of `nutriments`.
const nutritionSchema = z.object({
  aggregated_set: z.object({
    per: z.enum(['100g', '100ml']),
    preparation: z.literal('as_sold'),
    nutrients: anyObject
  })
});
const declaredNutrientSchema = z.object({
  value: z.unknown(),
  // An estimate is a guess from the ingredients, not what the label says.
  source: z
    .unknown()
    .optional()
    .refine(source => source !== 'estimate')
});

export const readJsonLine: LineReader = line => {
  let product;
  try {
    product = anyObject.parse(JSON.parse(line));
  } catch {
    return 'not a JSON object';
  }
  const row: ExportRow = product;
  const older = anyObject.safeParse(product.nutriments).data;
  const newer = product.nutrition
    ? nutritionSchema.safeParse(product.nutrition).data?.aggregated_set
    : undefined;
  for (const name of NUTRIENTS) {
    const column = `${name}_100g` as const;
    row[column] = newer
      ? declaredNutrientSchema.safeParse(newer.nutrients[name]).data?.value
      : older?.[column];
  }
  return row;
};

const QUOTED_WHOLE = /^"((?:[^"]|"")*)"$/;
const unquote = (cell: string) =>
  QUOTED_WHOLE.exec(cell)?.[1]?.replaceAll('""', '"') ?? cell;

/** The reader for the rows under `header`, or undefined when that line is not the export's header. */
export function tableReaderFor(header: string): LineReader | undefined {
  const delimiter = ['\t', ';', ','].find(mark => header.includes(mark));
  if (!delimiter) return undefined;

  // The export has tabs and no quoting, so a stray quote there opens nothing.
  // The other delimiters come from an extract that some tool saved again.
  const isTabbed = delimiter === '\t';
  const split = (line: string) =>
    isTabbed
      ? line.split(delimiter)
      : (Papa.parse<string[]>(line, { delimiter }).data[0] ?? []);
  const textOf = (cell = '') => (isTabbed ? unquote(cell) : cell).trim();
  const decimalMark = delimiter === ';' ? ',' : '.';
  const numberOf = (text: string) =>
    text.includes(',') ? (parseDecimal(text, decimalMark) ?? text) : text;

  const names = split(header).map(cell => textOf(cell).toLowerCase());
  if (!names.includes('code') || !names.includes('product_name')) {
    return undefined;
  }
  const places = COLUMNS.map((column, order) => ({
    column,
    at: names.indexOf(column),
    isText: order < TEXT_COLUMNS.length
  })).filter(({ at }) => at >= 0);

  return line => {
    const cells = split(line);
    // A stray or lost delimiter would move values into their neighbours' columns.
    if (cells.length !== names.length) return 'wrong number of columns';
    const row: ExportRow = {};
    for (const { column, at, isText } of places) {
      const text = textOf(cells[at]);
      row[column] = isText ? text : numberOf(text);
    }
    return row;
  };
}
