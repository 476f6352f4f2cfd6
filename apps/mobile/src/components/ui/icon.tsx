import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { classes } from '@/lib/utils/classes.utils';
import type { Colour } from '@/theme/palette';
import { usePalette } from '@/theme/use-palette.hook';

interface Props {
  as: LucideIcon;
  tone?: Colour;
  size?: number;
}

export function Icon({ as: Glyph, tone = 'ink', size = 20 }: Props) {
  return (
    <Glyph
      aria-hidden
      color={usePalette()[tone]}
      size={size}
      style={{ flexShrink: 0 }}
    />
  );
}

interface TileProps {
  icon: LucideIcon;
  /** Tinted, for what is on or current. */
  lit?: boolean;
  large?: boolean;
}

export function IconTile({ icon, lit, large }: TileProps) {
  return (
    <View
      className={classes(
        'items-center justify-center',
        large
          ? 'size-16 rounded-xl border border-hairline'
          : 'size-10 rounded-md',
        lit ? 'bg-glow' : large ? 'bg-surface' : 'bg-quiet'
      )}
    >
      <Icon as={icon} tone={lit ? 'ember' : 'soft'} size={large ? 28 : 20} />
    </View>
  );
}
