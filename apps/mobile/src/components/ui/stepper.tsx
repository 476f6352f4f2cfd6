import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { IconButton } from './button';
import { Text, type Tone } from './text';

interface Arrow {
  label: string;
  disabled?: boolean;
}

interface Props {
  title: string;
  tone?: Tone;
  previous: Arrow;
  next: Arrow;
  onStep: (by: -1 | 1) => void;
}

/** The day or month in view, between arrows to its neighbours. */
export function Stepper({ title, tone, previous, next, onStep }: Props) {
  return (
    <View className="flex-row items-center border-b border-hairline">
      <IconButton icon={ChevronLeft} {...previous} onPress={() => onStep(-1)} />
      <Text
        variant="strong"
        tone={tone}
        role="heading"
        aria-level={2}
        aria-live="polite"
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <IconButton icon={ChevronRight} {...next} onPress={() => onStep(1)} />
    </View>
  );
}
