import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Figures } from '@/components/ui/figures';
import { Text } from '@/components/ui/text';
import { showSpan } from '@/lib/format/date.format';
import { showMeasure, showNumber } from '@/lib/format/number.format';
import { usePreferences } from '@/lib/storage/preferences.store';
import { useNow } from '@/lib/time/use-now.hook';
import {
  FEED_TYPES,
  showMinutes,
  totalsOf,
  type BabyEvent
} from '../baby-event.utils';

export function BabySummary({
  latest,
  todays
}: {
  latest: BabyEvent[];
  todays: BabyEvent[];
}) {
  const { t } = useTranslation();
  const { volumeUnit } = usePreferences();
  const now = useNow(15_000);
  const { feeds, ml, minutes, poops } = totalsOf(todays);

  function sinceLastFeed() {
    const feed = latest.find(({ type }) => FEED_TYPES.includes(type));
    if (!feed) return t('baby.noFeed');
    const ms = now - Date.parse(feed.at);
    return ms < 60_000
      ? t('baby.justNow')
      : t('baby.ago', { span: showSpan(ms) });
  }

  return (
    <Card className="gap-3">
      <View accessible>
        <Text variant="overline" tone="soft">
          {t('baby.lastFeed')}
        </Text>
        <Text variant="heading">{sinceLastFeed()}</Text>
      </View>
      <View className="h-px bg-hairline" />
      <Figures
        items={[
          { label: t('baby.feedsToday'), value: showNumber(feeds) },
          { label: t('baby.milk'), value: showMeasure(ml, volumeUnit) },
          ...(minutes
            ? [{ label: t('baby.atBreast'), value: showMinutes(minutes) }]
            : []),
          { label: t('baby.poopsToday'), value: showNumber(poops) }
        ]}
      />
    </Card>
  );
}
