import type { RecordType } from '@logbook/core/records';
import { eq, type SQL } from 'drizzle-orm';
import type { Db } from './connection.types';
import { recordTables, type Row } from './schema/records.schema';

export async function findRecord<Type extends RecordType>(
  db: Db,
  type: Type,
  id: string
) {
  const table = recordTables[type as RecordType];
  const [row] = await db.select().from(table).where(eq(table.id, id));
  return (row ?? null) as Row<Type> | null;
}

export async function idsWhere(db: Db, type: RecordType, condition?: SQL) {
  const table = recordTables[type];
  const rows = await db.select({ id: table.id }).from(table).where(condition);
  return rows.map(row => row.id);
}
