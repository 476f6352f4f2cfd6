import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { ErrorLine, type Bound } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';
import { NumberField } from '@/components/ui/text-field';
import { gramsInput } from '../food-input';
import { per100OfFood, portionOf, showKcal, type Food } from '../food.utils';

interface Props extends Bound<string> {
  /** Undefined once the food has been deleted. */
  food: Food | undefined;
  onRemove: () => void;
}

/** One food of a meal schedule, with its grams. */
export function MealItemRow({ food, onRemove, ...field }: Props) {
  const { t } = useTranslation();
  const name = food?.name ?? t('nutrition.schedules.gone');
  const grams = gramsInput.safeParse(field.value).data ?? 0;

  return (
    <View className="flex-row items-center gap-1 py-2 pl-4">
      <View className="flex-1">
        <Text className="font-medium" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" tone={food ? 'soft' : 'caution'}>
          {food
            ? showKcal(portionOf(per100OfFood(food), grams).kcal)
            : t('nutrition.schedules.skipped')}
        </Text>
        <ErrorLine error={field.error} />
      </View>
      <NumberField
        hideLabel
        hideError
        label={t('nutrition.schedules.amountOf', { name })}
        unit={t('nutrition.gramsUnit')}
        className="w-24"
        {...field}
      />
      <IconButton
        icon={X}
        tone="soft"
        label={t('nutrition.schedules.remove', { name })}
        onPress={onRemove}
      />
    </View>
  );
}
