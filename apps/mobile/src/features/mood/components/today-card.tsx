import Smile from 'lucide-react-native/icons/smile';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { showScore, type MoodEntry } from '../mood.utils';
import type { TagSet } from '../tag.utils';
import { MoodFace } from './mood-face';
import { MoodDetails } from './mood-row';

export function TodayCard({
  entry,
  tagSet
}: {
  entry?: MoodEntry;
  tagSet: TagSet;
}) {
  const { t } = useTranslation();
  return (
    <Card accessible className="gap-2">
      <View className="flex-row items-center gap-4">
        <View className="flex-1">
          <Text variant="overline" tone="soft">
            {t('common.today')}
          </Text>
          <Text variant="heading">
            {entry ? showScore('mood', entry.mood) : t('mood.notYet')}
          </Text>
        </View>
        {entry ? (
          <MoodFace mood={entry.mood} size={56} />
        ) : (
          <View className="size-14 items-center justify-center rounded-full bg-quiet">
            <Icon as={Smile} tone="soft" size={34} />
          </View>
        )}
      </View>
      {entry ? (
        <MoodDetails entry={entry} tagSet={tagSet} />
      ) : (
        <Text variant="small" tone="soft">
          {t('mood.notYetHint')}
        </Text>
      )}
    </Card>
  );
}
