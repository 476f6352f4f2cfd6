import { shiftDay } from '@logbook/core/days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Figures } from '@/components/ui/figures';
import { Text } from '@/components/ui/text';
import { showDay } from '@/lib/format/date.format';
import {
  MACROS,
  showGrams,
  showKcal,
  totalOf,
  type FoodLog
} from '../food.utils';
import { useViewedDay, viewDay } from '../hooks/use-viewed-day.hook';

/** The date with its arrows, over the day's totals. */
export function DayCard({ logs }: { logs: FoodLog[] }) {
  const { t } = useTranslation();
  const { day, today } = useViewedDay();
  const total = totalOf(logs);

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
      <View
        role="group"
        aria-label={t('nutrition.dayTotal')}
        className="gap-3 p-4"
      >
        <View accessible>
          <Text variant="overline" tone="soft">
            {t('nutrition.dayTotal')}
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
    </Card>
  );
}
