export { EditEntryScreen as default } from '@/features/nutrition/screens/edit-entry-screen';
