import type { Suggestions } from '@logbook/core/ai';
import type { Writer } from '@/db/logbook';
import {
  knownMuscle,
  type Exercise
} from '@/features/exercises/exercise.utils';
import { fold } from '@/lib/utils/search.utils';

export type Suggestion = Suggestions['exercises'][number];

/** A suggestion that the user has accepted, with its exercise from the library. */
export type Accepted = Pick<Suggestion, 'sets' | 'reps' | 'seconds'> & {
  exercise: Exercise;
};

// A model writes "Push Ups" for the library's "Push-up".
const gist = (name: string) => fold(name).replace(/[\s-]|s$/g, '');

export const inLibrary = (library: Exercise[], { name, kind }: Suggestion) =>
  library.find(known => known.kind === kind && gist(known.name) === gist(name));

/** Finds each suggestion's exercise, adding to the library those that it lacks. */
export async function acceptSuggestions(
  tx: Writer,
  library: Exercise[],
  suggestions: Suggestion[]
) {
  const known = [...library];
  const accepted: Accepted[] = [];
  for (const suggestion of suggestions) {
    const { name, kind, muscleGroup, ...targets } = suggestion;
    const exercise =
      inLibrary(known, suggestion) ??
      (await tx.save('Exercise', {
        name,
        kind,
        muscleGroup: knownMuscle(muscleGroup) ?? muscleGroup
      }));
    known.push(exercise);
    accepted.push({ exercise, ...targets });
  }
  return accepted;
}
