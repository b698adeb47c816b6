import type {
  DateTriggerInput,
  Notification,
  NotificationHandler,
  NotificationRequestInput,
  NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { phone } from './phone';

// There is nothing here for push tokens, so asking for one fails the test.

const listeners = new Set<(response: NotificationResponse) => void>();
let handler: NotificationHandler | undefined;
const done = (): Promise<void> => Promise.resolve();

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export { done as requestPermissionsAsync };
export { done as setNotificationCategoryAsync, done as setNotificationChannelAsync };

export const getLastNotificationResponse = (): NotificationResponse | null => phone.lastPress;
export const clearLastNotificationResponse = (): void => void (phone.lastPress = null);
export const getPermissionsAsync = (): Promise<object> =>
  Promise.resolve({ granted: phone.allowsNotifications, canAskAgain: false });
export const getAllScheduledNotificationsAsync = (): Promise<NotificationRequestInput[]> =>
  Promise.resolve(phone.notifications);

export function scheduleNotificationAsync(request: NotificationRequestInput): Promise<void> {
  const { identifier = '', trigger } = request;
  const isPast = Number((trigger as DateTriggerInput).date) <= Date.now();
  if (isPast && Platform.OS === 'ios')
    return Promise.reject(new Error('time interval must be greater than 0'));
  void cancelScheduledNotificationAsync(identifier);
  if (isPast) return done();
  phone.notifications = [...phone.notifications, request];
  const isExact = Platform.OS === 'ios' || phone.allowsExactAlarms;
  phone.alarms.set(identifier, isExact ? 'exact' : 'inexact');
  return done();
}

export function cancelScheduledNotificationAsync(id: string): Promise<void> {
  phone.notifications = phone.notifications.filter(({ identifier }) => identifier !== id);
  phone.alarms.delete(id);
  return done();
}

export const setNotificationHandler = (given: NotificationHandler): void => void (handler = given);
export const getPresentedNotificationsAsync = (): Promise<object[]> =>
  Promise.resolve(phone.presented.map((request) => ({ request })));

export function dismissNotificationAsync(id: string): Promise<void> {
  phone.presented = phone.presented.filter(({ identifier }) => identifier !== id);
  return done();
}

/** Its time comes while the app is open, so it is shown only if the app's handler says so. */
export async function fire(request: NotificationRequestInput): Promise<void> {
  await cancelScheduledNotificationAsync(request.identifier ?? '');
  const behaviour = await handler?.handleNotification({ request } as Notification);
  if (behaviour?.shouldShowList) phone.presented = [...phone.presented, request];
}

/** Android cancels the alarms of an app that is force-stopped. The module goes on listing them. */
export function forceStop(): void {
  if (Platform.OS === 'android') phone.alarms.clear();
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
