import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { IconTile } from './icon';
import { Text } from './text';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  title?: string;
  hint: string;
}

/** What stands in for missing content: an icon, one line, and the button that helps. */
export function EmptyHint({ icon, title, hint, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-10">
      <IconTile icon={icon} large />
      <View className="max-w-80 gap-2">
        {!!title && (
          <Text variant="heading" role="heading" className="text-center">
            {title}
          </Text>
        )}
        <Text tone="soft" className="text-center">
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}
