import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Bound } from '@/components/ui/field-frame';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { NumberField, TextField } from '@/components/ui/text-field';
import type { FoodTexts } from '../food-input';
import { MACROS, MEALS, type Meal } from '../food.utils';

interface Props {
  bind: (name: keyof FoodTexts) => Bound<string>;
  /** What the grams stand for: the amount eaten, or a serving. */
  gramsLabel: string;
}

/** A food's name, grams and values per 100 g. */
export function FoodFields({ bind, gramsLabel }: Props) {
  const { t } = useTranslation();
  const grams = t('nutrition.gramsUnit');

  return (
    <View className="gap-4">
      <TextField label={t('common.name')} {...bind('name')} />
      <View className="flex-row gap-3">
        <NumberField
          label={gramsLabel}
          unit={grams}
          className="flex-1"
          {...bind('grams')}
        />
        <NumberField
          label={t('nutrition.entry.kcal100')}
          unit={t('nutrition.kcalUnit')}
          className="flex-1"
          {...bind('kcal')}
        />
      </View>
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          {MACROS.map(macro => (
            <NumberField
              key={macro}
              label={t(`nutrition.nutrients.${macro}`)}
              unit={grams}
              className="flex-1"
              {...bind(macro)}
            />
          ))}
        </View>
        <Text variant="small" tone="soft">
          {t('nutrition.entry.macrosHint')}
        </Text>
      </View>
    </View>
  );
}

export function BarcodeField(
  props: Bound<string> & { onSubmitEditing?: () => void }
) {
  const { t } = useTranslation();
  return (
    <NumberField
      whole
      selectTextOnFocus={false}
      label={t('nutrition.scan.barcode')}
      {...props}
    />
  );
}

export function MealField(props: Bound<Meal> & { hideLabel?: boolean }) {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('nutrition.meal')}
      options={MEALS}
      nameOf={meal => t(`nutrition.meals.${meal}`)}
      {...props}
    />
  );
}
