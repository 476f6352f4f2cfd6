import { mlField, nameField } from '@logbook/core/fields';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { MomentField } from '@/components/ui/date-field';
import { NumberField, TextField } from '@/components/ui/text-field';
import { useLogbook } from '@/db/use-logbook.hook';
import { typedMeasure, unitName } from '@/lib/format/number.format';
import { measureInput, pastMomentInput } from '@/lib/forms/input-rules';
import { usePreferences } from '@/lib/storage/preferences.store';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import { useKeyInUnit } from '@/sections/hooks/use-key-in-unit.hook';
import type { IntakeForm } from './intake-log';
import { RecentChips } from './recent-chips';

export function DrinkForm({
  entry,
  draftKey,
  onSaved,
  subjectId,
  latest,
  at
}: IntakeForm<'DrinkLog'>) {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const { volumeUnit } = usePreferences();
  const usual = t('nutrition.drinks.usual', { returnObjects: true });
  const model = entry ?? latest[0];

  const form = useDraftForm({
    key: useKeyInUnit(draftKey, volumeUnit, 'ml'),
    initial: {
      kind: model?.kind ?? usual.water,
      ml: typedMeasure(model?.ml, volumeUnit),
      at: entry?.at ?? at
    },
    rules: z.object({
      kind: nameField,
      ml: measureInput(mlField.positive(), volumeUnit, model?.ml),
      at: pastMomentInput
    }),
    save: fields =>
      write(tx => tx.save('DrinkLog', { id: entry?.id, subjectId, ...fields })),
    onSaved
  });

  return (
    <>
      <RecentChips
        names={[...latest.map(({ kind }) => kind), ...Object.values(usual)]}
        value={form.values.kind}
        onPick={kind => form.change({ kind })}
      />
      <View className="flex-row gap-3">
        <TextField
          label={t('nutrition.drinks.kind')}
          className="flex-1"
          {...form.bind('kind')}
        />
        <NumberField
          label={t('nutrition.amount')}
          unit={unitName(volumeUnit)}
          className="flex-1"
          {...form.bind('ml')}
          onSubmitEditing={form.submit}
        />
      </View>
      <MomentField {...form.bind('at')} />
      <SaveBar form={form} />
    </>
  );
}
