export { RoutineRunScreen as default } from '@/features/routines/screens/run-screen';
