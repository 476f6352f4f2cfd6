import { startOf } from '@logbook/core/days';
import { format } from 'date-fns/format';
import { setDay } from 'date-fns/setDay';
import { t } from '@/i18n';
import { FIRST_WEEKDAY } from '@/lib/format/date.format';
import type { Schedule } from './workout.utils';

/** The days of the week, where 0 is Sunday, in the order of the device's calendar. */
export const WEEK = Array.from(
  { length: 7 },
  (_, day) => (FIRST_WEEKDAY + day) % 7
);

export const showWeekday = (day: number) => format(setDay(0, day), 'EEE');

export function showWeekdays(weekdays: readonly number[]) {
  const days = WEEK.filter(day => weekdays.includes(day));
  return days.length === WEEK.length
    ? t('workouts.schedule.everyDay')
    : days.map(showWeekday).join(', ');
}

export const isPlannedOn = (day: string, { weekdays }: Schedule) =>
  weekdays.includes(startOf(day).getDay());
