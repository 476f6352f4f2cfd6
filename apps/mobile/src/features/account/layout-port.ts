import { readLayout, storedLayout } from '@/sections/layout.store';
import type { Registry } from '@/sections/section.types';
import type { LayoutPort } from '@/sync/layout-sync';

export const layoutPortOf = (registry: Registry): LayoutPort => ({
  get: () => readLayout(registry),
  set: storedLayout.set
});
