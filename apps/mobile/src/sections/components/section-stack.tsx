import { TabActions, useNavigation, useRoute } from '@react-navigation/native';
import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useCloseScreen } from '@/lib/platform/use-close-screen.hook';
import {
  useIsVisible,
  useRegistry,
  useSections
} from '../hooks/use-sections.hook';
import { isOn } from '../layout';
import { readLayout } from '../layout.store';
import { homeKey, partAt } from '../places';
import type { Part, Section } from '../section.types';
import { Gate } from './gate';

function PartGate({ part, children }: PropsWithChildren<{ part: Part }>) {
  const hider = useIsVisible(part) ? undefined : part;
  return (
    <Gate hider={hider} leave={useCloseScreen()}>
      {children}
    </Gate>
  );
}

function SectionGate({
  section,
  children
}: PropsWithChildren<{ section: Section }>) {
  const registry = useRegistry();
  const tabs = useNavigation();
  const hider = useIsVisible(section) ? undefined : section;

  function leave() {
    const state = tabs.getState();
    if (state?.routes[state.index]?.name !== section.key) return;
    // Unlike navigating, jumping leaves a screen above the tabs where it is.
    tabs.dispatch(TabActions.jumpTo(homeKey(registry, readLayout(registry))));
  }

  return (
    <Gate hider={hider} leave={leave}>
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
  const users = registry.filter(({ pages }) =>
    pages?.some(page => page.route === name)
  );
  const hider = users.some(({ key }) => isOn(layout, key))
    ? undefined
    : users[0];

  return (
    <Gate hider={hider} leave={useCloseScreen()}>
      <Stack screenOptions={{ headerShown: false }} />
    </Gate>
  );
}
