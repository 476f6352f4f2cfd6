import Download from 'lucide-react-native/icons/download';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card, Group, RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSections } from '@/sections/hooks/use-sections.hook';
import { isOn } from '@/sections/layout';
import type { Section } from '@/sections/section.types';
import { CsvSheet } from '../components/csv-sheet';
import { EraseSheet } from '../components/erase-sheet';
import { ExportButton } from '../components/export-button';
import { ImportSheet } from '../components/import-sheet';
import { showCount } from '../components/tally-list';
import { useImport } from '../hooks/use-import.hook';
import { useTally } from '../hooks/use-tally.hook';
import { entriesIn } from '../tally';

export function DataScreen() {
  const { t } = useTranslation();
  const { layout } = useSections();
  const tally = useTally();
  const importing = useImport();
  const [choosesLog, setChoosesLog] = useState(false);
  const [erasing, setErasing] = useState<{ section: Section | null }>();

  return (
    <Screen back title={t('backup.title')}>
      <Group
        title={t('backup.backup')}
        aside={tally && t('sections.entries', { count: entriesIn(tally) })}
      >
        <Card className="gap-4">
          <Text tone="soft">{t('backup.backupHint')}</Text>
          <View className="gap-2">
            <ExportButton look="filled" label={t('backup.export')} />
            <Button
              look="outlined"
              icon={Download}
              label={t('backup.importBackup')}
              onPress={importing.choose}
            />
          </View>
        </Card>
        <RowCard>
          <ListRow
            icon={Table}
            title={t('backup.csv')}
            detail={t('backup.csvRowHint')}
            onPress={() => setChoosesLog(true)}
          />
        </RowCard>
      </Group>

      {!!tally && (
        <Group title={t('backup.erase')}>
          <Text variant="small" tone="soft" className="px-1">
            {t('backup.eraseHint')}
          </Text>
          <RowCard>
            {tally.sections.map(({ section, ...count }) => (
              <ListRow
                key={section.key}
                icon={section.icon}
                title={section.title()}
                detail={showCount(count, !isOn(layout, section.key))}
                control={
                  <Button
                    look="bare"
                    className="-mr-3 px-3"
                    label={t('backup.erase')}
                    aria-label={t('backup.eraseOne', {
                      title: section.title()
                    })}
                    disabled={!count.records}
                    onPress={() => setErasing({ section })}
                  />
                }
              />
            ))}
          </RowCard>
          <Button
            look="danger"
            icon={Trash}
            label={t('backup.deleteAll')}
            onPress={() => setErasing({ section: null })}
          />
        </Group>
      )}

      <ImportSheet importing={importing} />
      {choosesLog && <CsvSheet onClose={() => setChoosesLog(false)} />}
      {!!erasing && !!tally && (
        <EraseSheet
          section={erasing.section}
          tally={tally}
          onClose={() => setErasing(undefined)}
        />
      )}
    </Screen>
  );
}
