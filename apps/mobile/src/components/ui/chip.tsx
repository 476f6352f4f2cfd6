import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { classes } from '@/lib/utils/classes.utils';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `checkbox` where several can be selected. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, selected, role = 'radio', onPress }: Props) {
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      className={classes(
        'min-h-11 min-w-11 max-w-64 items-center justify-center rounded-full border px-4',
        selected ? 'border-action bg-action' : 'border-hairline bg-surface'
      )}
    >
      <Text variant="label" tone={selected ? 'snow' : 'ink'} numberOfLines={1}>
        {label}
      </Text>
    </Tappable>
  );
}

/** Chips that wrap, or with `scroll` keep to one line. */
export function ChipRow({
  label,
  scroll,
  children
}: PropsWithChildren<{ label: string; scroll?: boolean }>) {
  const chips = (
    <View
      role="group"
      aria-label={label}
      className={classes('flex-row gap-2', !scroll && 'flex-wrap')}
    >
      {children}
    </View>
  );
  if (!scroll) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="px-4"
    >
      {chips}
    </ScrollView>
  );
}
