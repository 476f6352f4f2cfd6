import { isRecordType } from '@logbook/core/records';
import type { Refusal } from '@logbook/core/sync';
import type { Version } from '@logbook/core/versions';
import { desc } from 'drizzle-orm';
import type { Db } from '@/db/connection.types';
import type { Writer } from '@/db/logbook';
import { notSyncedTable } from '@/db/schema/sync.schema';
import { inChunks } from '@/lib/utils/list.utils';

export const NOT_SYNCED_TOPIC = 'notSynced';

export type NotSynced = typeof notSyncedTable.$inferSelect;

/** Keeps a copy of entries that will not reach the server. A deletion or a switch is no entry. */
export async function setAside(
  tx: Writer,
  versions: Version[],
  reason: Refusal['reason']
) {
  const rows = versions
    .filter(({ type, record }) => isRecordType(type) && !record.deleted)
    .map(({ type, record }) => ({ type, record, reason }));
  for (const chunk of inChunks(rows, 250)) {
    await tx.db.insert(notSyncedTable).values(chunk);
    tx.touch(NOT_SYNCED_TOPIC);
  }
}

/** Newest first. */
export const listNotSynced = (db: Db, limit = -1) =>
  db
    .select()
    .from(notSyncedTable)
    .orderBy(desc(notSyncedTable.serial))
    .limit(limit);

export const countNotSynced = (db: Db) => db.$count(notSyncedTable);

export async function clearNotSynced(tx: Writer) {
  await tx.db.delete(notSyncedTable);
  tx.touch(NOT_SYNCED_TOPIC);
}
