import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Bound } from '@/components/ui/field-frame';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { NumberField, TextField } from '@/components/ui/text-field';
import { classes } from '@/lib/utils/classes.utils';
import type { FoodTexts } from '../food-input';
import { MACROS, MEALS, type Meal } from '../food.utils';

/** The width, at normal text size, below which the calories' label would wrap beside the grams. */
const SIDE_BY_SIDE = 280;

interface Props {
  bind: (name: keyof FoodTexts) => Bound<string>;
  /** What the grams stand for: the amount eaten, or a serving. */
  gramsLabel: string;
}

/** A food's name, grams and values per 100 g. */
export function FoodFields({ bind, gramsLabel }: Props) {
  const { t } = useTranslation();
  const grams = t('nutrition.gramsUnit');
  const { width, fontScale } = useWindowDimensions();
  const isRoomy = width / fontScale >= SIDE_BY_SIDE;
  const half = classes(isRoomy && 'flex-1');

  return (
    <View className="gap-4">
      <TextField label={t('common.name')} {...bind('name')} />
      <View className={classes('gap-3', isRoomy && 'flex-row')}>
        <NumberField
          label={gramsLabel}
          unit={grams}
          className={half}
          {...bind('grams')}
        />
        <NumberField
          label={t('nutrition.entry.kcal100')}
          unit={t('nutrition.kcalUnit')}
          className={half}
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
