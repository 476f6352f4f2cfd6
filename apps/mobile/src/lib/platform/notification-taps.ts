import * as Notifications from 'expo-notifications';
import { router, type Href } from 'expo-router';

function follow(tap: Notifications.NotificationResponse | null) {
  const path = tap?.notification.request.content.data?.path;
  if (typeof path !== 'string') return;
  Notifications.clearLastNotificationResponse();
  router.navigate(path as Href, { withAnchor: true });
}

/**
 * Opens the `path` in the data of a tapped notification, the one that started
 * the app included. Returns a function that stops listening.
 */
export function followNotificationTaps() {
  // The library's hook would drop a second tap on a notification of the same id.
  const taps = Notifications.addNotificationResponseReceivedListener(follow);
  follow(Notifications.getLastNotificationResponse());
  return () => taps.remove();
}
