export { ScanScreen as default } from '@/features/nutrition/screens/scan-screen';
