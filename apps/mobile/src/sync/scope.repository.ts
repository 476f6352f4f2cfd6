import type { ScopeState } from '@logbook/core/sync';
import { and, eq } from 'drizzle-orm';
import type { Db } from '@/db/connection.types';
import type { Writer } from '@/db/logbook';
import { ledgerTable } from '@/db/schema/ledger.schema';
import { scopeTable, unreadableTable } from '@/db/schema/sync.schema';
import { setAside } from './not-synced.repository';
import { versionsAt } from './queue.repository';

/** Announced when sync changes its own tables. */
export const SYNC_TOPIC = 'sync';

export type KnownScope = typeof scopeTable.$inferSelect;

export const listScopes = (db: Db) => db.select().from(scopeTable);

export async function findScope(db: Db, scope: string) {
  const [known] = await db
    .select()
    .from(scopeTable)
    .where(eq(scopeTable.scope, scope));
  return known ?? null;
}

/** Other people's subjects of which this logbook holds a record of `type`. */
export const joinedScopesWith = (db: Db, type: string) =>
  db
    .selectDistinct({ scope: scopeTable.scope })
    .from(scopeTable)
    .innerJoin(ledgerTable, eq(ledgerTable.scope, scopeTable.scope))
    .where(and(eq(scopeTable.isJoined, true), eq(ledgerTable.type, type)));

export async function saveScope(
  db: Db,
  { isComplete, ...state }: ScopeState,
  userId: string
) {
  const row = {
    ...state,
    isJoined: state.owner.id !== userId,
    ...(isComplete && { isCaughtUp: true })
  };
  await db
    .insert(scopeTable)
    .values(row)
    .onConflictDoUpdate({ target: scopeTable.scope, set: row });
}

export const removeScope = (db: Db, scope: string) =>
  db.delete(scopeTable).where(eq(scopeTable.scope, scope));

/**
 * Takes a subject off this device, and sets aside what was unsent. After the
 * server has lost data, that includes all that `doubtedAuthor` wrote.
 */
export async function emptyScope(
  tx: Writer,
  scope: string,
  doubtedAuthor?: string
) {
  const { type, id, unsent } = ledgerTable;
  const keys = await tx.db
    .select({ type, id, unsent })
    .from(ledgerTable)
    .where(
      and(
        eq(ledgerTable.scope, scope),
        doubtedAuthor ? undefined : eq(unsent, true)
      )
    );
  const unsentIds = new Set(keys.filter(key => key.unsent).map(key => key.id));
  const versions = (await versionsAt(tx, keys)).filter(
    ({ record }) =>
      unsentIds.has(record.id) || record.authorId === doubtedAuthor
  );
  await setAside(tx, versions, 'no_access');
  await tx.forget(scope);
  await tx.db.delete(unreadableTable).where(eq(unreadableTable.scope, scope));
  tx.touch(SYNC_TOPIC);
}

/** Announced when a subject is left, which the server has to hear of. */
export const LEAVING_TOPIC = 'leaving';

/** Leaves someone else's subject at once, also offline. */
export async function leaveScope(tx: Writer, scope: string) {
  await emptyScope(tx, scope);
  await tx.db
    .update(scopeTable)
    .set({ isLeaving: true })
    .where(eq(scopeTable.scope, scope));
  tx.touch(LEAVING_TOPIC);
}
