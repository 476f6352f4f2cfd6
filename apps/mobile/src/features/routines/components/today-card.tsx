import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Figures } from '@/components/ui/figures';
import { Text } from '@/components/ui/text';
import { useClock } from '@/features/clocks/hooks/use-clock.hook';
import { showNumber } from '@/lib/format/number.format';
import { useStored } from '@/lib/storage/stored-value';
import { useToday } from '@/lib/time/use-now.hook';
import { routinePlayer, timerPlayer, withRun, type Player } from '../players';

function useDoneToday({ clock, tally }: Player) {
  const today = useToday();
  const { day, count } = withRun(useStored(tally), useClock(clock));
  return day === today ? count : 0;
}

export function TodayCard({ withTimers }: { withTimers: boolean }) {
  const { t } = useTranslation();
  const routines = useDoneToday(routinePlayer);
  const timers = useDoneToday(timerPlayer);
  const figure = (
    label: 'routines.doneToday' | 'routines.timers.doneToday',
    count: number
  ) => ({ label: t(label, { count }), value: showNumber(count) });

  return (
    <Card className="gap-1">
      <Text variant="overline" tone="soft">
        {t('common.today')}
      </Text>
      <Figures
        items={[
          figure('routines.doneToday', routines),
          ...(withTimers ? [figure('routines.timers.doneToday', timers)] : [])
        ]}
      />
    </Card>
  );
}
