import { shiftDay } from '@logbook/core/days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { showDay } from '@/lib/format/date.format';
import { totalOf, type FoodLog } from '../food.utils';
import { useViewedDay, viewDay } from '../hooks/use-viewed-day.hook';
import { NutrientTotals } from './nutrient-totals';

/** The date with its arrows, over the day's totals. */
export function DayCard({ logs }: { logs: FoodLog[] }) {
  const { t } = useTranslation();
  const { day, today } = useViewedDay();

  return (
    <Card className="p-0">
      <View className="flex-row items-center border-b border-hairline">
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousDay')}
          onPress={() => viewDay(shiftDay(day, -1))}
        />
        <Text
          variant="strong"
          tone={day === today ? 'ink' : 'ember'}
          aria-live="polite"
          className="flex-1 text-center"
        >
          {showDay(day, today)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('common.nextDay')}
          onPress={() => viewDay(shiftDay(day, 1))}
        />
      </View>
      <View className="p-4">
        <NutrientTotals label={t('nutrition.dayTotal')} total={totalOf(logs)} />
      </View>
    </Card>
  );
}
