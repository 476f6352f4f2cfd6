import { dayOf } from '@logbook/core/days';
import { and, eq, getTableColumns, gt, inArray, ne, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Db } from '@/db/connection.types';
import { ledgerTable } from '@/db/schema/ledger.schema';
import { recordTables } from '@/db/schema/records.schema';
import type { KeptRecords } from './section.types';

function columnOf({ type }: KeptRecords, field: string) {
  const columns: Record<string, SQLiteColumn> = getTableColumns(
    recordTables[type]
  );
  const column = columns[field];
  if (!column) throw new Error(`${type} has no field ${field}`);
  return column;
}

/** The condition for rows whose fields equal `match`: by default, all that `kept` covers. */
export const whereKept = (
  kept: KeptRecords,
  match: object = { ...kept.match }
) =>
  and(
    ...Object.entries(match).map(([field, value]) =>
      eq(columnOf(kept, field), value)
    ),
    ...Object.entries(kept.except ?? {}).map(([field, value]) =>
      ne(columnOf(kept, field), value)
    )
  );

const whereEntry = (kept: KeptRecords) =>
  whereKept(kept, { ...kept.match, ...kept.entry?.match });

/** How many records there are: entries, and all that goes with them. */
export async function countKept(db: Db, records: KeptRecords[]) {
  let count = 0;
  for (const kept of records)
    count += await db.$count(recordTables[kept.type], whereKept(kept));
  return count;
}

/** How many entries there are, and the day of the last. It reads no content. */
export async function summariseKept(db: Db, records: KeptRecords[]) {
  let count = 0;
  let lastDay: string | null = null;

  for (const kept of records) {
    if (!kept.entry) continue;
    const table = recordTables[kept.type];
    const where = whereEntry(kept);
    // Asked apart, SQLite answers each from an index without visiting the rows.
    const latest = db
      .select({ at: sql`max(${columnOf(kept, kept.entry.date)})` })
      .from(table)
      .where(where);
    const [row] = await db.values<[number, string | null]>(
      sql`select ${db.$count(table, where)}, ${latest}`
    );
    count += row?.[0] ?? 0;
    const day = row?.[1] ? dayOf(row[1]) : null;
    if (day && day > (lastDay ?? '')) lastDay = day;
  }
  return { count, lastDay };
}

/** How many entries have reached this device since a moment, less those that `without` covers. */
export async function countArrivals(
  db: Db,
  records: KeptRecords[],
  since: number,
  without: KeptRecords[]
) {
  let count = 0;
  for (const kept of records.filter(({ entry }) => entry)) {
    const table = recordTables[kept.type];
    const arrivals = db
      .select({ id: ledgerTable.id })
      .from(ledgerTable)
      .where(
        and(eq(ledgerTable.type, kept.type), gt(ledgerTable.arrivedAt, since))
      );
    const others = without
      .filter(({ type }) => type === kept.type)
      .map(other => sql`not (${whereKept(other) ?? sql`true`})`);
    count += await db.$count(
      table,
      and(inArray(table.id, arrivals), whereEntry(kept), ...others)
    );
  }
  return count;
}
