import '../../global.css';

export { ScreenFailure as ErrorBoundary } from '@/components/ui/screen-failure';
export { AppRoot as default } from '@/providers/app-root';

export const unstable_settings = { anchor: '(tabs)' };
