export { ScreenFailure as ErrorBoundary } from '@/components/ui/screen-failure';
export { SectionStack as default } from '@/sections/components/section-stack';

export const unstable_settings = { anchor: 'index' };
