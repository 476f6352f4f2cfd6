export { ScheduleScreen as default } from '@/features/workouts/screens/schedule-screen';
