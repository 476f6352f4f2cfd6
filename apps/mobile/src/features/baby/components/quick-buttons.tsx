import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Heart from 'lucide-react-native/icons/heart';
import Milk from 'lucide-react-native/icons/milk';
import Toilet from 'lucide-react-native/icons/toilet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/utils/classes.utils';
import { EVENT_TYPES, type EventType } from '../baby-event.utils';

export const EVENT_ICONS: Record<EventType, LucideIcon> = {
  bottle: Milk,
  breast: Heart,
  pumped: Droplet,
  spitup: Droplets,
  poop: Toilet
};

export function QuickButtons({
  onPress
}: {
  onPress: (type: EventType) => void;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1.5">
      {EVENT_TYPES.map((type, index) => (
        <Tappable
          key={type}
          onPress={() => onPress(type)}
          className={classes(
            'min-h-16 flex-1 items-center justify-center gap-1 rounded-lg border',
            index === 0
              ? 'border-action bg-action'
              : 'border-hairline bg-surface'
          )}
        >
          <Icon as={EVENT_ICONS[type]} tone={index === 0 ? 'snow' : 'ember'} />
          <Text
            variant="caption"
            tone={index === 0 ? 'snow' : 'ink'}
            maxFontSizeMultiplier={1.1}
            numberOfLines={1}
          >
            {t(`baby.types.${type}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
