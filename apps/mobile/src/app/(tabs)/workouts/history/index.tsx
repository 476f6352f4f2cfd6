export { HistoryScreen as default } from '@/features/workouts/screens/history-screen';
