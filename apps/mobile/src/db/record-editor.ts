import type { FieldsOf, RecordOf, RecordType } from '@logbook/core/records';
import {
  ACCOUNT_SCOPE,
  parseRecord,
  scopeOf,
  stampAfter,
  type Version
} from '@logbook/core/versions';
import { randomUUID } from 'expo-crypto';
import { groupBy } from '@/lib/utils/list.utils';
import type { RunSql } from './connection.types';
import { tableCodecs } from './table-codec';
import { createVersionReader } from './version-reader';

export class RecordGoneError extends Error {}

/** Edits made on this device: each is validated, stamped, and handed to `store`. */
export function createRecordEditor(
  run: RunSql,
  store: (versions: Version[]) => Promise<void>
) {
  const { versionsOf } = createVersionReader(run);

  async function readKeeper() {
    const [row] = await run('select userId, clockOffsetMs from keeper');
    return {
      userId: row?.[0] ?? null,
      now: Date.now() + Number(row?.[1] ?? 0)
    };
  }

  async function storedById(type: string, ids: readonly string[]) {
    const stored = ids.length ? await versionsOf(type, ids) : [];
    return new Map(stored.map(version => [version.record.id, version]));
  }

  async function put(
    type: string,
    changes: readonly { id?: string }[],
    stored: Map<string, Version>
  ) {
    const { userId, now } = await readKeeper();
    const firstStamps = {
      createdAt: stampAfter(now),
      ownerId: userId,
      ...(tableCodecs.get(type)?.fields.has('authorId') && { authorId: userId })
    };

    const versions = changes.map((change): Version => {
      const id = change.id ?? randomUUID();
      const previous = stored.get(id);
      const parsed = parseRecord(type, {
        ...firstStamps,
        ...(!previous?.record.deleted && previous?.record),
        deleted: false,
        ...change,
        id,
        updatedAt: stampAfter(now, previous?.record.updatedAt)
      });
      if (!parsed.success) throw parsed.error;

      const record = parsed.data;
      const scope =
        previous && record.deleted ? previous.scope : scopeOf(type, record);
      if (previous && previous.scope !== scope) {
        throw new Error(`A ${type} cannot move to another subject`);
      }
      return { type, scope, record };
    });
    await store(versions);
    return versions.map(version => version.record);
  }

  /** Creates records, or changes those whose id exists. Fields left out keep their value. */
  async function saveAll<Type extends RecordType>(
    type: Type,
    items: readonly FieldsOf<Type>[]
  ) {
    const ids = items.flatMap(item => item.id ?? []);
    const saved = await put(type, items, await storedById(type, ids));
    return saved as unknown as RecordOf<Type>[];
  }

  return {
    saveAll,

    save: async <Type extends RecordType>(type: Type, fields: FieldsOf<Type>) =>
      (await saveAll(type, [fields]))[0] as RecordOf<Type>,

    /** Changes some fields of a live record. */
    async update<Type extends RecordType>(
      type: Type,
      id: string,
      fields: Partial<FieldsOf<Type>>
    ) {
      const stored = await storedById(type, [id]);
      if (stored.get(id)?.record.deleted !== false) throw new RecordGoneError();
      const [saved] = await put(type, [{ ...fields, id }], stored);
      return saved as unknown as RecordOf<Type>;
    },

    /** Deletes records, and returns what `restore` needs to bring them back. */
    async remove(type: string, ids: readonly string[]) {
      const stored = await storedById(type, ids);
      const live = [...stored.values()].filter(({ record }) => !record.deleted);
      const deletions = live.map(({ record }) => ({
        id: record.id,
        deleted: true
      }));
      await put(type, deletions, stored);
      return live;
    },

    /** Brings deleted records back as they were, stamped later than their deletion. */
    async restore(versions: readonly Version[]) {
      for (const [type, group] of groupBy(versions, version => version.type)) {
        const records = group.map(version => version.record);
        const ids = records.map(record => record.id);
        await put(type, records, await storedById(type, ids));
      }
      // A share may have ended since, which would leave its logs with no subject.
      const scopes = new Set(versions.map(version => version.scope));
      scopes.delete(ACCOUNT_SCOPE);
      const subjects = await versionsOf('Subject', [...scopes]);
      if (
        subjects.filter(({ record }) => !record.deleted).length < scopes.size
      ) {
        throw new RecordGoneError();
      }
    }
  };
}
