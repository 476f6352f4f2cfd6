import { activityDraftSchema, type ActivityDraft } from '@logbook/core/ai';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Text } from '@/components/ui/text';
import { NumberField } from '@/components/ui/text-field';
import { typedNumber } from '@/lib/format/number.format';
import { numberInput } from '@/lib/forms/input-rules';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import type { MemoryKey } from '@/sections/remembered';
import { estimateActivity } from '../assistants';
import { AssistantButton } from './assistant-button';

const rules = z.object({ kcal: numberInput(activityDraftSchema.shape.kcal) });

interface Props {
  memoryKey: MemoryKey;
  save: (kcal: number) => Promise<unknown>;
}

function KcalForm({
  memoryKey,
  save,
  draft,
  onSaved
}: Props & { draft: ActivityDraft; onSaved: () => void }) {
  const { t } = useTranslation();
  const form = useDraftForm({
    key: `${memoryKey}/answer/changes`,
    initial: { kcal: typedNumber(draft.kcal) },
    rules,
    save: ({ kcal }) => save(kcal),
    onSaved
  });

  return (
    <>
      <Text variant="strong">{draft.name}</Text>
      <NumberField
        whole
        label={t('ai.activity.kcal')}
        unit={t('ai.activity.unit')}
        {...form.bind('kcal')}
      />
      <SaveBar form={form} />
    </>
  );
}

export function ActivityEstimate(props: Props) {
  return (
    <AssistantButton
      assistant="activity"
      memoryKey={props.memoryKey}
      ask={estimateActivity}
      answerSchema={activityDraftSchema}
    >
      {(draft, finish) => (
        <KcalForm {...props} draft={draft} onSaved={finish} />
      )}
    </AssistantButton>
  );
}
