import { recordSchemas } from '@logbook/core/records';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/ui/date-field';
import { TextField } from '@/components/ui/text-field';
import { useLogbook } from '@/db/use-logbook.hook';
import { pastMomentInput } from '@/lib/forms/input-rules';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import { IntakeLog, type IntakeForm } from '../components/intake-log';
import { RecentChips } from '../components/recent-chips';
import { listSupplements } from '../intake.repository';
import { supplementsPart } from '../nutrition.section';

const rules = recordSchemas.SupplementLog.pick({
  name: true,
  dose: true
}).extend({ at: pastMomentInput });

function SupplementForm({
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

export function SupplementsScreen() {
  return (
    <IntakeLog
      part={supplementsPart}
      type="SupplementLog"
      texts="nutrition.supplements"
      list={listSupplements}
      describe={({ name, dose }) => ({ title: name, detail: dose })}
      Form={SupplementForm}
    />
  );
}
