export { ScreenFailure as ErrorBoundary } from '@/components/ui/screen-failure';
export { SharedPageStack as default } from '@/sections/components/section-stack';
