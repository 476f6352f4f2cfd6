import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyHint } from '@/components/ui/empty-hint';
import { Text } from '@/components/ui/text';
import { showMonth } from '@/lib/format/date.format';
import { useToday } from '@/lib/time/use-now.hook';
import { FilteredScreen } from '../components/filtered-screen';
import { MoodCalendar } from '../components/mood-calendar';
import { MoodKey } from '../components/mood-face';
import { WeeklyAverages } from '../components/weekly-averages';
import { useMoodFilter } from '../hooks/use-mood-filter.hook';
import { openMoodEntry } from '../hooks/use-mood-form.hook';
import { useTags } from '../hooks/use-tags.hook';
import { useTrends } from '../hooks/use-trends.hook';
import { SCALES } from '../mood.utils';
import type { TagSet } from '../tag.utils';
import { monthOf } from '../trends.utils';

function MonthOfTrends({ tagSet }: { tagSet: TagSet }) {
  const { t } = useTranslation();
  const today = useToday();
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
        <Card className="gap-1 px-1.5 pb-3 pt-1">
          <View className="flex-row items-center">
            <IconButton
              icon={ChevronLeft}
              label={t('mood.trends.previous')}
              disabled={!hasEarlier}
              onPress={() => step(-1)}
            />
            <Text
              variant="strong"
              role="heading"
              aria-level={2}
              className="flex-1 text-center"
            >
              {showMonth(trends.month)}
            </Text>
            <IconButton
              icon={ChevronRight}
              label={t('mood.trends.next')}
              disabled={!hasLater}
              onPress={() => step(1)}
            />
          </View>
          {hasEntries ? (
            <>
              <MoodCalendar {...trends} today={today} />
              <MoodKey />
            </>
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
