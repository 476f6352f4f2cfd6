import { TabActions, useNavigation, useRoute } from '@react-navigation/native';
import { Stack, usePathname } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useCloseScreen } from '@/lib/platform/use-close-screen.hook';
import { useRegistry, useSections } from '../hooks/use-sections.hook';
import { hidersOf, visibleTabs } from '../layout';
import { MORE_KEY, partAt } from '../places';
import type { Part, Section } from '../section.types';
import { Gate } from './gate';

function PartGate({ part, children }: PropsWithChildren<{ part: Part }>) {
  const { registry, layout } = useSections();
  return (
    <Gate
      hiders={hidersOf(registry, layout, part.key)}
      leave={useCloseScreen()}
    >
      {children}
    </Gate>
  );
}

function SectionGate({
  section,
  children
}: PropsWithChildren<{ section: Section }>) {
  const { registry, layout } = useSections();
  const tabs = useNavigation();
  // A link into a hidden part of a hidden section needs both switched on.
  const [, key, ...rest] = usePathname().split('/');
  const part =
    key === section.key ? partAt(section, rest.join('/')) : undefined;
  const own = hidersOf(registry, layout, section.key);

  function leave() {
    const state = tabs.getState();
    if (state?.routes[state.index]?.name !== section.key) return;
    const [first] = visibleTabs(registry, layout);
    // Unlike navigating, jumping leaves a screen above the tabs where it is.
    tabs.dispatch(TabActions.jumpTo(first?.key ?? MORE_KEY));
  }

  return (
    <Gate
      hiders={own.length && part ? hidersOf(registry, layout, part.key) : own}
      leave={leave}
    >
      {children}
    </Gate>
  );
}

/** The layout of a section's routes. The folder's name says which section it is. */
export function SectionStack() {
  const { name } = useRoute();
  const section = useRegistry().find(({ key }) => key === name);
  if (!section) throw new Error(`The section ${name} is not in the registry`);

  return (
    <SectionGate section={section}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => {
          const part = partAt(section, route.name);
          return part ? <PartGate part={part}>{children}</PartGate> : children;
        }}
      />
    </SectionGate>
  );
}

/** The layout of a page that several sections list: open while any of them is on. */
export function SharedPageStack() {
  const { name } = useRoute();
  const { registry, layout } = useSections();
  const hidersByUser = registry
    .filter(({ pages }) => pages?.some(page => page.route === name))
    .map(({ key }) => hidersOf(registry, layout, key));
  const allHidden = hidersByUser.every(hiders => hiders.length > 0);

  return (
    <Gate
      hiders={(allHidden && hidersByUser[0]) || []}
      leave={useCloseScreen()}
    >
      <Stack screenOptions={{ headerShown: false }} />
    </Gate>
  );
}
