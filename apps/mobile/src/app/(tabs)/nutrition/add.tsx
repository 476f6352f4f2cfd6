export { AddFoodScreen as default } from '@/features/nutrition/screens/add-food-screen';
