import { View } from 'react-native';
import { Text } from './text';

/** A summary's figures side by side, each over its label. They wrap when text is large. */
export function Figures({
  items
}: {
  items: { label: string; value: string }[];
}) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-3">
      {items.map(({ label, value }) => (
        <View key={label} accessible className="grow">
          <Text variant="title" tabular>
            {value}
          </Text>
          <Text variant="small" tone="soft">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
