export { CoachScreen as default } from '@/features/ai/screens/coach-screen';
export { ScreenFailure as ErrorBoundary } from '@/components/ui/screen-failure';
