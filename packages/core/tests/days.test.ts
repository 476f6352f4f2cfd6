import { afterEach, expect, test, vi } from 'vitest';
import { boundsOf, dayOf, shiftDay } from '../src/days';

afterEach(() => vi.unstubAllEnvs());

test('a calendar day is the same in every time zone', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const logged = dayOf('2026-02-28T23:30:00.000Z');
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(dayOf(logged)).toBe('2026-03-01');
});

test('the day on which clocks go forward lasts 23 hours', () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(boundsOf('2026-03-08')).toEqual({
    from: '2026-03-08T05:00:00.000Z',
    to: '2026-03-09T04:00:00.000Z'
  });
  expect(shiftDay('2026-03-09', -1)).toBe('2026-03-08');
});
