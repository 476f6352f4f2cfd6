import { router, type Href } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card, RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { CoachCard } from '@/features/ai/components/coach-card';
import { JoinRow } from '@/features/sharing/components/join-row';
import { openSection, useSections } from '@/sections/hooks/use-sections.hook';
import { visibleSections } from '@/sections/layout';

export function MoreScreen() {
  const { t } = useTranslation();
  const { registry, layout } = useSections();
  const visible = visibleSections(registry, layout);
  const rows = visible.filter(({ placement }) => placement === 'more');
  const pages = [...new Set(visible.flatMap(section => section.pages ?? []))];

  return (
    <Screen title={t('sections.more')}>
      {visible.length === 0 && (
        <Card className="gap-3">
          <Text tone="soft">{t('sections.allOff')}</Text>
          <Button
            icon={ToggleRight}
            label={t('sections.choose')}
            onPress={() => router.navigate('/settings/sections')}
          />
        </Card>
      )}
      {rows.length + pages.length > 0 && (
        <RowCard>
          {rows.map(section => (
            <ListRow
              key={section.key}
              icon={section.icon}
              title={section.title()}
              onPress={() => openSection(registry, section)}
            />
          ))}
          {pages.map(({ route, icon, title }) => (
            <ListRow
              key={route}
              icon={icon}
              title={title()}
              onPress={() => router.navigate(`/${route}` as Href)}
            />
          ))}
        </RowCard>
      )}
      <CoachCard />
      <RowCard>
        <JoinRow />
        <ListRow
          icon={Settings}
          title={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </RowCard>
    </Screen>
  );
}
