import { shiftDay } from '@logbook/core/days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Figures } from '@/components/ui/figures';
import { Stepper } from '@/components/ui/stepper';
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
      <Stepper
        title={showDay(day, today)}
        tone={day === today ? 'ink' : 'ember'}
        previous={{ label: t('common.previousDay') }}
        next={{ label: t('common.nextDay') }}
        onStep={days => viewDay(shiftDay(day, days))}
      />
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
