export { FoodsScreen as default } from '@/features/nutrition/screens/foods-screen';
