import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useSections } from '@/sections/hooks/use-sections.hook';
import { isRecordVisible } from '@/sections/layout';
import type { NotSynced } from '@/sync/not-synced.repository';
import { inWords, showFields } from '../not-synced.utils';

export function NotSyncedCard({ type, record, reason }: NotSynced) {
  const { t } = useTranslation();
  const { registry, layout } = useSections();
  const isShown = isRecordVisible(registry, layout, type, record);

  return (
    <Card className="mb-3 gap-1">
      <Text variant="strong">
        {isShown ? inWords(type) : t('account.notSynced.hidden')}
      </Text>
      {isShown && (
        <>
          <Text variant="label" tone="caution">
            {t(`account.notSynced.reasons.${reason}`)}
          </Text>
          <Text variant="small" tone="soft" selectable>
            {showFields(record)}
          </Text>
        </>
      )}
    </Card>
  );
}
