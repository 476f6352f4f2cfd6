export { NotFoundScreen as default } from '@/features/settings/screens/not-found-screen';
