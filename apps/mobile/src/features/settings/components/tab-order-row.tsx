import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '@/components/ui/icon';
import { MoveButtons } from '@/components/ui/move-buttons';
import { Text } from '@/components/ui/text';
import { buzz } from '@/lib/platform/haptics';
import type { Section } from '@/sections/section.types';

interface Props {
  section: Section;
  index: number;
  count: number;
  onMove: (from: number, to: number) => void;
}

export function TabOrderRow({ section, ...place }: Props) {
  const drag = useReorderableDrag();

  return (
    <View className="pb-2">
      <View className="flex-row items-center rounded-lg border border-hairline bg-surface pr-1">
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID={`drag-${section.key}`}
          className="h-14 w-12 items-center justify-center web:cursor-grab web:touch-none"
          onPressIn={() => {
            buzz('tick');
            drag();
          }}
        >
          <Icon as={GripVertical} tone="soft" />
        </Pressable>
        <Icon as={section.icon} tone="ember" />
        <Text className="flex-1 select-none pl-3 font-medium">
          {section.title()}
        </Text>
        <MoveButtons name={section.title()} {...place} />
      </View>
    </View>
  );
}
