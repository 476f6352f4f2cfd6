import { View } from 'react-native';
import { classes } from '@/lib/utils/classes.utils';
import { Text } from './text';

/** A summary's figures side by side, each over its label. They wrap when text is large. */
export function Figures({
  items
}: {
  items: { label: string; value: string }[];
}) {
  // Four stand two by two on a phone, since wrapped ones would not line up.
  const width = items.length > 3 ? 'min-w-[49%] sm:min-w-[24%]' : 'grow';
  return (
    <View className="-mr-4 flex-row flex-wrap gap-y-3">
      {items.map(({ label, value }) => (
        <View key={label} accessible className={classes('pr-4', width)}>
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
