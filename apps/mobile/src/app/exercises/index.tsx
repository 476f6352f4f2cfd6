export { ExerciseLibraryScreen as default } from '@/features/exercises/screens/exercise-library-screen';
