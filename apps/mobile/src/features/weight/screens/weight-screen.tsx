import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';

export function WeightScreen() {
  const { t } = useTranslation();
  return <Screen title={t('weight.title')} />;
}
