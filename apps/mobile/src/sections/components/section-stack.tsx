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
import type { Part } from '../section.types';
import { Gate } from './gate';

function PartGate({ part, children }: PropsWithChildren<{ part: Part }>) {
  const hider = useIsVisible(part) ? undefined : part;
  return (
    <Gate hider={hider} leave={useCloseScreen()}>
      {cover => cover ?? children}
    </Gate>
  );
}

/** The layout of a section's routes. The folder's name says which section it is. */
export function SectionStack() {
  const { name } = useRoute();
  const registry = useRegistry();
  const tabs = useNavigation();
  const isVisible = useIsVisible({ key: name });
  const section = registry.find(({ key }) => key === name);
  if (!section) throw new Error(`The section ${name} is not in the registry`);

  function leave() {
    const state = tabs.getState();
    if (state?.routes[state.index]?.name !== name) return;
    // Unlike navigating, jumping leaves a screen above the tabs where it is.
    tabs.dispatch(TabActions.jumpTo(homeKey(registry, readLayout(registry))));
  }

  return (
    <Gate hider={isVisible ? undefined : section} leave={leave}>
      {cover => (
        // The stack stays under the cover, since it holds the address that a link asked for.
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => {
            const part = partAt(section, route.name);
            if (cover) return cover;
            return part ? (
              <PartGate part={part}>{children}</PartGate>
            ) : (
              children
            );
          }}
        />
      )}
    </Gate>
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
      {cover => cover ?? <Stack screenOptions={{ headerShown: false }} />}
    </Gate>
  );
}
