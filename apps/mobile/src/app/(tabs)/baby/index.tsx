export { BabyScreen as default } from '@/features/baby/screens/baby-screen';
