import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useImport } from '../hooks/use-import.hook';
import { ImportSheet } from './import-sheet';

/** The whole import in one button, for first run, which has no routes to go to. */
export function RestoreButton({ onRestored }: { onRestored: () => void }) {
  const { t } = useTranslation();
  const importing = useImport(onRestored);
  return (
    <>
      <Button
        look="bare"
        label={t('backup.restore')}
        onPress={importing.choose}
      />
      <ImportSheet importing={importing} />
    </>
  );
}
