export { TrendsScreen as default } from '@/features/mood/screens/trends-screen';
