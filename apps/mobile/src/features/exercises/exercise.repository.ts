import type { Db } from '@/db/connection.types';
import { exerciseTable } from '@/db/schema/records.schema';
import { t } from '@/i18n';
import { BUILT_IN_EXERCISES } from './built-in-exercises';
import type { Exercise } from './exercise.utils';

const { compare } = new Intl.Collator(undefined, { numeric: true });

const unknownExercise = (id: string): Exercise => ({
  id,
  name: t('exercises.unknown'),
  muscleGroup: '',
  kind: 'reps',
  builtIn: false,
  archived: true
});

/** The templates together with the user's own exercises. */
export async function loadExercises(db: Db) {
  const stored = await db.select().from(exerciseTable);
  // Whatever a file calls built in, only the templates here are read-only.
  const own = stored.map((row): Exercise => ({ ...row, builtIn: false }));
  const byId = new Map(
    [...own, ...BUILT_IN_EXERCISES].map(exercise => [exercise.id, exercise])
  );

  return {
    /** Those that can be chosen, by name. */
    listed: [...byId.values()]
      .filter(({ archived }) => !archived)
      .sort((a, b) => compare(a.name, b.name)),
    /** Any exercise, archived ones included. An unknown id gives a stand-in. */
    get: (id: string) => byId.get(id) ?? unknownExercise(id)
  };
}

export type Exercises = Awaited<ReturnType<typeof loadExercises>>;
