import { router } from 'expo-router';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { useSections } from '@/sections/hooks/use-sections.hook';
import { visibleSections } from '@/sections/layout';

export function SectionsRow() {
  const { t } = useTranslation();
  const { registry, layout } = useSections();
  const on = visibleSections(registry, layout).length;

  return (
    <ListRow
      icon={ToggleRight}
      title={t('sections.title')}
      detail={t('sections.onCount', { on, all: registry.length })}
      onPress={() => router.navigate('/settings/sections')}
    />
  );
}
