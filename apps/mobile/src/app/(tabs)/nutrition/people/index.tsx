export { PeopleScreen as default } from '@/features/nutrition/screens/people-screen';
