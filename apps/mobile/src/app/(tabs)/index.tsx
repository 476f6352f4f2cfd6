export { HomeRedirect as default } from '@/sections/components/section-tabs';
