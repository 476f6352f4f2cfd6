import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';

export function MoodScreen() {
  const { t } = useTranslation();
  return <Screen title={t('mood.title')} />;
}
