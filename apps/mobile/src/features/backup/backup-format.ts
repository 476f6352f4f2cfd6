import {
  layoutSchema,
  preferencesSchema,
  switchSchema
} from '@logbook/core/settings';
import type { Version } from '@logbook/core/versions';
import * as z from 'zod';

export const FORMAT = 'workout-nutrition-log';
export const FORMAT_VERSION = 1;

/** Ten years of daily use take about 50 MB. */
export const LARGEST_FILE_MB = 200;

const { theme, weightUnit, volumeUnit } = preferencesSchema.shape;
const ifValid = <Field extends z.ZodType>(field: Field) =>
  field.optional().catch(undefined);

/** All the settings that travel in a backup. A damaged one is left out, and blocks no record. */
export const carriedSettingsSchema = z.object({
  theme: ifValid(theme.unwrap()),
  weightUnit: ifValid(weightUnit.unwrap()),
  volumeUnit: ifValid(volumeUnit.unwrap()),
  sections: ifValid(z.array(switchSchema).max(200)),
  orderChangedAt: ifValid(layoutSchema.shape.orderChangedAt)
});

export type CarriedSettings = z.output<typeof carriedSettingsSchema>;

/** A file that has been read and checked. */
export interface Backup {
  exportedAt: string | null;
  settings: CarriedSettings;
  /** Its live records. */
  versions: Version[];
}

/** Told how much of a long task is done, from 0 to 1. */
export type OnProgress = (share: number) => void;
