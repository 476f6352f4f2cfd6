export { RoutinesScreen as default } from '@/features/routines/screens/routines-screen';
