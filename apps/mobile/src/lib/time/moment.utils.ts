import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

const HALF_DAY_MS = 12 * 3_600_000;

/** A time of day as it is meant at `now`: at 00:10, 23:50 is last night's. */
export function momentMeant(time: Date, now: number) {
  const today = set(now, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0
  });
  return today.getTime() - now > HALF_DAY_MS ? subDays(today, 1) : today;
}
