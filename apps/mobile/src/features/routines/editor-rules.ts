import { nameField, repsField, secondsField } from '@logbook/core/fields';
import { LIST_LENGTH, recordSchemas } from '@logbook/core/records';
import * as z from 'zod';
import type { Row } from '@/db/schema/records.schema';
import type { Exercise } from '@/features/exercises/exercise.utils';
import { t } from '@/i18n';
import { typedNumber } from '@/lib/format/number.format';
import { numberInput } from '@/lib/forms/input-rules';
import { timerSeconds } from './run-plan';

const common = { name: nameField, sound: z.boolean(), voice: z.boolean() };

const commonValues = (record: Row<'Routine' | 'IntervalTimer'> | null) => ({
  name: record?.name ?? '',
  sound: record?.sound ?? true,
  voice: record?.voice ?? false
});

const secondsInput = numberInput(secondsField);

export const intervalRules = z.object({
  prepSec: secondsInput,
  workSec: secondsInput,
  restSec: secondsInput,
  rounds: numberInput(recordSchemas.IntervalTimer.shape.rounds)
});

export const timerRules = intervalRules
  .extend(common)
  .refine(timer => timerSeconds(timer) !== 0, {
    path: ['workSec'],
    error: () => t('routines.timers.noTime')
  });

export const timerValues = (timer: Row<'IntervalTimer'> | null) => ({
  ...commonValues(timer),
  prepSec: typedNumber(timer?.prepSec ?? 10),
  workSec: typedNumber(timer?.workSec ?? 30),
  restSec: typedNumber(timer?.restSec ?? 15),
  rounds: typedNumber(timer?.rounds ?? 8)
});

type Step = Row<'Routine'>['steps'][number];

/** A step being edited. It holds both amounts, so that changing its mode loses neither. */
const stepValues = (step: Step, key: number) => ({
  key,
  /** Carries the exercise, and any fields from a newer version. */
  saved: step,
  mode: step.mode,
  time: typedNumber(step.seconds ?? 30),
  reps: typedNumber(step.reps ?? 10)
});

export type StepValues = ReturnType<typeof stepValues>;

export const withStep = (steps: StepValues[], { id, kind }: Exercise) => [
  ...steps,
  stepValues(
    {
      exerciseId: id,
      mode: kind === 'timed' ? 'time' : 'reps',
      seconds: null,
      reps: null
    },
    Math.max(-1, ...steps.map(({ key }) => key)) + 1
  )
];

export const routineValues = (routine: Row<'Routine'> | null) => ({
  ...commonValues(routine),
  steps: routine?.steps.map(stepValues) ?? []
});

const saved = recordSchemas.Routine.shape.steps.element;

const stepRules = z
  .discriminatedUnion('mode', [
    z.object({ saved, mode: z.literal('time'), time: secondsInput }),
    z.object({ saved, mode: z.literal('reps'), reps: numberInput(repsField) })
  ])
  .transform(step => ({
    ...step.saved,
    mode: step.mode,
    seconds: step.mode === 'time' ? step.time : null,
    reps: step.mode === 'reps' ? step.reps : null
  }));

export const routineRules = z.object({
  ...common,
  steps: z
    .array(stepRules)
    .max(LIST_LENGTH)
    .refine(steps => steps.length > 0, { error: () => t('routines.needsStep') })
});
