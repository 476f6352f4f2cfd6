import { fixedId, moodIdOf } from '@logbook/core/ids';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { csvLogsOf, exportCsv, toCsv } from '@/features/backup/export-csv';
import { changePreferences } from '@/lib/storage/preferences.store';
import { REGISTRY } from '@/providers/registry';
import { recordsOf } from '@/sections/layout';
import { fullApp } from './support';

const rowsOf = async (logbook, type) =>
  Papa.parse(await exportCsv(logbook, REGISTRY, type), {
    header: true,
    skipEmptyLines: true
  }).data;

test('every dated log has a CSV file, with names in place of ids', async () => {
  const { logbook } = await fullApp();
  const logs = REGISTRY.flatMap(recordsOf)
    .filter(({ entry }) => entry && entry.date !== 'createdAt')
    .map(({ type }) => type);
  expect(csvLogsOf(REGISTRY).map(({ type }) => type)).toEqual(logs);
  for (const type of logs) {
    const rows = await rowsOf(logbook, type);
    expect(rows).not.toEqual([]);
    expect(JSON.stringify(rows)).not.toMatch(/-4000-|-8000-|backup\./);
  }
});

test('rows name their exercise, person and tags, in the user’s units', async () => {
  const { logbook } = await fullApp();
  changePreferences({ weightUnit: 'lb' });
  await logbook.write(tx =>
    tx.update('MoodEntry', moodIdOf('2027-01-03'), {
      tagIds: [fixedId('tag', 1), fixedId('tag', 2)]
    })
  );
  expect(await rowsOf(logbook, 'Session')).toMatchObject([
    { Exercise: 'Sled push', Set: '1', 'Weight (lb)': '135', Done: 'yes' }
  ]);
  const eaten = await rowsOf(logbook, 'FoodLog');
  expect(eaten.map(row => row.For).sort()).toEqual(['Me', 'Nan']);
  expect(await rowsOf(logbook, 'MoodEntry')).toMatchObject([
    { Date: '2027-01-03', Tags: 'Happy, Calm', Note: 'Café in the sun' }
  ]);
});

test('formulas stay text, and accents get their byte-order mark', () => {
  expect(toCsv([['=1+1', '=A1\n+2', '@x', 'Zoë, "hi"', 1.5, null]])).toBe(
    `\ufeff"'=1+1","'=A1\n+2","'@x","Zoë, ""hi""",1.5,\r\n`
  );
});

test('where decimals take a comma, fields take a semicolon', () => {
  expect(toCsv([['a.b', 93.5]], ',')).toBe('\ufeffa.b;93,5\r\n');
});
