import Angry from 'lucide-react-native/icons/angry';
import Frown from 'lucide-react-native/icons/frown';
import Laugh from 'lucide-react-native/icons/laugh';
import Meh from 'lucide-react-native/icons/meh';
import Smile from 'lucide-react-native/icons/smile';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/theme/use-palette.hook';
import { moodColour, scoreName, SCORES, type Score } from '../mood.utils';

const FACES = { 1: Angry, 2: Frown, 3: Meh, 4: Smile, 5: Laugh };

export const faceOf = (mood: number) => FACES[mood as Score];

/** A mood's face on its colour. */
export function MoodFace({ mood, size = 40 }: { mood: number; size?: number }) {
  const backgroundColor = usePalette()[moodColour(mood)];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ backgroundColor, width: size, height: size }}
    >
      <Icon as={faceOf(mood)} size={size * 0.6} />
    </View>
  );
}

/** What the calendar's colours and faces mean. */
export function MoodKey() {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-around gap-1 pt-2">
      {SCORES.map(mood => (
        <View key={mood} className="items-center">
          <MoodFace mood={mood} size={24} />
          <Text variant="caption" tone="soft">
            {scoreName('mood', mood)}
          </Text>
        </View>
      ))}
    </View>
  );
}
