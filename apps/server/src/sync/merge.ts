import { createHash } from 'node:crypto';
import type { Refusal } from '@logbook/core/sync';
import { isLater } from '@logbook/core/versions';
import type { Change } from './change';

const MAX_RECORD_SIZE = 100_000;
const CLOCK_TOLERANCE_MS = 60_000;

export type Row = {
  id: string;
  type: string;
  updatedAt: string;
  authorId: string | null;
  body: string;
};

/** What the merge needs to know of a record that is already there. */
export type Stored = Omit<Row, 'id' | 'body'> & {
  digest?: string;
  body?: string;
};

export interface Writer {
  userId: string;
  now: number;
  /** When the server last lost data, and which of the authors named by the changes exist. */
  loss?: { at: number; knownAuthors: Set<string> };
}

const digestOf = (body = '') => createHash('md5').update(body).digest('hex');

/** The token's account, except for an entry that devices are handing back after a loss. */
function firstAuthorOf({ record }: Change, { userId, loss }: Writer) {
  if (!loss || Date.parse(record.createdAt) > loss.at) return userId;
  const claimed = String(record.authorId);
  return loss.knownAuthors.has(claimed) ? claimed : null;
}

/** Decides what becomes of one scope's changes. It touches no database. */
export function mergeScope(
  scope: { ownerId: string; isLive: boolean },
  stored: Map<string, Stored>,
  changes: Change[],
  writer: Writer
) {
  const horizon = new Date(writer.now + CLOCK_TOLERANCE_MS).toISOString();
  const rows = new Map<string, Row>();
  const outcome = {
    isLive: scope.isLive,
    /** The stamp of the subject's deletion, if these changes delete it. */
    deletedAt: undefined as string | undefined,
    refused: [] as Refusal[],
    /** Stored records that the sender must be given again, having failed to change them. */
    repeat: [] as string[],
    /** True if the sender's own copies are exactly what is now stored. */
    isAsSent: true
  };

  function merge(change: Change): [Refusal['reason'], string] | undefined {
    const { type, record } = change;
    const { id, updatedAt } = record;
    const current: Stored | undefined = rows.get(id) ?? stored.get(id);
    const isSubject = type === 'Subject';

    if (isSubject && scope.ownerId !== writer.userId) {
      return [
        'forbidden',
        'Only the owner changes or deletes a baby or person.'
      ];
    }
    if (current && current.type !== type) {
      return ['invalid', 'The id belongs to a record of another type.'];
    }
    if (!isSubject && !outcome.isLive && !record.deleted) {
      return ['subject_deleted', 'The baby or person was deleted.'];
    }
    if (updatedAt > horizon) {
      return ['future_stamp', 'updatedAt is ahead of the server’s clock.'];
    }

    const authorId = current ? current.authorId : firstAuthorOf(change, writer);
    const { ownerId } = scope;
    const hasAuthor = 'subjectId' in record;
    const isAsSent =
      record.ownerId === ownerId &&
      (!hasAuthor || record.authorId === authorId);
    const body = JSON.stringify(
      isAsSent ? record : { ...record, ownerId, ...(hasAuthor && { authorId }) }
    );
    if (body.length > MAX_RECORD_SIZE) {
      return [
        'invalid',
        `The record is longer than ${MAX_RECORD_SIZE} characters.`
      ];
    }

    // A stored stamp beyond the horizon dates from a wrong server clock, and yields.
    if (current && current.updatedAt <= horizon && !isLater(record, current)) {
      const isRetry =
        digestOf(body) === (current.digest ?? digestOf(current.body));
      if (isRetry && !isAsSent) outcome.repeat.push(id);
      return isRetry ? undefined : ['conflict', 'A later version is stored.'];
    }

    rows.set(id, { id, type, updatedAt, authorId, body });
    outcome.isAsSent &&= isAsSent;
    if (isSubject && change.scope === id) {
      outcome.isLive = !record.deleted;
      outcome.deletedAt = record.deleted ? updatedAt : undefined;
    }
  }

  for (const change of changes) {
    const refusal = merge(change);
    if (!refusal) continue;
    const [reason, message] = refusal;
    outcome.refused.push({ index: change.index, reason, message });
    if (stored.has(change.record.id)) outcome.repeat.push(change.record.id);
  }
  return { ...outcome, rows: [...rows.values()] };
}
