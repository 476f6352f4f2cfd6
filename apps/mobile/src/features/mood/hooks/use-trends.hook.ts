import { useState } from 'react';
import { useRead } from '@/db/use-logbook.hook';
import { FIRST_WEEKDAY } from '@/lib/format/date.format';
import type { MoodFilter } from '../mood-filter';
import { scoresBetween } from '../mood.repository';
import { monthLimits, shiftMonth, weeksOf } from '../trends.utils';

/** The month in view, kept within the filter's dates, and the scores of its weeks. */
export function useTrends(filter: MoodFilter, today: string) {
  const [chosen, setChosen] = useState<string | null>(null);
  const { first, last } = monthLimits(filter, today);
  const fromFirst = chosen && first && chosen < first ? first : chosen;
  const month = fromFirst && fromFirst < last ? fromFirst : last;

  const trends = useRead(
    {
      key: ['mood-trends', month, filter],
      topics: ['MoodEntry'],
      keepPrevious: true
    },
    async db => {
      const weeks = weeksOf(month, FIRST_WEEKDAY);
      const [from = month, ...rest] = weeks.flat();
      const entries = await scoresBetween(
        db,
        filter,
        from,
        rest.at(-1) ?? from
      );
      return { month, weeks, entries };
    }
  );

  return {
    trends,
    hasEarlier: !first || month > first,
    hasLater: month < last,
    step: (months: number) => setChosen(shiftMonth(month, months))
  };
}

export type Trends = NonNullable<ReturnType<typeof useTrends>['trends']>;
