import { useTranslation } from 'react-i18next';
import { Card, Group } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { BarChart } from '@/features/charts/components/bar-chart';
import { showDate } from '@/lib/format/date.format';
import { showNumber } from '@/lib/format/number.format';
import { usePalette } from '@/theme/use-palette.hook';
import type { Trends } from '../hooks/use-trends.hook';
import { SCORES, type Scale } from '../mood.utils';
import { averageOf } from '../trends.utils';

const TICKS = [0, ...SCORES];

export function WeeklyAverages({
  scale,
  month,
  weeks,
  entries
}: Trends & { scale: Scale }) {
  const { t } = useTranslation();
  const { ember, calm } = usePalette();
  const bars = weeks.map(week => {
    const [start = month] = week;
    return {
      // The calendar above gives the year.
      label: showDate(start, start),
      value: averageOf(entries, week, scale)
    };
  });
  const lines = bars.flatMap(({ label, value }) =>
    value === null
      ? []
      : t('mood.trends.week', { date: label, average: showNumber(value, 1) })
  );

  return (
    <Group
      title={t(`mood.trends.weekly.${scale}`)}
      aside={t('mood.trends.average')}
    >
      <Card className="px-3">
        {lines.length ? (
          <BarChart
            description={[t(`mood.trends.averages.${scale}`), ...lines].join(
              '\n'
            )}
            ticks={TICKS}
            bars={bars}
            colour={scale === 'mood' ? ember : calm}
          />
        ) : (
          <Text tone="soft">{t('mood.trends.noEnergy')}</Text>
        )}
      </Card>
    </Group>
  );
}
