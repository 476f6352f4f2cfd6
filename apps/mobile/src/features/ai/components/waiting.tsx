import { ActivityIndicator, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/theme/use-palette.hook';

export function Waiting({ label }: { label: string }) {
  return (
    <View
      aria-live="polite"
      className="min-h-12 flex-row items-center justify-center gap-2"
    >
      <ActivityIndicator aria-hidden color={usePalette().soft} />
      <Text variant="label" tone="soft">
        {label}
      </Text>
    </View>
  );
}
