import type { KeyboardEvent } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import { classes } from '@/lib/utils/classes.utils';

type Props = Omit<PressableProps, 'onPress'> & { onPress: () => void };

/** Anything that can be pressed: it dims and shrinks a little under the thumb. */
export function Tappable({
  role = 'button',
  className,
  onPress,
  ...props
}: Props) {
  // A browser presses buttons with the space bar, but leaves other roles to us.
  const keys = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || props.disabled) return;
        event.preventDefault();
        onPress();
      }
    };

  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      className={classes(
        'active:opacity-70 motion-safe:active:scale-[0.98]',
        props.disabled && 'opacity-40',
        className
      )}
      {...keys}
      {...props}
    />
  );
}
