export { DrinksScreen as default } from '@/features/nutrition/screens/drinks-screen';
