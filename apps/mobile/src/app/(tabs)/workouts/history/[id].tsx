export { PastWorkoutScreen as default } from '@/features/workouts/screens/past-workout-screen';
