export { MoodScreen as default } from '@/features/mood/screens/mood-screen';
