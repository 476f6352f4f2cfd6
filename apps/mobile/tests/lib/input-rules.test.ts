import { kgField, nameField, repsField } from '@logbook/core/fields';
import { expect, test } from 'vitest';
import { typedMeasure } from '@/lib/format/number.format';
import {
  explainIssue,
  measureInput,
  numberInput,
  optionalInput,
  pastDayInput
} from '@/lib/forms/input-rules';

const errorOf = (rule, text) =>
  explainIssue(rule.safeParse(text).error.issues[0]);

test.each([
  ['', 'This is needed.'],
  ['abc', 'Enter a number, such as 12.'],
  ['1e9', 'Enter a number, such as 12.'],
  ['-1', 'Enter a number that is not negative.'],
  ['2.5', 'Enter a whole number.'],
  ['1000', 'Enter 999 or less.']
])('"%s" reps: %s', (text, message) => {
  expect(errorOf(numberInput(repsField), text)).toBe(message);
});

test('limits apply to the kg value, and are told in the user’s unit', () => {
  const pounds = measureInput(kgField, 'lb');
  expect(pounds.parse('1,100')).toBe(498.96);
  expect(errorOf(pounds, '2205')).toBe('Enter 2,204.59 lb or less.');
});

test('a weight that is reopened and saved in another unit does not move', () => {
  const text = typedMeasure(80.1, 'lb');
  expect(text).toBe('176.59');
  expect(measureInput(kgField, 'lb', 80.1).parse(text)).toBe(80.1);
});

test('an optional field may be empty, but not wrong', () => {
  const reps = optionalInput(numberInput(repsField));
  expect([reps.parse(' '), reps.parse('5')]).toEqual([null, 5]);
  expect(errorOf(reps, 'x')).toBe('Enter a number, such as 12.');
});

test('names and days say what is wrong with them', () => {
  expect(errorOf(nameField, '  ')).toBe('This is needed.');
  expect(errorOf(nameField, 'x'.repeat(61))).toBe('Use at most 60 characters.');
  expect(errorOf(pastDayInput, '9999-01-01')).toBe('This is in the future.');
});
