export { SectionTabs as default } from '@/sections/components/section-tabs';
