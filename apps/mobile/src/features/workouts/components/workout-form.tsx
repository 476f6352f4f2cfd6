import { nameField } from '@logbook/core/fields';
import { recordSchemas } from '@logbook/core/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { MomentField } from '@/components/ui/date-field';
import { NumberField, TextField } from '@/components/ui/text-field';
import { useLogbook } from '@/db/use-logbook.hook';
import type { EntryForm } from '@/features/logs/components/entry-sheet';
import { typedNumber } from '@/lib/format/number.format';
import {
  numberInput,
  optionalInput,
  pastMomentInput
} from '@/lib/forms/input-rules';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import { lengthOf, type Session } from '../workout.utils';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 1440;
const kcalField = recordSchemas.Session.shape.activityKcal.unwrap().unwrap();

/** Corrects a finished workout's name, time and calories. */
export function WorkoutForm({
  entry,
  draftKey,
  onSaved
}: EntryForm<'Session'> & { entry: Session }) {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const storedMs = lengthOf(entry);
  const storedMinutes =
    storedMs && Math.max(0, Math.floor(storedMs / MINUTE_MS));

  const form = useDraftForm({
    key: draftKey,
    initial: {
      name: entry.name ?? '',
      startedAt: entry.startedAt as string | null,
      minutes: typedNumber(storedMinutes),
      activityKcal: typedNumber(entry.activityKcal)
    },
    rules: z.object({
      name: optionalInput(nameField),
      startedAt: pastMomentInput,
      // One that was picked up again days later may keep its length.
      minutes: optionalInput(
        numberInput(z.int().max(Math.max(DAY_MINUTES, storedMinutes ?? 0)))
      ),
      activityKcal: optionalInput(numberInput(kcalField))
    }),
    save({ minutes, ...fields }) {
      const ms =
        minutes === storedMinutes ? storedMs : minutes && minutes * MINUTE_MS;
      const endedAt =
        ms === null
          ? null
          : new Date(Date.parse(fields.startedAt) + ms).toISOString();
      return write(tx =>
        tx.update('Session', entry.id, { ...fields, endedAt })
      );
    },
    onSaved
  });

  return (
    <>
      <TextField
        label={t('common.name')}
        placeholder={t('workouts.workout')}
        {...form.bind('name')}
      />
      <MomentField {...form.bind('startedAt')} />
      <View className="flex-row gap-3">
        <NumberField
          whole
          className="flex-1"
          label={t('workouts.duration')}
          unit={t('workouts.history.minutesUnit')}
          {...form.bind('minutes')}
        />
        <NumberField
          whole
          className="flex-1"
          label={t('workouts.history.energy')}
          unit={t('workouts.history.kcal')}
          {...form.bind('activityKcal')}
        />
      </View>
      <SaveBar form={form} />
    </>
  );
}
