import * as z from 'zod';
import type { Row } from '@/db/schema/records.schema';
import { t } from '@/i18n';
import { exercises as texts } from '@/i18n/en/exercises';
import { dotted } from '@/lib/utils/list.utils';
import { matcherFor } from '@/lib/utils/search.utils';

export type Exercise = Pick<
  Row<'Exercise'>,
  'id' | 'name' | 'muscleGroup' | 'kind' | 'builtIn' | 'archived'
>;

export type MuscleGroup = keyof typeof texts.muscles;

export const MUSCLE_GROUPS = Object.keys(texts.muscles) as MuscleGroup[];

const letters = (text: string) => text.replace(/[\s_-]/g, '').toLowerCase();

/** The listed group that a stored one means: a file may say `Full body` for `fullBody`. */
export const knownMuscle = (stored: string) =>
  MUSCLE_GROUPS.find(group => letters(group) === letters(stored));

export function showMuscle(stored: string) {
  const group = knownMuscle(stored);
  return group ? t(`exercises.muscles.${group}`) : stored;
}

export const describeExercise = ({ muscleGroup, kind, builtIn }: Exercise) =>
  dotted(
    showMuscle(muscleGroup),
    kind === 'timed' && t('exercises.kinds.timed'),
    !builtIn && t('exercises.ownOne')
  );

export const filterSchema = z
  .object({
    query: z.string(),
    /** `all`, `own` or a muscle group. */
    group: z.string()
  })
  .catch({ query: '', group: 'all' });

export type ExerciseFilter = z.output<typeof filterSchema>;

/** A new exercise starts as what was looked for. */
export const soughtExercise = ({ query, group }: ExerciseFilter) => ({
  name: query,
  muscleGroup: knownMuscle(group)
});

export function filterExercises(
  exercises: readonly Exercise[],
  { query, group }: ExerciseFilter
) {
  const matches = matcherFor(query);
  const inGroup = ({ builtIn, muscleGroup }: Exercise) =>
    group === 'all' ||
    (group === 'own' ? !builtIn : knownMuscle(muscleGroup) === group);
  return exercises.filter(
    exercise =>
      inGroup(exercise) &&
      matches(`${exercise.name} ${showMuscle(exercise.muscleGroup)}`)
  );
}
