export { JournalScreen as default } from '@/features/mood/screens/journal-screen';
