export { DataScreen as default } from '@/features/backup/screens/data-screen';
