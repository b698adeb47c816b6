import type { NotificationRequestInput, NotificationResponse } from 'expo-notifications';
import { phone } from './phone';

// There is nothing here for push tokens, so asking for one fails the test.

const listeners = new Set<(response: NotificationResponse) => void>();
const done = (): Promise<void> => Promise.resolve();

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export { done as dismissNotificationAsync, done as requestPermissionsAsync };
export { done as setNotificationCategoryAsync, done as setNotificationChannelAsync };
export { done as setNotificationHandler };

export const getLastNotificationResponse = (): NotificationResponse | null => phone.lastPress;
export const clearLastNotificationResponse = (): void => void (phone.lastPress = null);
export const getPermissionsAsync = (): Promise<object> =>
  Promise.resolve({ granted: phone.allowsNotifications, canAskAgain: false });
export const getAllScheduledNotificationsAsync = (): Promise<NotificationRequestInput[]> =>
  Promise.resolve(phone.notifications);

export function scheduleNotificationAsync(request: NotificationRequestInput): Promise<void> {
  phone.notifications = [...phone.notifications, request];
  return done();
}

export function cancelScheduledNotificationAsync(id: string): Promise<void> {
  phone.notifications = phone.notifications.filter(({ identifier }) => identifier !== id);
  return done();
}

export function addNotificationResponseReceivedListener(
  listener: (response: NotificationResponse) => void,
): { remove: () => void } {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** The user presses the first pending notification, or one of its buttons. */
export function pressNotification(actionIdentifier = 'default'): void {
  const response = { actionIdentifier, notification: { request: phone.notifications[0] } };
  phone.lastPress = response as NotificationResponse;
  for (const listener of listeners) listener(response as NotificationResponse);
}
