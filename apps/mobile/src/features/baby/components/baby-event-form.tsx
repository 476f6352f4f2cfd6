import { mlField, noteField } from '@logbook/core/fields';
import { recordSchemas } from '@logbook/core/records';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { MomentField } from '@/components/ui/date-field';
import { Segments } from '@/components/ui/segments';
import { NumberField, TextField } from '@/components/ui/text-field';
import { useLogbook } from '@/db/use-logbook.hook';
import type { EntryForm } from '@/features/logs/components/entry-sheet';
import {
  typedMeasure,
  typedNumber,
  unitName
} from '@/lib/format/number.format';
import {
  measureInput,
  numberInput,
  pastMomentInput
} from '@/lib/forms/input-rules';
import { usePreferences } from '@/lib/storage/preferences.store';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import { useKeyInUnit } from '@/sections/hooks/use-key-in-unit.hook';
import {
  MEASURED_BY,
  type BabyEvent,
  type EventType
} from '../baby-event.utils';

const fields = recordSchemas.BabyEvent.shape;
const SIDES = fields.side.unwrap().unwrap().options;

interface Props extends EntryForm<'BabyEvent'> {
  babyId: string;
  type: EventType;
  /** The last event of this type, whose amount a new one starts with. */
  last?: BabyEvent;
}

export function BabyEventForm({
  entry,
  draftKey,
  onSaved,
  babyId,
  type,
  last
}: Props) {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const { volumeUnit } = usePreferences();
  const model = entry ?? last;
  const measure = MEASURED_BY[type];

  const { rule, typed, ...amountField } = {
    ml: {
      label: t('baby.amount'),
      unit: unitName(volumeUnit),
      typed: typedMeasure(model?.ml, volumeUnit),
      rule: measureInput(mlField.positive(), volumeUnit, model?.ml)
    },
    durationMin: {
      label: t('baby.duration'),
      unit: t('baby.minutesUnit'),
      typed: typedNumber(model?.durationMin),
      rule: numberInput(fields.durationMin.unwrap().unwrap().min(1))
    },
    count: {
      label: t('baby.count'),
      typed: typedNumber(entry?.count ?? 1),
      rule: numberInput(fields.count.unwrap().unwrap().min(1))
    }
  }[measure];

  const form = useDraftForm({
    key: useKeyInUnit(
      draftKey,
      volumeUnit,
      measure === 'ml' ? 'amount' : undefined
    ),
    initial: {
      amount: typed,
      side: entry?.side ?? null,
      at: entry?.at ?? null,
      note: entry?.note ?? ''
    },
    rules: z.object({
      amount: rule,
      side: fields.side,
      at: pastMomentInput,
      note: noteField
    }),
    save: ({ amount, note, ...rest }) =>
      write(tx =>
        tx.save('BabyEvent', {
          id: entry?.id,
          subjectId: babyId,
          type,
          ...rest,
          [measure]: amount,
          note: note || null
        })
      ),
    onSaved
  });

  return (
    <>
      <NumberField
        {...amountField}
        autoFocus={!typed}
        whole={measure !== 'ml'}
        {...form.bind('amount')}
        onSubmitEditing={form.submit}
      />
      {type === 'breast' && (
        <Segments
          label={t('baby.side')}
          options={SIDES}
          nameOf={side => t(`baby.sides.${side}`)}
          {...form.bind('side')}
        />
      )}
      <MomentField {...form.bind('at')} />
      <TextField label={t('common.note')} {...form.bind('note')} />
      <SaveBar form={form} />
    </>
  );
}
