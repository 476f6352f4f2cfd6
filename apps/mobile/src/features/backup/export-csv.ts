import Papa from 'papaparse';
import type { Logbook } from '@/db/logbook';
import { DECIMAL_MARK } from '@/lib/format/number.format';
import { storedPreferences } from '@/lib/storage/preferences.store';
import { switchablesOf } from '@/sections/layout';
import type { Registry } from '@/sections/section.types';
import { CSV_LOGS, type Cell } from './csv-logs.repository';

type LogType = keyof typeof CSV_LOGS;

// Papa's own pattern lets a formula through if it has a second line.
const FORMULA = /^[=+\-@\t\r]/;

/** The sections and parts that have a log, whether they are on or off. */
export const csvLogsOf = (registry: Registry) =>
  registry
    .flatMap(switchablesOf)
    .flatMap(item =>
      item.records
        .filter(({ type }) => type in CSV_LOGS)
        .map(({ type }) => ({ item, type: type as LogType }))
    );

/** CSV as spreadsheets expect it. Where decimals take a comma, fields take a semicolon. */
export function toCsv(rows: Cell[][], decimalMark = DECIMAL_MARK) {
  const written = (cell: Cell) =>
    typeof cell === 'number' ? String(cell).replace('.', decimalMark) : cell;
  const csv = Papa.unparse(
    rows.map(row => row.map(written)),
    { delimiter: decimalMark === ',' ? ';' : ',', escapeFormulae: FORMULA }
  );
  // Without the byte-order mark, Excel garbles accents.
  return `\ufeff${csv}\r\n`;
}

export const exportCsv = (
  logbook: Logbook,
  registry: Registry,
  type: LogType
) =>
  logbook.read(async ({ db }) =>
    toCsv(await CSV_LOGS[type]({ ...storedPreferences.get(), db, registry }))
  );
