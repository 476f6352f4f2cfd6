import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';

export function NutritionScreen() {
  const { t } = useTranslation();
  return <Screen title={t('nutrition.title')} />;
}
