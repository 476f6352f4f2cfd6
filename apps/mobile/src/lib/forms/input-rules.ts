import { dayOf } from '@logbook/core/days';
import { dayField, instantField } from '@logbook/core/fields';
import { parseDecimal } from '@logbook/core/numbers';
import { toStoredUnit, type Unit } from '@logbook/core/units';
import * as z from 'zod';
import { t } from '@/i18n';
import {
  DECIMAL_MARK,
  showMeasure,
  showNumber,
  typedMeasure,
  typedNumber
} from '@/lib/format/number.format';

/** Words a broken rule for the person who typed the value. */
export function explainIssue(
  issue: z.core.$ZodIssue,
  show: (limit: number) => string = showNumber
) {
  switch (issue.code) {
    case 'too_big': {
      const limit = show(Number(issue.maximum));
      if (issue.origin === 'string')
        return t('common.input.tooLong', { limit });
      if (issue.origin === 'array') return t('common.input.tooMany', { limit });
      return t('common.input.atMost', { limit });
    }
    case 'too_small': {
      const limit = show(Number(issue.minimum));
      if (issue.origin === 'string') return t('common.input.required');
      if (issue.origin === 'array') return t('common.input.tooFew', { limit });
      return issue.inclusive
        ? t('common.input.atLeast', { limit })
        : t('common.input.above', { limit });
    }
    case 'invalid_type':
      return issue.expected === 'int'
        ? t('common.input.whole')
        : t('common.input.required');
    case 'invalid_value':
      return t('common.input.required');
    case 'invalid_format':
      return issue.format.startsWith('date')
        ? t('common.input.date')
        : issue.message;
    default:
      return issue.message;
  }
}

function whyNotNumber(text: string) {
  if (!text.trim()) return t('common.input.required');
  if (/^\s*[-−]\s*\d/.test(text)) return t('common.input.negative');
  return t('common.input.number', { example: typedNumber(12) });
}

function typedInput(
  field: z.ZodType<number>,
  toStored: (shown: number, text: string) => number,
  show?: (limit: number) => string
) {
  return z.string().transform((text, context) => {
    const shown = parseDecimal(text, DECIMAL_MARK);
    const checked =
      shown === null ? null : field.safeParse(toStored(shown, text));
    if (checked?.success) return checked.data;
    const [issue] = checked?.error.issues ?? [];
    context.addIssue(issue ? explainIssue(issue, show) : whyNotNumber(text));
    return z.NEVER;
  });
}

/** Typed text to a number that `field` accepts. */
export const numberInput = (field: z.ZodType<number>) =>
  typedInput(field, shown => shown);

/**
 * Text typed in the user's unit to stored kg or ml, to which the limits apply.
 * Text that still shows `stored` gives exactly `stored`, so saving never drifts.
 */
export const measureInput = (
  field: z.ZodType<number>,
  unit: Unit,
  stored?: number | null
) =>
  typedInput(
    field,
    (shown, text) =>
      stored != null && text === typedMeasure(stored, unit)
        ? stored
        : toStoredUnit(shown, unit),
    limit => showMeasure(limit, unit)
  );

/** Lets a field be left empty, which gives null. */
export const optionalInput = <Output>(input: z.ZodType<Output, string>) =>
  z
    .string()
    .transform(text => (text.trim() ? text : null))
    .pipe(input.nullable());

const inFuture = { error: () => t('common.input.future') };

// Two caregivers' clocks differ a little, and each may edit the other's entry.
const CLOCK_SLACK_MS = 5 * 60_000;

export const pastDayInput = dayField.refine(
  day => day <= dayOf(Date.now()),
  inFuture
);

/** The value of a `MomentField`, where null stands for the moment of saving. */
export const pastMomentInput = instantField
  .refine(at => Date.parse(at) <= Date.now() + CLOCK_SLACK_MS, inFuture)
  .nullable()
  .transform(at => at ?? new Date().toISOString());
