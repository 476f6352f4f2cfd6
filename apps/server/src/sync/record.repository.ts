import { PAGE_RECORDS, PAGE_SIZE } from '@logbook/core/sync';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Row, Stored } from './merge';
import type { Scope } from './scope.repository';
import { records, scopes } from './sync.schema';

// One parameter for a whole column is several times faster than one for each value.
// JSON never holds a raw line break, and nor does any other value here.
const column = (values: unknown[], type: string) =>
  sql`string_to_array(${values.join('\n')}, chr(10), 'null')::${sql.raw(type)}[]`;

export async function findStored(tx: Database, scopeId: number, ids: string[]) {
  // A lateral join keeps to the primary key even before a new table has statistics.
  const { rows } = await tx.execute<Stored & Record<'id', string>>(sql`
    select found.* from unnest(${column(ids, 'uuid')}) as wanted (id), lateral (
      select id, type, updated_at as "updatedAt", author_id as "authorId", md5(body) as digest
      from ${records} where scope_id = ${scopeId} and id = wanted.id limit 1
    ) as found`);
  return new Map<string, Stored>(rows.map(row => [row.id, row]));
}

// Left out where it cannot apply, since it costs every row a second look at the index.
const replaceStored = sql`on conflict (scope_id, id) do update
  set position = excluded.position, updated_at = excluded.updated_at, body = excluded.body`;

/** Stores rows at the positions that follow `counter`, and with them the scope's new state. */
export const storeRows = (
  tx: Database,
  { id, counter, isLive }: Scope,
  rows: Row[],
  areAllNew: boolean
) => {
  const values = (key: keyof Row, type: string) =>
    column(
      rows.map(row => row[key] ?? 'null'),
      type
    );
  return tx.execute(sql`
    with raised as (
      update ${scopes} set counter = ${counter + rows.length}, is_live = ${isLive} where id = ${id}
    )
    insert into ${records} (scope_id, position, id, type, updated_at, author_id, body)
    select ${id}, ${counter}::bigint + place, id, type, updated_at, author_id, body
    from unnest(
      ${values('id', 'uuid')}, ${values('type', 'text')}, ${values('updatedAt', 'text')},
      ${values('authorId', 'uuid')}, ${values('body', 'text')}
    ) with ordinality as page (id, type, updated_at, author_id, body, place)
    ${areAllNew ? undefined : replaceStored}`);
};

/** Moves records to the end of a locked scope, changed by `set`, so that every device gets them again. */
const reissue = (tx: Database, scopeId: number, which: SQL, ...set: SQL[]) =>
  tx.execute(sql`
    with moved as (
      update ${records}
      set ${sql.join([sql`position = picked.position`, ...set], sql`, `)}
      from (
        select id, row_number() over (order by position)
          + (select counter from ${scopes} where id = ${scopeId}) as position
        from ${records} where ${and(eq(records.scopeId, scopeId), which)}
      ) as picked
      where scope_id = ${scopeId} and records.id = picked.id
      returning 1
    )
    update ${scopes} set counter = counter + (select count(*) from moved) where id = ${scopeId}`);

export const repeatRecords = (tx: Database, scopeId: number, ids: string[]) =>
  reissue(tx, scopeId, sql`id = any(${column(ids, 'uuid')})`);

// Quotes inside users' text are escaped, so this matches the field and nothing else.
export const removeAuthor = (tx: Database, scopeId: number, userId: string) =>
  reissue(
    tx,
    scopeId,
    eq(records.authorId, userId),
    sql`author_id = null`,
    sql`body = replace(body, ${`"authorId":"${userId}"`}, '"authorId":null')`
  );

/** Turns every log of a subject into a tombstone that is later than the log. */
export function deleteLogs(tx: Database, scope: Scope, deletedAt: string) {
  const stamp = sql`to_char(
    greatest(${deletedAt}::timestamp, updated_at::timestamp + interval '1 millisecond'),
    'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  return reissue(
    tx,
    scope.id,
    sql`type <> 'Subject'`,
    sql`updated_at = ${stamp}`,
    sql`body = format(
      '{"id":"%s","createdAt":"%2$s","updatedAt":"%2$s","ownerId":"%3$s","deleted":true}',
      records.id, ${stamp}, ${scope.ownerId}::text)`
  );
}

export interface Room {
  count: number;
  size: number;
}

export const wholePage = (): Room => ({ count: PAGE_RECORDS, size: PAGE_SIZE });

/** The changes after `position` that fit in `room`, as JSON without the array's brackets. */
export async function readChanges(
  db: Database,
  scope: Scope,
  position: number,
  room: Room
) {
  const { rows } = await db.execute<{
    json: string | null;
    count: number;
    last: string;
  }>(sql`
    select count(*)::int as count, max(position)::text as last, string_agg(
      '{"type":"' || type || ${`","scope":"${scope.name}","record":`}::text || body || '}', ','
    ) as json
    from (
      select *, sum(octet_length(body)) over (order by position rows unbounded preceding)
        - octet_length(body) as size_before
      from (
        select position, type, body from ${records}
        where scope_id = ${scope.id} and position > ${position}
        order by position limit ${room.count}
      ) as next
    ) as sized
    where size_before < ${room.size}`);
  const [page] = rows;
  return page?.json
    ? { json: page.json, count: page.count, last: Number(page.last) }
    : undefined;
}
