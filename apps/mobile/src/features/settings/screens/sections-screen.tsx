import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { notify } from '@/components/ui/snackbar.store';
import { Text } from '@/components/ui/text';
import { TabStrip } from '@/sections/components/tab-strip';
import { useSections } from '@/sections/hooks/use-sections.hook';
import { isOn, visibleTabs } from '@/sections/layout';
import { adoptLayout, moveTab } from '@/sections/switching';
import { SwitchCard } from '../components/switch-card';
import { TabOrderRow } from '../components/tab-order-row';

export function SectionsScreen() {
  const { t } = useTranslation();
  const { registry, layout } = useSections();
  const tabs = visibleTabs(registry, layout);
  const move = (from: number, to: number) => moveTab(registry, from, to);

  function reset() {
    adoptLayout(registry);
    notify(t('sections.wasReset'), {
      label: t('common.undo'),
      onPress: () => adoptLayout(registry, layout)
    });
  }

  const switches = (
    <View className="gap-2 pb-3">
      <Text tone="soft" className="px-1 pb-2">
        {t('sections.intro')}
      </Text>
      {registry.map(section => (
        <SwitchCard
          key={section.key}
          section={section}
          isOn={key => isOn(layout, key)}
        />
      ))}
      {tabs.length > 0 && (
        <View className="pt-5">
          <Group title={t('sections.order')}>
            <Text variant="small" tone="soft" className="px-1">
              {t('sections.orderHint')}
            </Text>
          </Group>
        </View>
      )}
    </View>
  );

  return (
    <Screen
      back
      scroll={false}
      title={t('sections.title')}
      actions={
        <Button look="bare" label={t('sections.reset')} onPress={reset} />
      }
      footer={
        <Group title={t('sections.preview')}>
          <View className="-mx-3 overflow-hidden rounded-lg border border-hairline bg-surface">
            <TabStrip />
          </View>
        </Group>
      }
    >
      <ReorderableList
        data={tabs}
        keyExtractor={({ key }) => key}
        onReorder={({ from, to }) => move(from, to)}
        ListHeaderComponent={switches}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 64 }}
        renderItem={({ item, index }) => (
          <TabOrderRow
            section={item}
            index={index}
            count={tabs.length}
            onMove={move}
          />
        )}
      />
    </Screen>
  );
}
