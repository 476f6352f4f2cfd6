import { dayOf } from '@logbook/core/days';
import { instantField } from '@logbook/core/fields';
import type { AnyRecord } from '@logbook/core/versions';
import { showTime } from '@/lib/format/date.format';

const BOOKKEEPING = /^(id|createdAt|updatedAt|deleted|builtIn|.*Ids?)$/;

/** `durationMin` as `Duration min`. */
export const inWords = (name: string) =>
  name
    .replace(/(?<=.)[A-Z]/g, letter => ` ${letter.toLowerCase()}`)
    .replace(/^./, first => first.toUpperCase());

function showValue(value: unknown) {
  if (Array.isArray(value)) return value.length;
  const instant = instantField.safeParse(value).data;
  return instant ? `${dayOf(instant)} ${showTime(instant)}` : String(value);
}

/** What the user entered, one field a line. It knows no record type, so it shows any. */
export const showFields = (record: AnyRecord) =>
  Object.entries(record)
    .filter(
      ([name, value]) =>
        !BOOKKEEPING.test(name) &&
        value !== '' &&
        (typeof value !== 'object' || Array.isArray(value))
    )
    .map(([name, value]) => `${inWords(name)}: ${showValue(value)}`)
    .join('\n');
