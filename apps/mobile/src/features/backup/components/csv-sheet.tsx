import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useRegistry } from '@/sections/hooks/use-sections.hook';
import { csvLogsOf } from '../export-csv';
import { useExport } from '../hooks/use-export.hook';
import { ExportStatus } from './export-status';

export function CsvSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const registry = useRegistry();
  const { state, saveCsv } = useExport();

  return (
    <Sheet open title={t('backup.csv')} onClose={onClose}>
      <ExportStatus state={state}>
        <Text tone="soft">{t('backup.csvHint')}</Text>
      </ExportStatus>
      <RowCard>
        {csvLogsOf(registry).map(({ key, icon, title, csv }) => (
          <ListRow
            key={key}
            icon={icon}
            title={title()}
            onPress={() => saveCsv(key, csv)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
