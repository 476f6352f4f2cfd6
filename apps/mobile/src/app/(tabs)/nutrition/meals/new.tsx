export { MealEditorScreen as default } from '@/features/nutrition/screens/meal-editor-screen';
