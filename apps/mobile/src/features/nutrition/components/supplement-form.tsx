import { recordSchemas } from '@logbook/core/records';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/ui/date-field';
import { TextField } from '@/components/ui/text-field';
import { useLogbook } from '@/db/use-logbook.hook';
import { pastMomentInput } from '@/lib/forms/input-rules';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import type { IntakeForm } from './intake-log';
import { RecentChips } from './recent-chips';

const rules = recordSchemas.SupplementLog.pick({
  name: true,
  dose: true
}).extend({ at: pastMomentInput });

export function SupplementForm({
  entry,
  draftKey,
  onSaved,
  subjectId,
  latest,
  at
}: IntakeForm<'SupplementLog'>) {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const form = useDraftForm({
    key: draftKey,
    initial: {
      name: entry?.name ?? '',
      dose: entry?.dose ?? '',
      at: entry?.at ?? at
    },
    rules,
    save: fields =>
      write(tx =>
        tx.save('SupplementLog', { id: entry?.id, subjectId, ...fields })
      ),
    onSaved
  });

  const repeat = (name: string) =>
    form.change({
      name,
      dose: latest.find(last => last.name === name)?.dose ?? ''
    });

  return (
    <>
      <RecentChips
        names={latest.map(({ name }) => name)}
        value={form.values.name}
        onPick={repeat}
      />
      <TextField label={t('common.name')} {...form.bind('name')} />
      <TextField
        label={t('nutrition.supplements.dose')}
        placeholder={t('nutrition.supplements.doseExample')}
        autoCapitalize="none"
        {...form.bind('dose')}
        onSubmitEditing={form.submit}
      />
      <MomentField {...form.bind('at')} />
      <SaveBar form={form} />
    </>
  );
}
