export { MealSchedulesScreen as default } from '@/features/nutrition/screens/meal-schedules-screen';
