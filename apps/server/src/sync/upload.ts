import type { User } from '@logbook/core/accounts';
import { idField } from '@logbook/core/fields';
import type { Refusal } from '@logbook/core/sync';
import { ACCOUNT_SCOPE } from '@logbook/core/versions';
import { inArray } from 'drizzle-orm';
import { users } from '../auth/auth.schema';
import type { Database } from '../db/database';
import { meanwhile } from '../db/meanwhile';
import { endSharesOf, isMember } from '../shares/share.repository';
import { refuseAll, type Change } from './change';
import { mergeScope, type Row, type Writer } from './merge';
import {
  deleteLogs,
  findStored,
  repeatRecords,
  storeRows
} from './record.repository';
import { addAuthors, lockScopes, type Scope } from './scope.repository';

export interface Upload {
  userId: string;
  lostAt: Date | null;
  groups: { scope: Scope & { authors: User[] }; changes: Change[] }[];
  /** The device's positions. One moves past the device's own writes if nothing else lies between. */
  positions: Map<string, number>;
}

/**
 * Stores a page in one transaction. Returns what it refused, and whether the
 * scopes now hold anything that the sender does not know.
 */
export async function upload(db: Database, request: Upload) {
  const { userId, groups, positions } = request;
  const writer = {
    userId,
    now: Date.now(),
    loss: await describeLoss(db, request)
  };

  return db.transaction(async tx => {
    const locked = await lockScopes(
      tx,
      groups.map(({ scope }) => scope.id)
    );
    const refused: Refusal[] = [];
    let hasNews = false;

    for (const {
      scope: { id, name, authors },
      changes
    } of groups) {
      const scope = locked.find(scope => scope.id === id);
      // Asked again under the lock, so that nothing slips in after a revocation.
      if (
        !scope ||
        (scope.ownerId !== userId && !(await isMember(tx, id, userId)))
      ) {
        refused.push(...refuseAll(changes));
        hasNews = true;
        continue;
      }
      const outcome = await writeScope(tx, scope, changes, writer);
      refused.push(...outcome.refused);
      const newcomers =
        name === ACCOUNT_SCOPE ? [] : newAuthors(outcome.rows, authors);
      if (newcomers.length) await addAuthors(tx, id, newcomers);

      const isInStep =
        outcome.isAsSent && (positions.get(name) ?? 0) === scope.counter;
      if (isInStep) positions.set(name, scope.counter + outcome.rows.length);
      hasNews ||= !isInStep || outcome.hasReissued || newcomers.length > 0;
    }
    return { refused, hasNews };
  });
}

async function writeScope(
  tx: Database,
  scope: Scope,
  changes: Change[],
  writer: Writer
) {
  const ids = changes.map(({ record }) => record.id);
  // Most pages hold only new records, so that case is merged while the database checks it.
  const [stored, ifAllNew] = await Promise.all([
    findStored(tx, scope.id, ids),
    meanwhile(() => mergeScope(scope, new Map(), changes, writer))
  ]);
  const outcome = stored.size
    ? mergeScope(scope, stored, changes, writer)
    : ifAllNew;
  const { rows, isLive, repeat, deletedAt } = outcome;

  if (rows.length) {
    await storeRows(tx, { ...scope, isLive }, rows, stored.size === 0);
  }
  if (repeat.length) await repeatRecords(tx, scope.id, repeat);
  if (deletedAt) {
    await deleteLogs(tx, scope, deletedAt);
    await endSharesOf(tx, scope.id);
  }
  return { ...outcome, hasReissued: repeat.length > 0 || !!deletedAt };
}

function newAuthors(rows: Row[], known: User[]) {
  const ids = new Set(rows.flatMap(row => row.authorId ?? []));
  return [...ids].filter(id => !known.some(author => author.id === id));
}

async function describeLoss(db: Database, { lostAt, groups }: Upload) {
  if (!lostAt) return undefined;
  const claimed = new Set(
    groups.flatMap(({ changes }) =>
      changes.map(({ record }) => record.authorId)
    )
  );
  const ids = [...claimed].flatMap(id => idField.safeParse(id).data ?? []);
  const known = await db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, ids));
  return {
    at: lostAt.getTime(),
    knownAuthors: new Set(known.map(({ id }) => id))
  };
}
