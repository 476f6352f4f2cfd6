import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Bound } from './field-frame';
import { ListRow } from './list-row';
import { Text } from './text';
import { Toggle } from './toggle';

type Props = Bound<boolean> & { label: string };

/** A switch as a row of a `RowCard`. */
export function ToggleRow({
  detail,
  icon,
  ...toggle
}: Props & { detail: string; icon?: LucideIcon }) {
  return (
    <ListRow
      title={toggle.label}
      detail={detail}
      icon={icon}
      control={<Toggle {...toggle} />}
    />
  );
}

/** A switch among a form's fields. */
export function ToggleField(toggle: Props) {
  return (
    <View className="flex-row items-center gap-3">
      <Text className="flex-1 font-medium" aria-hidden>
        {toggle.label}
      </Text>
      <Toggle {...toggle} />
    </View>
  );
}
