import { parseDecimal } from '@logbook/core/numbers';
import { OTHER_UNIT, toStoredUnit, type Unit } from '@logbook/core/units';
import { useLayoutEffect } from 'react';
import { DECIMAL_MARK, typedMeasure } from '@/lib/format/number.format';
import { useStored } from '@/lib/storage/stored-value';
import type { MemoryKey } from '../remembered';
import { draftAt } from './use-draft-form.hook';

/**
 * The key of a draft whose `field` is typed in `unit`, and must never be read in
 * another. A draft that was begun in the other unit comes along, converted.
 */
export function useKeyInUnit(base: MemoryKey, unit: Unit, field?: string) {
  const other = OTHER_UNIT[unit];
  const key = `${base}/${unit}` as const;
  const otherKey = `${base}/${other}` as const;
  const begun = useStored(draftAt(otherKey));

  useLayoutEffect(() => {
    if (!begun) return;
    const moved = { ...begun };
    const typed = parseDecimal(String(field && begun[field]), DECIMAL_MARK);
    if (field && typed !== null)
      moved[field] = typedMeasure(toStoredUnit(typed, other), unit);
    draftAt(key).set({ ...moved, ...draftAt(key).get() });
    draftAt(otherKey).clear();
  }, [begun, field, key, otherKey, unit, other]);

  // So that the form opens as one that is resumed. It turns to `key` before the first paint.
  return begun ? otherKey : key;
}
