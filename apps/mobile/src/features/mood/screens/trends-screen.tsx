import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyHint } from '@/components/ui/empty-hint';
import { Stepper } from '@/components/ui/stepper';
import { showMonth } from '@/lib/format/date.format';
import { useToday } from '@/lib/time/use-now.hook';
import { FilteredScreen } from '../components/filtered-screen';
import { MoodCalendar } from '../components/mood-calendar';
import { MoodKey } from '../components/mood-face';
import { WeeklyAverages } from '../components/weekly-averages';
import { useMoodFilter } from '../hooks/use-mood-filter.hook';
import { openMoodEntry } from '../hooks/use-mood-day.hook';
import { useTags } from '../hooks/use-tags.hook';
import { useTrends } from '../hooks/use-trends.hook';
import { SCALES } from '../mood.utils';
import type { TagSet } from '../tag.utils';
import { monthOf } from '../trends.utils';

/** Below this width the calendar takes the gutters too, so that a day stays 44 wide. */
const NARROW = 354;

function MonthOfTrends({ tagSet }: { tagSet: TagSet }) {
  const { t } = useTranslation();
  const today = useToday();
  const isNarrow = useWindowDimensions().width < NARROW;
  const control = useMoodFilter(tagSet);
  const { trends, hasEarlier, hasLater, step } = useTrends(
    control.filter,
    today
  );
  const hasEntries = trends?.entries.some(
    ({ date }) => monthOf(date) === trends.month
  );

  return (
    <FilteredScreen control={control} title={t('mood.trends.title')}>
      {trends && (
        <Card
          className={isNarrow ? '-mx-4 rounded-none border-x-0 p-0' : 'p-0'}
        >
          <Stepper
            title={showMonth(trends.month)}
            previous={{
              label: t('mood.trends.previous'),
              disabled: !hasEarlier
            }}
            next={{ label: t('mood.trends.next'), disabled: !hasLater }}
            onStep={step}
          />
          {hasEntries ? (
            <View className="gap-1 px-1.5 py-3">
              <MoodCalendar {...trends} today={today} />
              <MoodKey />
            </View>
          ) : (
            <EmptyHint icon={ChartColumn} hint={t('mood.noneInRange')}>
              <Button
                icon={Plus}
                label={t('mood.add')}
                onPress={() => openMoodEntry(today)}
              />
            </EmptyHint>
          )}
        </Card>
      )}
      {trends &&
        hasEntries &&
        SCALES.map(scale => (
          <WeeklyAverages key={scale} scale={scale} {...trends} />
        ))}
    </FilteredScreen>
  );
}

export function TrendsScreen() {
  const tagSet = useTags();
  return tagSet ? <MonthOfTrends tagSet={tagSet} /> : null;
}
