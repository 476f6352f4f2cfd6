import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode
} from 'react';
import { cameFromHistory } from '@/lib/platform/history';
import type { Switchable } from '../section.types';
import { SwitchedOffPage } from './switched-off-page';

interface Props {
  /** The section or part that is off, if what is behind the gate is hidden. */
  hider: Switchable | undefined;
  /** Takes this route out of view and off the back stack. */
  leave: () => void;
  /** While hidden, it is handed the page to show in place of every screen. */
  children: (cover: ReactElement | null) => ReactNode;
}

/**
 * Mounts its children only while they are visible and once they have been opened.
 * A link finds the switched-off page in their place, and Back never stops here.
 */
export function Gate({ hider, leave, children }: Props) {
  const isFocused = useIsFocused();
  const hidden = hider !== undefined;
  const [opened, setOpened] = useState(false);
  const [evictions, setEvictions] = useState(0);
  const onLeave = useEffectEvent(leave);

  if (!opened && !hidden && isFocused) setOpened(true);
  if (opened && hidden) {
    setOpened(false);
    setEvictions(evictions + 1);
  }

  useEffect(() => {
    if (evictions > 0) onLeave();
  }, [evictions]);

  useEffect(() => {
    if (!hidden || !isFocused || !cameFromHistory()) return;
    const timer = setTimeout(() => onLeave());
    return () => clearTimeout(timer);
  }, [hidden, isFocused]);

  if (!hidden) return opened ? children(null) : null;
  return isFocused
    ? children(<SwitchedOffPage item={hider} onLeave={leave} />)
    : null;
}
