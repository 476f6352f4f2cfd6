import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figures } from '@/components/ui/figures';
import { Text } from '@/components/ui/text';
import { MACROS, showGrams, showKcal, type Nutrients } from '../food.utils';

export function NutrientTotals({
  label,
  total
}: {
  label: string;
  total: Nutrients;
}) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={label} className="gap-3">
      <View accessible>
        <Text variant="overline" tone="soft">
          {label}
        </Text>
        <Text variant="heading" tabular>
          {showKcal(total.kcal)}
        </Text>
      </View>
      <Figures
        items={MACROS.map(macro => ({
          label: t(`nutrition.nutrients.${macro}`),
          value: showGrams(total[macro])
        }))}
      />
    </View>
  );
}
