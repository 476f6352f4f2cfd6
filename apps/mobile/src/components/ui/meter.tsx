import { View } from 'react-native';
import { classes } from '@/lib/utils/classes.utils';

const FILLS = { action: 'bg-action', calm: 'bg-calm' };

interface Props {
  /** From 0 to 1. */
  share: number;
  tone?: keyof typeof FILLS;
  className?: string;
}

/** A bar that is filled in part. It only repeats a figure that stands beside it. */
export function Meter({ share, tone = 'action', className }: Props) {
  return (
    <View
      className={classes(
        'h-2 overflow-hidden rounded-full bg-quiet',
        className
      )}
    >
      <View
        className={classes('h-full', FILLS[tone])}
        style={{ width: `${100 * Math.min(1, share)}%` }}
      />
    </View>
  );
}
