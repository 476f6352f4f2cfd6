import { PAGE_RECORDS, PAGE_SIZE } from '@logbook/core/sync';
import type { Version } from '@logbook/core/versions';
import { sql } from 'drizzle-orm';
import type { Db } from '@/db/connection.types';
import type { Writer } from '@/db/logbook';
import { sessionTable, setLogTable } from '@/db/schema/records.schema';
import { groupBy } from '@/lib/utils/list.utils';

type Reader = Pick<Writer, 'db' | 'versionsOf'>;

interface Key {
  type: string;
  id: string;
}

const keyOf = (type: string, id: string) => `${type}/${id}`;

/** The versions as a table `listed` whose rows have `type`, `id` and `updatedAt`. */
const listed = (versions: Version[]) => sql`(
  select value ->> 0 as type, value ->> 1 as id, value ->> 2 as updatedAt
  from json_each(${JSON.stringify(versions.map(({ type, record }) => [type, record.id, record.updatedAt]))})
) as listed`;

// A workout stays on its device until it is finished.
const underWay = sql`select id from ${sessionTable} where status = 'active'`;
const isFree = sql`id not in (
  ${underWay} union all select id from ${setLogTable} where sessionId in (${underWay}))`;

export async function versionsAt({ versionsOf }: Reader, keys: Key[]) {
  const versions: Version[][] = [];
  for (const [type, group] of groupBy(keys, key => key.type)) {
    versions.push(
      await versionsOf(
        type,
        group.map(key => key.id)
      )
    );
  }
  return versions.flat();
}

/** The next page to upload. Subjects go first, since the server refuses logs without theirs. */
export async function nextPage(reader: Reader) {
  const resent = sql`select type, id from resend cross join ledger using (type, id) where unsent = 0`;
  const rows = await reader.db.values<[string, string]>(sql`
    select type, id from ledger where type = 'Subject' and unsent = 1
    union all ${resent} and resend.type = 'Subject'
    union all select type, id from ledger where unsent = 1 and type <> 'Subject' and ${isFree}
    union all ${resent} and resend.type <> 'Subject'
    limit ${PAGE_RECORDS}`);
  const versions = await versionsAt(
    reader,
    rows.map(([type, id]) => ({ type, id }))
  );

  let size = 0;
  return versions.filter(version => {
    const fits = size < PAGE_SIZE;
    size += JSON.stringify(version).length;
    return fits;
  });
}

export async function countWaiting(db: Db) {
  const [row] = await db.values<[number]>(sql`
    select (select count(*) from ledger where unsent = 1 and ${isFree})
      + (select count(*) from resend cross join ledger using (type, id) where unsent = 0)`);
  return row?.[0] ?? 0;
}

/** What this logbook holds under the keys of `versions`. */
export async function localStates(db: Db, versions: Version[]) {
  const rows = await db.values<
    [string, string, string, string, number, number, number]
  >(sql`
    select type, id, scope, ledger.updatedAt, unsent, resend.id is not null, ${isFree}
    from ${listed(versions)} cross join ledger using (type, id) left join resend using (type, id)`);
  const states = new Map(
    rows.map(([type, id, scope, updatedAt, unsent, resend, free]) => [
      keyOf(type, id),
      {
        scope,
        updatedAt,
        isUnsent: unsent === 1,
        isQueued: unsent + resend > 0,
        /** Part of a workout under way, so not sent until that is finished. */
        isHeld: free === 0
      }
    ])
  );
  return ({ type, record }: Version) => states.get(keyOf(type, record.id));
}

/** Takes versions off the queue. One that was edited meanwhile stays on it. */
export async function markAnswered(db: Db, versions: Version[]) {
  await db.run(sql`
    update ledger set unsent = 0 where rowid in (
      select ledger.rowid from ${listed(versions)} cross join ledger using (type, id, updatedAt))`);
  await db.run(
    sql`delete from resend where (type, id) in (select type, id from ${listed(versions)})`
  );
}

export async function queueEverythingAgain(db: Db) {
  await db.run(
    sql`insert or ignore into resend select type, id from ledger where unsent = 0`
  );
  await db.run(sql`update scopes set cursor = null`);
}
