import { router, type Href } from 'expo-router';
import { createContext, use, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { useStored } from '@/lib/storage/stored-value';
import { completeLayout, isVisible } from '../layout';
import { readLayout, storedLayout } from '../layout.store';
import { homePlace, placeOf } from '../places';
import type { Registry, Section } from '../section.types';

export const RegistryContext = createContext<Registry>([]);

export const useRegistry = () => use(RegistryContext);

export function useSections() {
  const registry = useRegistry();
  return {
    registry,
    layout: completeLayout(registry, useStored(storedLayout))
  };
}

/** Whether a section or part is in view. Pass its own declaration: no code names another's key. */
export function useIsVisible({ key }: { key: string }) {
  const registry = useRegistry();
  return useSyncExternalStore(storedLayout.subscribe, () =>
    isVisible(registry, readLayout(registry), key)
  );
}

/** Goes to a section as it was left, or with none to the first visible tab. */
export function openSection(registry: Registry, section?: Section) {
  const layout = readLayout(registry);
  const path = section
    ? placeOf(registry, layout, section)
    : homePlace(registry, layout);
  // The anchor puts the section's first screen under a deeper one, for the swipe
  // and the back key. In a browser it would only litter the address.
  const withAnchor = Platform.OS !== 'web' && path.lastIndexOf('/') > 0;
  router.navigate(path as Href, { withAnchor });
}
