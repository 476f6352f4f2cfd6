import { dayOf, shiftDay, startOf } from '@logbook/core/days';
import { addMonths } from 'date-fns/addMonths';
import { inChunks, sumOf } from '@/lib/utils/list.utils';
import type { MoodFilter } from './mood-filter';
import type { MoodEntry, Scale } from './mood.utils';

export type Scores = Pick<MoodEntry, 'date' | Scale>;

/** A month is named by its first day. */
export const monthOf = (day: string) => `${day.slice(0, 7)}-01`;

export const shiftMonth = (month: string, months: number) =>
  dayOf(addMonths(startOf(month), months));

/** The first and last months that can hold entries which pass the filter. */
export function monthLimits({ from, to }: MoodFilter, today: string) {
  const last = monthOf(to && to < today ? to : today);
  return { first: from && monthOf(from), last };
}

/** The whole weeks that touch a month, each as its seven days. */
export function weeksOf(month: string, firstWeekday: number) {
  const lead = (startOf(month).getDay() - firstWeekday + 7) % 7;
  const days = Array.from({ length: 42 }, (_, index) =>
    shiftDay(month, index - lead)
  );
  return inChunks(days, 7).filter(week =>
    week.some(day => monthOf(day) === month)
  );
}

/** The mean over the days that have this score, or null if none has. */
export function averageOf(entries: Scores[], days: string[], scale: Scale) {
  const scored = entries.filter(
    entry => days.includes(entry.date) && entry[scale] !== null
  );
  return scored.length
    ? sumOf(scored, entry => entry[scale]) / scored.length
    : null;
}
