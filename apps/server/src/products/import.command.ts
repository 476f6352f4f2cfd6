import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Config } from '../config';
import { openDatabase } from '../db/database';
import { importProducts, type ImportReport } from './import-products';
import { CREDIT } from './products.repository';

const PROGRESS_EVERY_MS = 2000;
const counted = (count: number) => count.toLocaleString('en');

export async function runImport(config: Config, file: string) {
  // npm runs a script in the package's root, wherever the command was typed.
  const isNpmScript = process.env.npm_lifecycle_event === 'import-products';
  const path = resolve((isNpmScript && process.env.INIT_CWD) || '', file);
  if (!existsSync(path)) throw new Error(`There is no file at ${path}.`);

  const { db, close } = await openDatabase(config);
  try {
    const report = await importProducts(db, path, progressPrinter());
    printReport(report);
    if (!report.imported) throw new Error('none of its rows is usable');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const cause = code?.startsWith('Z_')
      ? `the gzip data is cut short or damaged (${message}); download it again`
      : message;
    throw new Error(`Could not import ${path}: ${cause}.`);
  } finally {
    await close();
  }
}

function progressPrinter() {
  let printedAt = 0;
  return (share: number, { imported }: ImportReport) => {
    if (Date.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = Date.now();
    console.error(
      `${Math.floor(share * 100)}% read, ${counted(imported)} products`
    );
  };
}

function printReport({ imported, damagedNames, skipped }: ImportReport) {
  const causes = [...skipped].sort(([, a], [, b]) => b - a);
  const total = causes.reduce((sum, [, count]) => sum + count, 0);
  console.log(`Imported: ${counted(imported)}\nSkipped: ${counted(total)}`);
  for (const [cause, count] of causes) {
    console.log(`  ${cause}: ${counted(count)}`);
  }
  if (damagedNames) {
    console.log(
      `Names with bytes that are not UTF-8, shown as \ufffd: ${counted(damagedNames)}`
    );
  }
  if (imported) console.log(`${CREDIT}.`);
}
