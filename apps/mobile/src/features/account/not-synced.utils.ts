import { dayOf } from '@logbook/core/days';
import { instantField } from '@logbook/core/fields';
import type { AnyRecord } from '@logbook/core/versions';
import { t } from '@/i18n';
import { showTime } from '@/lib/format/date.format';

const BOOKKEEPING =
  /^(id|createdAt|updatedAt|deleted|builtIn|position|setIndex|.*Ids?)$/;

/** `birthDate` as `Birth date`. */
const spacedOut = (name: string) =>
  name
    .replace(/(?<=.)[A-Z]/g, letter => ` ${letter.toLowerCase()}`)
    .replace(/^./, first => first.toUpperCase());

export function inWords(name: string) {
  const names = t('account.notSynced.names', { returnObjects: true });
  return new Map(Object.entries(names)).get(name) ?? spacedOut(name);
}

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
