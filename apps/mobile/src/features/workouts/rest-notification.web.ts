import type * as Native from './rest-notification';

// A browser cannot schedule a notification.
export const scheduleRestEnd: typeof Native.scheduleRestEnd = () => {};
export const cancelRestEnd: typeof Native.cancelRestEnd = () => {};
