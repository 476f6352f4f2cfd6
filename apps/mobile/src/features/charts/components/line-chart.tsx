import { View } from 'react-native';
import { usePalette } from '@/theme/use-palette.hook';
import { scaleOf, ticksAround } from '../axis';
import { dotAt, type Point } from '../shapes';
import { AxisLabel, Plot } from './plot';

const INSET = 6;
const MOST_DOTS = 31;

interface Props {
  description: string;
  /** At least one, in the order of `x`. */
  points: Point[];
  /** The labels of the first and the last `x`. */
  ends: [string, string];
}

export function LineChart({ description, points, ends }: Props) {
  const { ember } = usePalette();
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);

  function shapesFor(width: number, yOf: (value: number) => number) {
    const xOf = scaleOf(Math.min(...xs), Math.max(...xs), INSET, width - INSET);
    const placed = points.map(({ x, y }) => ({ x: xOf(x), y: yOf(y) }));
    const dotted = placed.length > MOST_DOTS ? placed.slice(-1) : placed;
    return [
      { points: placed, thickness: 2, colour: ember },
      ...dotted.map(point => dotAt(point, 3.5, ember))
    ];
  }

  return (
    <Plot
      description={description}
      ticks={ticksAround(Math.min(...ys), Math.max(...ys))}
      height={160}
      shapesFor={shapesFor}
    >
      {points.length > 1 ? (
        ends.map((label, end) => <AxisLabel key={end}>{label}</AxisLabel>)
      ) : (
        <View className="flex-1 items-center">
          <AxisLabel>{ends[0]}</AxisLabel>
        </View>
      )}
    </Plot>
  );
}
