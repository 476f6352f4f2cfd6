import { RECORD_TYPES, recordSchemas } from '@logbook/core/records';
import { getTableColumns } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { RecordGoneError } from '@/db/record-editor';
import { keeperTable, ledgerTable } from '@/db/schema/ledger.schema';
import {
  babyEventTable,
  recordTables,
  weightLogTable
} from '@/db/schema/records.schema';
import { SAMPLE_IDS, SAMPLE_RECORDS, saveSamples } from '../support/samples';
import { openTestLogbook } from '../support/sqlite';

const weighIn = { date: '2027-01-06', kg: 80 };
const weights = logbook => logbook.db.select().from(weightLogTable);
const versionOf = async (logbook, type, id) =>
  (await logbook.read(tx => tx.versionsOf(type, [id])))[0];

test.each(RECORD_TYPES)(
  'a %s has a column for each field and reads back as saved',
  async type => {
    expect(
      [...Object.keys(getTableColumns(recordTables[type])), 'deleted'].sort()
    ).toEqual(Object.keys(recordSchemas[type].shape).sort());
    const logbook = await openTestLogbook();
    const [, fields] = SAMPLE_RECORDS.find(
      ([sampleType]) => sampleType === type
    );
    const saved = await logbook.write(tx => tx.save(type, fields));
    expect(saved).toMatchObject(fields);
    expect((await versionOf(logbook, type, saved.id)).record).toEqual(saved);
  }
);

test('a write is announced once, after it commits, and marked unsent', async () => {
  const logbook = await openTestLogbook();
  const heard = vi.fn();
  logbook.subscribe(heard);
  await saveSamples(logbook);
  expect(heard.mock.calls).toEqual([
    [{ topics: new Set(RECORD_TYPES), unsent: true }]
  ]);
  const ledger = await logbook.db.select().from(ledgerTable);
  expect(ledger.filter(row => row.unsent)).toHaveLength(SAMPLE_RECORDS.length);
});

test('a failed write leaves nothing, and takes no overlapping write with it', async () => {
  const logbook = await openTestLogbook();
  const heard = vi.fn();
  logbook.subscribe(heard);
  const failing = logbook.write(async tx => {
    await tx.save('WeightLog', weighIn);
    await tx.save('WeightLog', { ...weighIn, kg: 1001 });
  });
  const overlapping = logbook.write(tx =>
    tx.save('WeightLog', { ...weighIn, kg: 70 })
  );
  await expect(failing).rejects.toThrow('1000');
  await overlapping;
  expect(await weights(logbook)).toMatchObject([{ kg: 70 }]);
  expect(heard).toHaveBeenCalledTimes(1);
});

test('a deletion is blank, and restoring it wins over it', async () => {
  const logbook = await openTestLogbook();
  const saved = await logbook.write(tx => tx.save('WeightLog', weighIn));
  const removed = await logbook.write(tx => tx.remove('WeightLog', [saved.id]));

  const { record: deletion } = await versionOf(logbook, 'WeightLog', saved.id);
  const { id, createdAt } = saved;
  expect(deletion).toEqual({
    id,
    createdAt,
    updatedAt: expect.any(String),
    ownerId: null,
    deleted: true
  });
  expect(await weights(logbook)).toEqual([]);
  await expect(
    logbook.write(tx => tx.update('WeightLog', id, { kg: 1 }))
  ).rejects.toThrow(RecordGoneError);

  await logbook.write(tx => tx.restore(removed));
  const [restored] = await weights(logbook);
  expect(restored).toMatchObject({ ...weighIn, id, createdAt });
  expect(restored.updatedAt > deletion.updatedAt).toBe(true);
});

test('fields and types from a newer app survive an edit', async () => {
  const logbook = await openTestLogbook();
  const saved = await logbook.write(tx => tx.save('WeightLog', weighIn));
  const record = { ...saved, bodyFat: 21 };
  const newer = ['WeightLog', 'SleepLog'].map(type => ({
    type,
    scope: 'account',
    record
  }));
  await logbook.write(tx => tx.store(newer, { unsent: false }));
  await logbook.write(tx => tx.update('WeightLog', saved.id, { kg: 79 }));

  expect(
    (await versionOf(logbook, 'WeightLog', saved.id)).record
  ).toMatchObject({ kg: 79, bodyFat: 21 });
  expect((await versionOf(logbook, 'SleepLog', saved.id)).record).toEqual(
    record
  );
});

test('a signed-in logbook stamps with its keeper and the server’s clock', async () => {
  const logbook = await openTestLogbook();
  const clockOffsetMs = 86_400_000;
  await logbook.db.insert(keeperTable).values({ userId: 'ann', clockOffsetMs });
  const before = Date.now();
  await saveSamples(logbook);
  const [event] = await logbook.db.select().from(babyEventTable);
  expect(event).toMatchObject({ ownerId: 'ann', authorId: 'ann' });
  expect(Date.parse(event.updatedAt)).toBeGreaterThanOrEqual(
    before + clockOffsetMs
  );
});

test('an entry stays with its subject, and goes when that scope is forgotten', async () => {
  const logbook = await openTestLogbook();
  await saveSamples(logbook);
  const [{ id }] = await logbook.db.select().from(babyEventTable);
  await expect(
    logbook.write(tx =>
      tx.update('BabyEvent', id, { subjectId: SAMPLE_IDS.person })
    )
  ).rejects.toThrow('another subject');

  await logbook.write(tx => tx.forget(SAMPLE_IDS.baby));
  expect(await logbook.db.select().from(babyEventTable)).toEqual([]);
  expect(await logbook.db.$count(ledgerTable)).toBe(SAMPLE_RECORDS.length - 2);
});

test('an entry is not restored once its subject has gone', async () => {
  const logbook = await openTestLogbook();
  await saveSamples(logbook);
  const [{ id }] = await logbook.db.select().from(babyEventTable);
  const removed = await logbook.write(tx => tx.remove('BabyEvent', [id]));
  await logbook.write(tx => tx.forget(SAMPLE_IDS.baby));
  await expect(logbook.write(tx => tx.restore(removed))).rejects.toThrow(
    RecordGoneError
  );
  expect(await logbook.db.select().from(babyEventTable)).toEqual([]);
});

test('a fraction reads back to its last digit', async () => {
  const logbook = await openTestLogbook();
  const kg = 0.1 + 0.2;
  const { id } = await logbook.write(tx =>
    tx.save('WeightLog', { ...weighIn, kg })
  );
  expect((await versionOf(logbook, 'WeightLog', id)).record.kg).toBe(kg);
});
