import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyHint } from '@/components/ui/empty-hint';
import { LongList } from '@/components/ui/long-list';
import { askFirst } from '@/components/ui/question.store';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useOnce } from '@/components/ui/use-once.hook';
import { useLogbook } from '@/db/use-logbook.hook';
import { usePagedRead } from '@/features/logs/hooks/use-paged-read.hook';
import { saveFile } from '@/lib/platform/files';
import {
  clearNotSynced,
  listNotSynced,
  NOT_SYNCED_TOPIC
} from '@/sync/not-synced.repository';
import { NotSyncedCard } from '../components/not-synced-card';

export function NotSyncedScreen() {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { items, loadMore } = usePagedRead(
    { key: ['not-synced'], topics: [NOT_SYNCED_TOPIC] },
    listNotSynced
  );

  const exportAll = useOnce(async () => {
    const entries = (await listNotSynced(logbook.db)).map(
      ({ type, reason, record }) => ({ type, reason, record })
    );
    await saveFile('not-synced', 'json', async write =>
      write(JSON.stringify(entries, null, 2))
    );
  });
  const clear = useOnce(async () => {
    const confirmed = await askFirst({
      title: t('account.notSynced.clearTitle'),
      message: t('account.notSynced.clearMessage'),
      action: t('account.notSynced.clear')
    });
    if (confirmed) await logbook.write(clearNotSynced);
  });
  const hasAny = !!items?.length;

  return (
    <Screen
      back
      scroll={false}
      title={t('account.notSynced.title')}
      footer={
        hasAny && (
          <View className="flex-row gap-2">
            <Button
              look="danger"
              className="flex-1"
              label={t('account.notSynced.clear')}
              onPress={clear}
            />
            <Button
              className="flex-1"
              label={t('account.notSynced.export')}
              onPress={exportAll}
            />
          </View>
        )
      }
    >
      <LongList
        data={items}
        keyExtractor={({ serial }) => String(serial)}
        onEndReached={loadMore}
        ListHeaderComponent={
          hasAny ? (
            <Text tone="soft" className="pb-4">
              {t('account.notSynced.hint')}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          items && (
            <EmptyHint icon={CloudCheck} hint={t('account.notSynced.empty')} />
          )
        }
        renderItem={({ item }) => <NotSyncedCard {...item} />}
      />
    </Screen>
  );
}
