import { nameField } from '@logbook/core/fields';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { DayField } from '@/components/ui/date-field';
import { TextField } from '@/components/ui/text-field';
import { useLogbook } from '@/db/use-logbook.hook';
import type { EntryForm } from '@/features/logs/components/entry-sheet';
import type { EntrySheetControl } from '@/features/logs/hooks/use-entry-sheet.hook';
import { SubjectSheet } from '@/features/sharing/components/subject-sheet';
import { pastDayInput } from '@/lib/forms/input-rules';
import { useToday } from '@/lib/time/use-now.hook';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import { chosenBabyId } from '../chosen-baby.store';

const rules = z.object({ name: nameField, birthDate: pastDayInput });

function BabyForm({ entry, draftKey, onSaved }: EntryForm<'Subject'>) {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const today = useToday();
  const form = useDraftForm({
    key: draftKey,
    initial: { name: entry?.name ?? '', birthDate: entry?.birthDate ?? today },
    rules,
    async save(fields) {
      const { id } = await write(tx =>
        tx.save('Subject', { id: entry?.id, kind: 'baby', ...fields })
      );
      if (!entry) chosenBabyId.set(id);
    },
    onSaved
  });

  return (
    <>
      <TextField
        label={t('common.name')}
        autoCapitalize="words"
        {...form.bind('name')}
        onSubmitEditing={form.submit}
      />
      <DayField label={t('baby.birthDate')} {...form.bind('birthDate')} />
      <SaveBar form={form} />
    </>
  );
}

export function BabySheet({ control }: { control: EntrySheetControl }) {
  const { t } = useTranslation();
  return (
    <SubjectSheet
      control={control}
      title={entry => t(entry ? 'baby.edit' : 'baby.add')}
    >
      {form => <BabyForm {...form} />}
    </SubjectSheet>
  );
}
