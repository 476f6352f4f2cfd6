import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';

export function DataRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Archive}
      title={t('backup.title')}
      detail={t('backup.rowHint')}
      onPress={() => router.navigate('/settings/data')}
    />
  );
}
