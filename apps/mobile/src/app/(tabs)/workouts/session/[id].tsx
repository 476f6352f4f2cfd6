export { SessionScreen as default } from '@/features/workouts/screens/session-screen';
