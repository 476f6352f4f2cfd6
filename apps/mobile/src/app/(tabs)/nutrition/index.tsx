export { NutritionScreen as default } from '@/features/nutrition/screens/nutrition-screen';
