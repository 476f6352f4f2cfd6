export { SupplementsScreen as default } from '@/features/nutrition/screens/supplements-screen';
