export { TimerRunScreen as default } from '@/features/routines/screens/run-screen';
