import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ticksAround } from '@/features/charts/axis';
import { recentWeights } from '@/features/weight/weight.repository';
import { showChange } from '@/features/weight/weight.utils';
import { openTestLogbook } from '../support/sqlite';

test('a period ends at the latest weight, and takes each day’s last', async () => {
  const { db, write } = await openTestLogbook();
  await write(tx =>
    tx.saveAll('WeightLog', [
      { date: '2024-03-31', kg: 81, createdAt: '2024-03-31T20:00:00Z' },
      { date: '2024-03-31', kg: 82, createdAt: '2024-03-31T07:00:00Z' },
      { date: '2024-02-29', kg: 83 },
      { date: '2024-02-28', kg: 84 },
      { date: '2019-01-01', kg: 90 }
    ])
  );
  const kgsOf = async period =>
    (await recentWeights(db, period)).map(({ kg }) => kg);
  expect(await kgsOf('month')).toEqual([83, 81]);
  expect(await kgsOf('year')).toEqual([84, 83, 81]);
  expect(await kgsOf('all')).toEqual([90, 84, 83, 81]);
});

test.each([
  [80.1, 80.4, 'kg', '+0.3 kg since 3 Jan'],
  [81.648, 80.5, 'lb', '−2.53 lb since 3 Jan'],
  [80, 80.001, 'kg', 'No change since 3 Jan']
])('from %f to %f in %s', (from, to, unit, shown) => {
  const date = '2027-01-03';
  expect(showChange({ date, kg: from }, { date, kg: to }, unit, date)).toBe(
    shown
  );
});

test('an axis encloses its values in a few labels that fit', () => {
  const weight = fc.nat(220_500).map(hundredths => hundredths / 100);
  fc.assert(
    fc.property(weight, fc.oneof(fc.constant(0), weight), (low, span) => {
      const ticks = ticksAround(low, low + span);
      expect(ticks[0]).toBeLessThanOrEqual(low);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(low + span);
      expect(ticks.length).toBeGreaterThanOrEqual(3);
      expect(ticks.length).toBeLessThanOrEqual(6);
    }),
    { seed: 1 }
  );
  expect(ticksAround(93.5, 96.2)).toEqual([93, 94, 95, 96, 97]);
});
