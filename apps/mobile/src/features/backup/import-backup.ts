import { isLater, stampAfter, type Version } from '@logbook/core/versions';
import type { Db } from '@/db/connection.types';
import type { Logbook, Writer } from '@/db/logbook';
import { subjectTable } from '@/db/schema/records.schema';
import { groupBy, inChunks } from '@/lib/utils/list.utils';
import type { Registry } from '@/sections/section.types';
import { readKeeper } from '@/sync/keeper.repository';
import { listScopes } from '@/sync/scope.repository';
import type { Backup, OnProgress } from './backup-format';
import { fitRecords } from './fit-records';
import { followUp, withFollowUp } from './follow-up';
import { isEmpty } from './holdings.repository';

const BATCH = 2000;

/** What an import would work from. It changes nothing. */
export async function planImport(db: Db, registry: Registry, backup: Backup) {
  const keeper = await readKeeper(db);
  const joined = (await listScopes(db)).filter(({ isJoined }) => isJoined);
  const into = {
    userId: keeper?.userId ?? null,
    subjects: await db.select().from(subjectTable),
    joined: new Set(joined.map(({ scope }) => scope))
  };
  return {
    ...fitRecords(backup.versions, into, registry),
    isRestore: await isEmpty(db),
    now: Date.now() + (keeper?.clockOffsetMs ?? 0)
  };
}

/** Those of one type's versions that are missing here, deleted here, or later than the one here. */
async function newsAmong(
  tx: Writer,
  type: string,
  batch: Version[],
  now: number
) {
  const ids = batch.map(({ record }) => record.id);
  const stored = new Map(
    (await tx.versionsOf(type, ids)).map(here => [here.record.id, here])
  );

  return batch.flatMap(version => {
    const { record, scope } = version;
    const here = stored.get(record.id);
    if (!here) return version;
    if (here.scope !== scope) return [];
    if (isLater(record, here.record)) return version;
    if (!here.record.deleted) return [];
    // It has to outlast its deletion on other devices too.
    const updatedAt = stampAfter(now, here.record.updatedAt);
    return { ...version, record: { ...record, updatedAt } };
  });
}

/** Merges a backup into the logbook, all or not at all. Returns the versions that it stored. */
export const importBackup = (
  logbook: Logbook,
  registry: Registry,
  backup: Backup,
  onProgress?: OnProgress
) =>
  withFollowUp(logbook, registry, async tx => {
    const { versions, isRestore, now } = await planImport(
      tx.db,
      registry,
      backup
    );
    if (isRestore) {
      const needsRecords = versions.length > 0;
      followUp.set({ restore: backup.settings, needsRecords });
    }

    const stored: Version[][] = [];
    let done = 0;
    for (const [type, group] of groupBy(versions, version => version.type)) {
      for (const batch of inChunks(group, BATCH)) {
        const news = await newsAmong(tx, type, batch, now);
        await tx.store(news, { unsent: true, backdated: isRestore });
        stored.push(news);
        onProgress?.((done += batch.length) / versions.length);
      }
    }
    return stored.flat();
  });
