import { roundTo } from '@logbook/core/units';

const MOST_STEPS = 4;
const LEAST_SPAN = 1;

/** Round, evenly spaced values that enclose a range. A tiny change is not blown up. */
export function ticksAround(low: number, high: number) {
  const margin = Math.max(0, LEAST_SPAN - (high - low)) / 2;
  const [from, to] = [Math.max(0, low - margin), high + margin];
  const rough = (to - from) / MOST_STEPS;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find(size => size * power >= rough) ?? 10);
  const first = Math.floor(roundTo(from / step, 6));
  const last = Math.ceil(roundTo(to / step, 6));
  return Array.from({ length: last - first + 1 }, (_, index) =>
    roundTo((first + index) * step, 6)
  );
}

/** Maps one range onto another. A range of one value lands in the middle. */
export const scaleOf =
  (from: number, to: number, start: number, end: number) => (value: number) =>
    start + (end - start) * (from === to ? 0.5 : (value - from) / (to - from));
