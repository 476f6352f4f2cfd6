import * as z from 'zod';
import { instantField, orNull, textField } from './fields';
import { VOLUME_UNITS, WEIGHT_UNITS } from './units';

export const THEMES = ['system', 'light', 'dark'] as const;

/** Each preference falls back alone, so that one damaged value costs no other. */
export const preferencesSchema = z.looseObject({
  theme: z.enum(THEMES).catch('system'),
  weightUnit: z.enum(WEIGHT_UNITS).catch('kg'),
  volumeUnit: z.enum(VOLUME_UNITS).catch('ml'),
  aiEnabled: z.boolean().catch(false),
  aiConsentAt: orNull(instantField).catch(null)
});

/** The switch of a section or of one of its parts. */
export const switchSchema = z.object({
  key: textField(64).min(1),
  enabled: z.boolean(),
  order: z.int(),
  /** Null until the switch is used after first run. */
  changedAt: orNull(instantField)
});

export const layoutSchema = z.object({
  sections: z.array(switchSchema).max(500),
  orderChangedAt: orNull(instantField)
});

export type Preferences = z.output<typeof preferencesSchema>;
export type SectionLayout = z.output<typeof layoutSchema>;

/** Gives switches the order in which they are listed. */
export const numbered = (switches: SectionLayout['sections']) =>
  switches.map((entry, order) => ({ ...entry, order }));
