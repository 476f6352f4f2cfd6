import { fitsScope, type Refusal } from '@logbook/core/sync';
import {
  createRecordParser,
  isTooDeep,
  MAX_DEPTH,
  TYPE_NAME,
  type Version
} from '@logbook/core/versions';
import * as z from 'zod';

/** A valid record of a request, and its place there. */
export interface Change extends Version {
  index: number;
}

// Compiled schemas check a page in half the time.
const parseRecord = createRecordParser(z.compile);
const envelopeSchema = z.compile(
  z.object({
    type: z.string().regex(TYPE_NAME),
    scope: z.string().regex(/^(account|[0-9a-f-]{36})$/),
    record: z.unknown()
  })
);

const describe = ({ issues }: z.ZodError) =>
  issues
    .slice(0, 3)
    .map(({ path, message }) => `${path.join('.') || 'record'}: ${message}`)
    .join('; ');

/** The version that a request's item holds, or what is wrong with it. */
function readVersion(item: unknown): Version | string {
  const envelope = envelopeSchema.safeParse(item);
  if (envelope.error) return describe(envelope.error);
  const { type, scope, record } = envelope.data;
  if (isTooDeep(record)) return `The record nests deeper than ${MAX_DEPTH}.`;

  const parsed = parseRecord(type, record);
  if (parsed.error) return describe(parsed.error);
  const version = { type, scope, record: parsed.data };
  return fitsScope(version)
    ? version
    : 'The record does not belong in this scope.';
}

/** Validates a request's changes, and groups the good ones by scope. */
export function sortChanges(items: unknown[]) {
  const byScope = new Map<string, Change[]>();
  const refused: Refusal[] = [];
  items.forEach((item, index) => {
    const version = readVersion(item);
    if (typeof version === 'string') {
      refused.push({ index, reason: 'invalid', message: version });
      return;
    }
    const group = byScope.get(version.scope) ?? [];
    byScope.set(version.scope, group);
    // The subject goes first, because it decides whether its logs are taken.
    group[version.type === 'Subject' ? 'unshift' : 'push']({
      index,
      ...version
    });
  });
  return { byScope, refused };
}

export const refuseAll = (changes: Change[]): Refusal[] =>
  changes.map(({ index }) => ({
    index,
    reason: 'no_access',
    message: 'This account has no such baby or person.'
  }));

/** Whether these changes start a scope of the account's own. A copy of someone else's subject does not. */
export const startsScope = ([first]: Change[], userId: string) =>
  first?.type === 'Subject' && (first.record.ownerId ?? userId) === userId;
