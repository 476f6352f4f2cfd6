import type * as Native from './notification-taps';

// The app shows no notifications in a browser.
export const followNotificationTaps: typeof Native.followNotificationTaps =
  () => () => {};
