import { expect, test } from 'vitest';
import { readBackup } from '@/features/backup/read-backup';
import { fileOf, idOf, readText, written } from './support';

const mood = written(1, { date: '2026-03-01', mood: 4, note: 'Café' });
const CLEAN = fileOf({ MoodEntry: [mood] });
const pretty = JSON.stringify(JSON.parse(CLEAN), null, '\t');
const withMood = change =>
  fileOf({ MoodEntry: [mood, { ...mood, ...change }] });
const savedAs = encoding => Buffer.from(CLEAN, encoding).toString();

test.each([
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['indents and CRLF', `${pretty.replaceAll('\n', '\r\n')}\r\n`],
  ['escaped accents', CLEAN.replace('é', '\\u00e9')],
  ['times with an offset', CLEAN.replaceAll('08:00:00.000Z', '09:00:00+01:00')],
  ['damaged settings', fileOf({ MoodEntry: [mood] }, { settings: 7 })]
])('a file with %s reads the same', async (_name, text) => {
  expect(await readText(text)).toEqual(await readText(CLEAN));
});

test.each([
  ['an empty file', ' \n', 'is empty'],
  ['other JSON', '{"workouts":[]}', 'not a Workout Nutrition Log backup'],
  ['a list', '[]', 'not a Workout Nutrition Log backup'],
  ['a CSV file', 'Date,Weight\n', 'not a Workout Nutrition Log backup'],
  ['Latin-1', savedAs('latin1'), 'not UTF-8'],
  ['UTF-16', savedAs('utf16le'), 'not UTF-8'],
  ['a newer format', fileOf({}, { version: 2 }), 'newer version of the app'],
  ['no version', fileOf({}, { version: 'x' }), 'no valid “version”'],
  ['no records', fileOf([]), 'no valid “records”'],
  ['a misspelt type', fileOf({ moods: [mood] }), '“moods”'],
  ['a type with no list', fileOf({ Tag: {} }), 'not a list'],
  ['a record that is null', fileOf({ Tag: [null] }), 'invalid record, Tag 1'],
  ['a mood of 6', withMood({ mood: 6 }), `MoodEntry 2 (${idOf(1)}). mood: `],
  ['30 February', withMood({ date: '2026-02-30' }), 'date: '],
  [
    'endless nesting',
    withMood({ extra: 0 }).replace(
      '"extra":0',
      `"extra":${'['.repeat(5000)}${']'.repeat(5000)}`
    ),
    'deeper than 16'
  ]
])('%s is refused with its cause', async (_name, text, cause) => {
  await expect(readText(text)).rejects.toThrow(cause);
});

test('a file cut short anywhere is refused as incomplete', async () => {
  for (let length = 1; length < CLEAN.length; length++)
    await expect(readText(CLEAN.slice(0, length))).rejects.toThrow(
      'incomplete'
    );
});

test('a file past the limit is refused without being read', async () => {
  const file = { size: 200_000_001, text: expect.unreachable };
  await expect(readBackup(file)).rejects.toThrow('up to 200 MB');
});
