import { mlField, nameField } from '@logbook/core/fields';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { MomentField } from '@/components/ui/date-field';
import { NumberField, TextField } from '@/components/ui/text-field';
import { useLogbook } from '@/db/use-logbook.hook';
import {
  showMeasure,
  typedMeasure,
  unitName
} from '@/lib/format/number.format';
import { measureInput, pastMomentInput } from '@/lib/forms/input-rules';
import { usePreferences } from '@/lib/storage/preferences.store';
import { sumOf } from '@/lib/utils/list.utils';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import { IntakeLog, type IntakeForm } from '../components/intake-log';
import { RecentChips } from '../components/recent-chips';
import { listDrinks } from '../intake.repository';
import { drinksPart } from '../nutrition.section';

function DrinkForm({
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
    // An amount typed in one unit must never be read in another.
    key: `${draftKey}/${volumeUnit}`,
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

export function DrinksScreen() {
  const { volumeUnit } = usePreferences();
  return (
    <IntakeLog
      part={drinksPart}
      type="DrinkLog"
      texts="nutrition.drinks"
      list={listDrinks}
      describe={({ kind, ml }) => ({
        title: kind,
        detail: showMeasure(ml, volumeUnit)
      })}
      totalOf={drinks =>
        showMeasure(
          sumOf(drinks, ({ ml }) => ml),
          volumeUnit,
          1
        )
      }
      Form={DrinkForm}
    />
  );
}
