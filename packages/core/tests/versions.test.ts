import { expect, test } from 'vitest';
import { ME, moodIdOf } from '../src/ids';
import { parseRecord, scopeOf, stampAfter } from '../src/versions';

const meta = {
  id: moodIdOf('2027-01-06'),
  createdAt: '2027-01-06T08:00:00.000Z',
  updatedAt: '2027-01-06T08:00:00.000Z',
  ownerId: null,
  deleted: false
};
const mood = { ...meta, date: '2027-01-06', mood: 4 };

test('instants are rewritten as UTC with milliseconds', () => {
  const updatedAt = '2027-01-06T09:00:00+01:00';
  expect(parseRecord('MoodEntry', { ...mood, updatedAt }).data).toMatchObject(
    meta
  );
  expect(parseRecord('MoodEntry', { ...mood, updatedAt: 'x' }).success).toBe(
    false
  );
});

test('text loses only what a database cannot store', () => {
  const note = ' a\0b \ud83d 🙂 ';
  expect(parseRecord('MoodEntry', { ...mood, note }).data.note).toBe('ab  🙂');
});

test('a name is counted in characters', () => {
  const group = name => parseRecord('TagGroup', { ...meta, name, order: 0 });
  expect(group('🙂'.repeat(60)).success).toBe(true);
  expect(group('a'.repeat(61)).success).toBe(false);
  expect(group('  ').success).toBe(false);
});

test('unknown fields and types are kept', () => {
  expect(parseRecord('MoodEntry', { ...mood, sleep: 8 }).data.sleep).toBe(8);
  expect(parseRecord('constructor', mood).data).toEqual(mood);
});

test('a deleted record is blanked', () => {
  expect(parseRecord('MoodEntry', { ...mood, deleted: true }).data).toEqual({
    ...meta,
    deleted: true
  });
});

test('a record lives in its subject’s scope unless that is Me', () => {
  expect(scopeOf('FoodLog', { ...meta, subjectId: ME })).toBe('account');
  expect(scopeOf('FoodLog', { ...meta, subjectId: 'ada' })).toBe('ada');
  expect(scopeOf('Subject', meta)).toBe(meta.id);
  expect(scopeOf('MoodEntry', mood)).toBe('account');
});

test('an edit is stamped after its predecessor when the clock is behind', () => {
  expect(stampAfter(0, meta.updatedAt)).toBe('2027-01-06T08:00:00.001Z');
});
