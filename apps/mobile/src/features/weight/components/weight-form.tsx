import { kgField } from '@logbook/core/fields';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { DayField } from '@/components/ui/date-field';
import { NumberField } from '@/components/ui/text-field';
import { useLogbook } from '@/db/use-logbook.hook';
import type { EntryForm } from '@/features/logs/components/entry-sheet';
import { typedMeasure, unitName } from '@/lib/format/number.format';
import { measureInput, pastDayInput } from '@/lib/forms/input-rules';
import { usePreferences } from '@/lib/storage/preferences.store';
import { useToday } from '@/lib/time/use-now.hook';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import { useKeyInUnit } from '@/sections/hooks/use-key-in-unit.hook';

export function WeightForm({
  entry,
  draftKey,
  onSaved
}: EntryForm<'WeightLog'>) {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const { weightUnit } = usePreferences();
  const today = useToday();
  const form = useDraftForm({
    key: useKeyInUnit(draftKey, weightUnit, 'kg'),
    initial: {
      kg: typedMeasure(entry?.kg, weightUnit),
      date: entry?.date ?? today
    },
    rules: z.object({
      kg: measureInput(kgField.positive(), weightUnit, entry?.kg),
      date: pastDayInput
    }),
    save: fields =>
      write(tx => tx.save('WeightLog', { id: entry?.id, ...fields })),
    onSaved
  });

  return (
    <>
      <NumberField
        label={t('weight.field')}
        unit={unitName(weightUnit)}
        autoFocus={!entry}
        {...form.bind('kg')}
        onSubmitEditing={form.submit}
      />
      <DayField label={t('common.date')} {...form.bind('date')} />
      <SaveBar form={form} />
    </>
  );
}
