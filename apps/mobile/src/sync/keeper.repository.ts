import { eq, sql } from 'drizzle-orm';
import type { Db } from '@/db/connection.types';
import type { Logbook, Writer } from '@/db/logbook';
import { keeperTable, ledgerTable } from '@/db/schema/ledger.schema';
import { resendTable, scopeTable } from '@/db/schema/sync.schema';
import { tableCodecs } from '@/db/table-codec';
import { NOT_SYNCED_TOPIC } from './not-synced.repository';
import { emptyScope, listScopes, SYNC_TOPIC } from './scope.repository';

export async function readKeeper(db: Db) {
  const [keeper] = await db.select().from(keeperTable);
  return keeper ?? null;
}

/** Gives all but other people's subjects to `userId`, to be uploaded afresh. No stamp changes. */
async function handOver(tx: Writer, userId: string | null) {
  const isOwn = sql`scope not in (select scope from scopes where isJoined)`;
  for (const [type, { table, fields }] of tableCodecs) {
    await tx.db.run(sql`
      update ${sql.raw(table)}
      set ownerId = ${userId} ${fields.has('authorId') ? sql`, authorId = ${userId}` : undefined}
      where id not in (select id from ledger where type = ${type} and not ${isOwn})`);
    tx.touch(type);
  }
  await tx.db.run(sql`
    update ledger set unsent = 1, rest = json_replace(rest, '$.ownerId', ${userId}) where ${isOwn}`);
  await tx.db.delete(scopeTable).where(eq(scopeTable.isJoined, false));
  await tx.db.delete(resendTable);
  await tx.db.delete(keeperTable);
  if (userId)
    await tx.db.insert(keeperTable).values({ userId, clockOffsetMs: 0 });
  tx.touch(SYNC_TOPIC);
}

/** Makes the logbook this account's, in one transaction, unless it is already. */
export const claimLogbook = (logbook: Logbook, userId: string) =>
  logbook.write(async tx => {
    const keeper = await readKeeper(tx.db);
    if (keeper?.userId === userId) return;
    // A deletion made with no account would strike the account's record of that id.
    if (!keeper)
      await tx.db.delete(ledgerTable).where(eq(ledgerTable.deleted, true));
    await handOver(tx, userId);
  });

/** Makes a deleted account's logbook a signed-out one, less other people's subjects. */
export async function releaseLogbook(tx: Writer) {
  for (const { scope, isJoined } of await listScopes(tx.db)) {
    if (isJoined) await emptyScope(tx, scope);
  }
  await tx.db.delete(scopeTable);
  await handOver(tx, null);
}

/** Empties every table, and leaves no deletion to sync. */
export async function wipeLogbook(tx: Writer) {
  const tables = await tx.db.values<[string]>(
    sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'`
  );
  for (const [name] of tables)
    await tx.db.run(sql`delete from ${sql.identifier(name)}`);
  for (const topic of [...tableCodecs.keys(), SYNC_TOPIC, NOT_SYNCED_TOPIC])
    tx.touch(topic);
}
