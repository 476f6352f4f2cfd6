export { BabiesScreen as default } from '@/features/baby/screens/babies-screen';
