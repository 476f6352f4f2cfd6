import { shiftDay } from '@logbook/core/days';
import { fixedId, moodIdOf } from '@logbook/core/ids';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { moveEnd, NO_FILTER } from '@/features/mood/mood-filter';
import { listEntries, readTags } from '@/features/mood/mood.repository';
import { shelvesOf, showTags, unusedName } from '@/features/mood/tag.utils';
import { averageOf, monthLimits, weeksOf } from '@/features/mood/trends.utils';
import { openTestLogbook } from '../support/sqlite';

const UNKNOWN = '5a000000-0000-4000-8000-00000000dead';
const TAGS = [fixedId('tag', 1), fixedId('tag', 11), UNKNOWN];

test('the filter keeps exactly the entries that it describes', async () => {
  const score = fc.integer({ min: 1, max: 5 });
  const day = fc.nat(70).map(days => shiftDay('2026-12-01', days));
  const range = fc
    .tuple(score, score)
    .map(([min, max]) => moveEnd({ min, max: 5 }, 'max', max));
  const entries = fc
    .sample(
      fc.record({
        mood: score,
        energy: fc.option(score, { freq: 3 }),
        tagIds: fc.subarray(TAGS)
      }),
      { seed: 1, numRuns: 60 }
    )
    .map((entry, index) => {
      const date = shiftDay('2027-01-31', -index);
      return { ...entry, date, id: moodIdOf(date) };
    });
  const { db, write } = await openTestLogbook();
  await write(tx => tx.saveAll('MoodEntry', entries));

  const within = (value, { min, max }) =>
    value === null ? min === 1 && max === 5 : min <= value && value <= max;
  const filters = fc.record({
    from: fc.option(day, { freq: 2 }),
    to: fc.option(day, { freq: 2 }),
    mood: range,
    energy: fc.oneof(range, fc.constant(NO_FILTER.energy)),
    tagIds: fc.subarray(TAGS)
  });
  await fc.assert(
    fc.asyncProperty(filters, async filter => {
      const wanted = entries.filter(
        ({ date, mood, energy, tagIds }) =>
          date >= (filter.from ?? date) &&
          date <= (filter.to ?? date) &&
          within(mood, filter.mood) &&
          within(energy, filter.energy) &&
          (!filter.tagIds.length ||
            tagIds.some(id => filter.tagIds.includes(id)))
      );
      expect(await listEntries(db, filter, 100)).toMatchObject(wanted);
    }),
    { seed: 1 }
  );
});

test('a changed standard tag keeps its place, and unknown ids do no harm', async () => {
  const { db, write } = await openTestLogbook();
  const before = await readTags(db);
  const [happy] = before.tags;
  await write(async tx => {
    await tx.save('Tag', { ...happy, name: 'Glad', hidden: true });
    await tx.save('Tag', { name: 'Stray', groupId: UNKNOWN });
  });

  const tagSet = await readTags(db);
  expect(tagSet.tags).toHaveLength(before.tags.length + 1);
  expect(tagSet.tags[0]).toMatchObject({ name: 'Glad', builtIn: true });
  expect(shelvesOf(tagSet).at(-1)).toMatchObject({
    name: 'Ungrouped',
    tags: [{ name: 'Stray' }]
  });
  expect(showTags(tagSet, TAGS)).toBe('Glad, Travel');
});

test('a name is refused if another has it, unless it is being kept', () => {
  const tags = [{ name: 'Rain' }, { name: 'Rain' }, { name: 'Sun' }];
  const allows = (name, own) => unusedName(tags, own).safeParse(name).success;
  expect(allows(' sun ')).toBe(false);
  expect(allows('SUN', tags[2])).toBe(true);
  expect(allows('Rain', tags[0])).toBe(true);
});

test.each([
  ['2027-02-01', 1, 4, '2027-02-01', '2027-02-28'],
  ['2027-01-01', 1, 5, '2026-12-28', '2027-01-31'],
  ['2027-01-01', 0, 6, '2026-12-27', '2027-02-06'],
  ['2026-03-01', 6, 5, '2026-02-28', '2026-04-03']
])('the weeks of %s from weekday %i', (month, weekday, count, first, last) => {
  const weeks = weeksOf(month, weekday);
  expect([weeks.length, weeks[0][0], weeks.at(-1)[6]]).toEqual([
    count,
    first,
    last
  ]);
});

test('a missing energy is not a zero', () => {
  const entries = [
    { date: '2027-01-04', mood: 1, energy: 4 },
    { date: '2027-01-05', mood: 4, energy: null }
  ];
  const days = entries.map(({ date }) => date);
  expect(averageOf(entries, days, 'mood')).toBe(2.5);
  expect(averageOf(entries, days, 'energy')).toBe(4);
  expect(averageOf(entries, days.slice(1), 'energy')).toBeNull();
});

test('trends end at the filter’s last month, and never after this one', () => {
  const lastWith = to => monthLimits({ ...NO_FILTER, to }, '2027-01-06').last;
  expect(['2026-03-09', '2030-01-01', null].map(lastWith)).toEqual([
    '2026-03-01',
    '2027-01-01',
    '2027-01-01'
  ]);
});
