import * as z from 'zod';
import { useRead } from '@/db/use-logbook.hook';
import { useRemembered } from '@/sections/remembered';
import { recentWeights } from '../weight.repository';
import { PERIODS } from '../weight.utils';

const periodSchema = z.enum(PERIODS).catch('quarter');

/** The chosen period, and the last weight of each of its days. */
export function useWeightTrend() {
  const [period, setPeriod] = useRemembered('weight/period', periodSchema);
  const days = useRead(
    {
      key: ['weight-trend', period],
      topics: ['WeightLog'],
      keepPrevious: true
    },
    db => recentWeights(db, period)
  );
  return days && { days, period, setPeriod };
}

export type WeightTrend = NonNullable<ReturnType<typeof useWeightTrend>>;
