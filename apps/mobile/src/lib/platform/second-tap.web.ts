import type * as Native from './second-tap';

/** A browser counts quick clicks and taps on one spot itself. */
export const isSecondTap: typeof Native.isSecondTap = event =>
  event?.nativeEvent instanceof MouseEvent && event.nativeEvent.detail === 2;
