import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** The device's calendar day at an instant. A day passed in comes back unchanged. */
export const dayOf = (instant: string | number | Date) =>
  lightFormat(
    typeof instant === 'string' ? parseISO(instant) : instant,
    'yyyy-MM-dd'
  );

/** The first moment of a day in the device's time zone. */
export const startOf = (day: string) => parseISO(day);

export const shiftDay = (day: string, days: number) =>
  dayOf(addDays(startOf(day), days));

/** The instants of a day, `from` included and `to` not. It need not last 24 hours. */
export const boundsOf = (day: string) => ({
  from: startOf(day).toISOString(),
  to: startOf(shiftDay(day, 1)).toISOString()
});
