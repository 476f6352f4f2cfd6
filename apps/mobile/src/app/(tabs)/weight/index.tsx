export { WeightScreen as default } from '@/features/weight/screens/weight-screen';
