export { TagsScreen as default } from '@/features/mood/screens/tags-screen';
