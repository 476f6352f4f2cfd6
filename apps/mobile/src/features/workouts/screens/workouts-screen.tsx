import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';

export function WorkoutsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('workouts.title')} />;
}
