import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { notify } from '@/components/ui/snackbar.store';
import { Text } from '@/components/ui/text';
import { useSections } from '@/sections/hooks/use-sections.hook';
import { isOn, visibleTabs } from '@/sections/layout';
import { adoptLayout, moveTab } from '@/sections/switching';
import { SwitchCard } from '../components/switch-card';
import { TabBarPreview } from '../components/tab-bar-preview';
import { TabOrderRow } from '../components/tab-order-row';

export function SectionsScreen() {
  const { t } = useTranslation();
  const { registry, layout } = useSections();
  const tabs = visibleTabs(registry, layout);
  // A pan in any direction would swallow the swipe that goes back.
  const verticalPan = Gesture.Pan().activeOffsetY([-4, 4]);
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
      snackbar={false}
      footer={<TabBarPreview />}
    >
      <ReorderableList
        data={tabs}
        panGesture={verticalPan}
        keyExtractor={({ key }) => key}
        onReorder={({ from, to }) => move(from, to)}
        ListHeaderComponent={switches}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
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
