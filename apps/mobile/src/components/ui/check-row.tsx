import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { classes } from '@/lib/utils/classes.utils';
import type { Bound } from './field-frame';
import { Icon, IconTile } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props extends Bound<boolean> {
  title: string;
  detail: string;
  icon?: LucideIcon;
}

/** A row of a checklist, ticked by a press anywhere on it. */
export function CheckRow({ title, detail, icon, value, onChange }: Props) {
  return (
    <Tappable
      role="checkbox"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={detail}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2"
      onPress={() => onChange(!value)}
    >
      {icon && <IconTile icon={icon} lit={value} />}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="soft">
          {detail}
        </Text>
      </View>
      <View
        className={classes(
          'size-6 items-center justify-center rounded-sm border-2',
          value ? 'border-action bg-action' : 'border-outline'
        )}
      >
        {value && <Icon as={Check} tone="snow" size={16} />}
      </View>
    </Tappable>
  );
}
