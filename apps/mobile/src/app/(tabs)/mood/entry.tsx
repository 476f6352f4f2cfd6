export { MoodEntryScreen as default } from '@/features/mood/screens/mood-entry-screen';
