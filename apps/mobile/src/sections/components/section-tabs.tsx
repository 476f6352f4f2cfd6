import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { router, Tabs, useFocusEffect, type Href } from 'expo-router';
import { View } from 'react-native';
import { COLUMN } from '@/components/ui/screen';
import { buzz } from '@/lib/platform/haptics';
import {
  openSection,
  useRegistry,
  useSections
} from '../hooks/use-sections.hook';
import { homeKey } from '../places';
import { TabStrip } from './tab-strip';

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const registry = useRegistry();
  const active = state.routes[state.index];

  function open(key: string) {
    buzz('tick');
    const section = registry.find(candidate => candidate.key === key);
    if (!section) navigation.navigate(key);
    else if (key === active?.name) router.dismissTo(`/${key}` as Href);
    else openSection(registry, section);
  }

  return (
    <View
      className="border-t border-hairline bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className={COLUMN}>
        <TabStrip activeKey={active?.name} onPress={open} />
      </View>
    </View>
  );
}

/**
 * The tab navigator. A hidden section keeps its route, so that a link can reach
 * its gate; the first visible tab leads, being where Back ends up.
 */
export function SectionTabs() {
  const { registry, layout } = useSections();
  const home = homeKey(registry, layout);

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name={home} />
    </Tabs>
  );
}

/** The route `/`, which passes on to the first visible tab. */
export function HomeRedirect() {
  const registry = useRegistry();
  useFocusEffect(() => openSection(registry));
  return null;
}
