export { TimersScreen as default } from '@/features/routines/screens/timers-screen';
