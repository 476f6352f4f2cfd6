import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';

export function RoutinesScreen() {
  const { t } = useTranslation();
  return <Screen title={t('routines.title')} />;
}
