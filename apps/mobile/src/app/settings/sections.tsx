export { SectionsScreen as default } from '@/features/settings/screens/sections-screen';
