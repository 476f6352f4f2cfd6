import type { Unit } from '@logbook/core/units';
import * as z from 'zod';
import { forgetRemembered, remembered } from '@/sections/remembered';
import { effortRules, typedEffort, type TypedEffort } from './effort-input';
import type { LoggedSet } from './workout.utils';

const KEY = 'workouts/typed';

const draftSchema = z
  .object({
    weight: z.string(),
    reps: z.string(),
    seconds: z.string(),
    unit: z.string()
  })
  .partial()
  .catch({});

type Draft = z.output<typeof draftSchema>;

/** What has been typed into a set's row. It is kept until the workout ends. */
export const draftOf = (setId: string) =>
  remembered(`${KEY}/${setId}`, draftSchema);

export const forgetTypedSets = () => forgetRemembered(KEY);

/** A weight typed in one unit must never be read in another. */
const inUnit = ({ weight, unit: typedIn, ...rest }: Draft, unit: Unit) =>
  typedIn === unit && weight !== undefined ? { ...rest, weight } : rest;

export function typeInto(
  setId: string,
  texts: Partial<TypedEffort>,
  unit: Unit
) {
  const draft = draftOf(setId);
  draft.set({ ...inUnit(draft.get(), unit), ...texts, unit });
}

/** The texts in a set's row, and the effort that they give or why they give none. */
export function readRow(
  set: LoggedSet,
  unit: Unit,
  draft = draftOf(set.id).get()
) {
  const texts = { ...typedEffort(set, unit), ...inUnit(draft, unit) };
  const { data, error } = effortRules(set, unit).safeParse(texts);
  const isEdited =
    data?.reps !== set.reps ||
    data.weightKg !== set.weightKg ||
    data.seconds !== set.seconds;
  return { texts, effort: data, isEdited, issues: error?.issues ?? [] };
}
