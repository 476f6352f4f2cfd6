export { WorkoutsScreen as default } from '@/features/workouts/screens/workouts-screen';
