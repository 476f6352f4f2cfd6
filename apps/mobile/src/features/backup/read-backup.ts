import { instantField } from '@logbook/core/fields';
import { fitsScope } from '@logbook/core/sync';
import {
  ACCOUNT_SCOPE,
  isTooDeep,
  MAX_DEPTH,
  parseRecord,
  scopeOf,
  TYPE_NAME,
  type Version
} from '@logbook/core/versions';
import * as z from 'zod';
import { t } from '@/i18n';
import type { PickedFile } from '@/lib/platform/files';
import { LAYOUT_TYPES } from '@/sync/layout-sync';
import {
  carriedSettingsSchema,
  FORMAT,
  FORMAT_VERSION,
  LARGEST_FILE_MB,
  type Backup,
  type OnProgress
} from './backup-format';

/** Shares live on the server, and settings outside the database. */
const NOT_LOGGED = ['Settings', 'Share', ...LAYOUT_TYPES];
const RECORDS_BETWEEN_FRAMES = 2000;
const QUOTED_LENGTH = 40;

const objectSchema = z.record(z.string(), z.unknown());
const nextFrame = () => new Promise(resolve => setTimeout(resolve));
const quoted = (text: string) => text.slice(0, QUOTED_LENGTH);

function parseJson(text: string): unknown {
  const json = text.trimStart(); // A byte-order mark counts as white space.
  if (!json) throw new Error(t('backup.bad.empty'));
  // A decoder leaves U+FFFD for bytes that are not UTF-8, and UTF-16 has a NUL beside each letter.
  const isMisencoded = /[\0\ufffd]/.test(json);
  let parsed: unknown;
  try {
    parsed = JSON.parse(json);
  } catch {
    if (/^\ufffd*\0?\{\0/.test(json)) throw new Error(t('backup.bad.encoding'));
    throw new Error(t(`backup.bad.${json[0] === '{' ? 'broken' : 'foreign'}`));
  }
  if (isMisencoded) throw new Error(t('backup.bad.encoding'));
  return parsed;
}

function openEnvelope(json: unknown) {
  const file = objectSchema.safeParse(json).data;
  if (file?.format !== FORMAT) throw new Error(t('backup.bad.foreign'));

  const version = z.int().min(1).safeParse(file.version).data;
  if (!version) throw new Error(t('backup.bad.lacks', { field: 'version' }));
  if (version > FORMAT_VERSION)
    throw new Error(t('backup.bad.newer', { version }));

  const records = objectSchema.safeParse(file.records).data;
  if (!records) throw new Error(t('backup.bad.lacks', { field: 'records' }));

  return {
    records,
    exportedAt: instantField.safeParse(file.exportedAt).data ?? null,
    settings: carriedSettingsSchema
      .catch({})
      .parse(file.settings ?? [records.Settings].flat()[0])
  };
}

function listsOf(records: Record<string, unknown>) {
  return Object.entries(records)
    .filter(([type, list]) => list !== null && !NOT_LOGGED.includes(type))
    .map(([type, list]): [string, unknown[]] => {
      if (TYPE_NAME.test(type) && Array.isArray(list)) return [type, list];
      const cause = Array.isArray(list) ? 'typeName' : 'notList';
      throw new Error(t(`backup.bad.${cause}`, { type: quoted(type) }));
    });
}

function invalid(type: string, index: number, value: unknown, cause: string) {
  const id = z.object({ id: z.string() }).safeParse(value).data?.id;
  const record = `${type} ${index + 1}${id ? ` (${quoted(id)})` : ''}`;
  return new Error(t('backup.bad.record', { record, cause }));
}

function readVersion(type: string, index: number, value: unknown): Version {
  if (isTooDeep(value)) {
    const cause = t('backup.bad.tooDeep', { limit: MAX_DEPTH });
    throw invalid(type, index, value, cause);
  }
  const { data: record, error } = parseRecord(type, value);
  if (error) {
    const [issue] = error.issues;
    const cause = [issue?.path.join('.'), issue?.message].filter(Boolean);
    throw invalid(type, index, value, cause.join(': '));
  }
  const version = { type, scope: scopeOf(type, record), record };
  return fitsScope(version) ? version : { ...version, scope: ACCOUNT_SCOPE };
}

/** Checks a whole file, and throws an error that tells the user what is wrong with it. */
export async function readBackup(
  file: Pick<PickedFile, 'size' | 'text'>,
  onProgress?: OnProgress
): Promise<Backup> {
  if (file.size > LARGEST_FILE_MB * 1e6)
    throw new Error(t('backup.bad.tooLarge', { limit: LARGEST_FILE_MB }));

  const { records, ...rest } = openEnvelope(parseJson(await file.text()));
  const lists = listsOf(records);
  const total = lists.reduce((sum, [, list]) => sum + list.length, 0);
  const versions: Version[] = [];
  let read = 0;

  for (const [type, list] of lists) {
    for (const [index, value] of list.entries()) {
      if (read++ % RECORDS_BETWEEN_FRAMES === 0) {
        onProgress?.(read / total);
        await nextFrame();
      }
      const version = readVersion(type, index, value);
      // An import never deletes.
      if (!version.record.deleted) versions.push(version);
    }
  }
  return { ...rest, versions };
}
