export { NewEntryScreen as default } from '@/features/nutrition/screens/new-entry-screen';
