import { View } from 'react-native';
import { Meter } from '@/components/ui/meter';
import { Text } from '@/components/ui/text';

/** As tall as the button whose place it takes. */
export function ProgressBar({
  label,
  share
}: {
  label: string;
  share: number;
}) {
  const percent = Math.floor(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="min-h-12 justify-center gap-2"
    >
      <View className="flex-row justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        <Text variant="label" tone="soft" tabular>
          {`${percent}%`}
        </Text>
      </View>
      <Meter share={share} />
    </View>
  );
}
