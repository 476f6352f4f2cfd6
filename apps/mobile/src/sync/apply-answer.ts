import type { Refusal, SyncResponse } from '@logbook/core/sync';
import { stampAfter, type Version } from '@logbook/core/versions';
import type { Writer } from '@/db/logbook';
import { groupBy } from '@/lib/utils/list.utils';
import { storeDownloads } from './downloads';
import { setAside } from './not-synced.repository';
import {
  localStates,
  markAnswered,
  queueEverythingAgain
} from './queue.repository';
import {
  emptyScope,
  listScopes,
  removeScope,
  saveScope,
  SYNC_TOPIC
} from './scope.repository';

interface Exchange {
  userId: string;
  sent: Version[];
  answer: SyncResponse;
  /** The time by the server's clock. */
  now: number;
}

/** Applies one answer, so that a page and its cursors are committed together. */
export async function applyAnswer(tx: Writer, exchange: Exchange) {
  const { userId, answer } = exchange;
  const leaving = (await listScopes(tx.db)).filter(known => known.isLeaving);
  const isWanted = ({ scope }: { scope: string }) =>
    !leaving.some(known => known.scope === scope);

  for (const scope of answer.ended) {
    await emptyScope(tx, scope, answer.resend ? userId : undefined);
    await removeScope(tx.db, scope);
  }
  if (answer.resend) await queueEverythingAgain(tx.db);
  else await settleSent(tx, exchange);

  const known = await listScopes(tx.db);
  for (const [scope, changes] of groupBy(
    answer.changes.filter(isWanted),
    change => change.scope
  )) {
    const isNews = known.some(row => row.scope === scope && row.isCaughtUp);
    await storeDownloads(tx, changes, { backdated: !isNews });
  }
  for (const state of answer.scopes.filter(isWanted))
    await saveScope(tx.db, state, userId);
  tx.touch(SYNC_TOPIC);
}

async function settleSent(tx: Writer, { sent, answer, now }: Exchange) {
  if (!sent.length) return;
  const localOf = await localStates(tx.db, sent);
  const reasons = new Map(
    answer.refused.map(({ index, reason }) => [sent[index], reason])
  );
  const isCurrent = (version: Version) =>
    localOf(version)?.updatedAt === version.record.updatedAt;
  const refused = groupBy(sent.filter(isCurrent), version =>
    reasons.get(version)
  );
  const having = (reason: Refusal['reason']) => refused.get(reason) ?? [];

  // Logs that were refused only because their subject's stamp was go again with it.
  const early = having('future_stamp');
  const waits = ({ scope }: Version) =>
    early.some(
      version => version.type === 'Subject' && version.scope === scope
    );
  await markAnswered(
    tx.db,
    sent.filter(version => !waits(version))
  );

  for (const [reason, versions] of refused) {
    if (!reason || reason === 'future_stamp') continue;
    const lost = versions.filter(
      version => !waits(version) && localOf(version)?.isUnsent
    );
    await setAside(tx, lost, reason);
  }

  const updatedAt = stampAfter(now);
  const restamped = early.map(version => {
    const { record } = version;
    const createdAt =
      record.createdAt < updatedAt ? record.createdAt : updatedAt;
    return { ...version, record: { ...record, createdAt, updatedAt } };
  });
  await tx.store(restamped, { unsent: true });

  const orphans = having('subject_deleted').filter(version => !waits(version));
  await tx.store(orphans.map(blanked), { unsent: false });
}

function blanked(version: Version): Version {
  const { id, createdAt, updatedAt, ownerId } = version.record;
  return {
    ...version,
    record: { id, createdAt, updatedAt, ownerId, deleted: true }
  };
}
