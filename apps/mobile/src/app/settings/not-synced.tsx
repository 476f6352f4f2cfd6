export { NotSyncedScreen as default } from '@/features/account/screens/not-synced-screen';
