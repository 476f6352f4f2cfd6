import { kgField, repsField, secondsField } from '@logbook/core/fields';
import type { Unit } from '@logbook/core/units';
import * as z from 'zod';
import { typedMeasure, typedNumber } from '@/lib/format/number.format';
import { measureInput, numberInput } from '@/lib/forms/input-rules';
import type { Effort } from './workout.utils';

/** An effort as the texts of its fields, for a set's row, its sheet and a schedule's target. */
export const typedEffort = (
  { weightKg, reps, seconds }: Effort,
  unit: Unit
) => ({
  weight: typedMeasure(weightKg, unit),
  reps: typedNumber(reps),
  seconds: typedNumber(seconds)
});

export type TypedEffort = ReturnType<typeof typedEffort>;
export type EffortField = keyof TypedEffort;

export const fieldsOf = ({ seconds }: Effort): EffortField[] =>
  seconds === null ? ['weight', 'reps'] : ['seconds'];

/** Reads the fields that `stored` shows. Its other values stay as they are. */
export function effortRules(stored: Effort, unit: Unit): z.ZodType<Effort> {
  const { reps, weightKg, seconds } = stored;
  return seconds === null
    ? z
        .object({
          weight: measureInput(kgField, unit, weightKg),
          reps: numberInput(repsField)
        })
        .transform(typed => ({
          weightKg: typed.weight,
          reps: typed.reps,
          seconds
        }))
    : z
        .object({ seconds: numberInput(secondsField) })
        .transform(typed => ({ reps, weightKg, ...typed }));
}
