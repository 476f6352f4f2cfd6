import { layoutSchema, type SectionLayout } from '@logbook/core/settings';
import * as z from 'zod';
import { storedValue } from '@/lib/storage/stored-value';
import { completeLayout } from './layout';
import type { Registry } from './section.types';

export const BLANK_LAYOUT: SectionLayout = {
  sections: [],
  orderChangedAt: null
};

/** Every switch and the order, in one value so that a change is one write. */
export const storedLayout = storedValue(
  'layout',
  layoutSchema.catch(BLANK_LAYOUT)
);

export const firstRunDone = storedValue(
  'firstRunDone',
  z.boolean().catch(false)
);

export const readLayout = (registry: Registry) =>
  completeLayout(registry, storedLayout.get());
