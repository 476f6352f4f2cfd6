import { NAME_LENGTH, nameField, textField } from '@logbook/core/fields';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { TextField } from '@/components/ui/text-field';
import { useLogbook } from '@/db/use-logbook.hook';
import type { EntryForm } from '@/features/logs/components/entry-sheet';
import type { EntrySheetControl } from '@/features/logs/hooks/use-entry-sheet.hook';
import { SubjectSheet } from '@/features/sharing/components/subject-sheet';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';

const rules = z.object({
  name: nameField,
  relation: textField(NAME_LENGTH).transform(text => text || null)
});

function PersonForm({ entry, draftKey, onSaved }: EntryForm<'Subject'>) {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const form = useDraftForm({
    key: draftKey,
    initial: { name: entry?.name ?? '', relation: entry?.relation ?? '' },
    rules,
    save: fields =>
      write(tx =>
        tx.save('Subject', { id: entry?.id, kind: 'person', ...fields })
      ),
    onSaved
  });

  return (
    <>
      <TextField
        label={t('common.name')}
        autoCapitalize="words"
        {...form.bind('name')}
      />
      <TextField
        label={t('nutrition.people.relation')}
        placeholder={t('nutrition.people.relationExample')}
        {...form.bind('relation')}
        onSubmitEditing={form.submit}
      />
      <SaveBar form={form} />
    </>
  );
}

export function PersonSheet({ control }: { control: EntrySheetControl }) {
  const { t } = useTranslation();
  return (
    <SubjectSheet
      control={control}
      title={entry => t(`nutrition.people.${entry ? 'edit' : 'add'}`)}
    >
      {form => <PersonForm {...form} />}
    </SubjectSheet>
  );
}
