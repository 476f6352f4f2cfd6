import { useRead } from '@/db/use-logbook.hook';
import { loadExercises } from '../exercise.repository';

/** Every exercise, as `listed` and `get(id)`. Undefined until it has loaded. */
export const useExercises = () =>
  useRead({ key: ['exercises'], topics: ['Exercise'] }, loadExercises);
