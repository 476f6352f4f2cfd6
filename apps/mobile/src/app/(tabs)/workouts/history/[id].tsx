export { WorkoutDetailScreen as default } from '@/features/workouts/screens/workout-detail-screen';
