import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { ToggleField } from '@/components/ui/toggle-row';
import { useLogbook } from '@/db/use-logbook.hook';
import type { EntryForm } from '@/features/logs/components/entry-sheet';
import { usePreferences } from '@/lib/storage/preferences.store';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import { useKeyInUnit } from '@/sections/hooks/use-key-in-unit.hook';
import { effortRules, fieldsOf, typedEffort } from '../effort-input';
import type { LoggedSet } from '../workout.utils';
import { EffortFields } from './effort-fields';

/** Corrects a set of a finished workout. */
export function PastSetForm({
  entry,
  draftKey,
  onSaved
}: EntryForm<'SetLog'> & { entry: LoggedSet }) {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const { weightUnit: unit } = usePreferences();
  const form = useDraftForm({
    key: useKeyInUnit(draftKey, unit, 'weight'),
    initial: { ...typedEffort(entry, unit), done: entry.done },
    rules: effortRules(entry, unit).and(z.object({ done: z.boolean() })),
    save: fields =>
      write(tx =>
        tx.update('SetLog', entry.id, {
          ...fields,
          doneAt: fields.done ? entry.doneAt : null
        })
      ),
    onSaved
  });

  return (
    <>
      <EffortFields fields={fieldsOf(entry)} unit={unit} bind={form.bind} />
      <ToggleField label={t('workouts.set.done')} {...form.bind('done')} />
      <SaveBar form={form} />
    </>
  );
}
