import type { Alarm } from '@shn/core';
import * as system from 'expo-notifications';
import type { Notifications } from './types';

// Local notifications only. Nothing here may ask for a push token, which would call Google or Apple.

const KIND = 'reminder';
const SNOOZE = 'snooze';

const identify = ({ noteId, at, title }: Alarm) => `${noteId} ${at} ${title}`;
const noteOf = ({ request }: system.Notification) => request.identifier.split(' ')[0] ?? '';

/** Two changes at once would each work from a list of pending ones that the other is altering. */
let lastChange: Promise<unknown> = Promise.resolve();

const replacePending: Notifications['schedule'] = async (alarms, labels) => {
  const pending = (await system.getAllScheduledNotificationsAsync()).map((one) => one.identifier);
  const wanted = alarms.map(identify);
  for (const id of pending.filter((one) => !wanted.includes(one))) {
    // Android may deliver minutes late; what has just fallen due is left to arrive.
    const isDue = Date.parse(id.split(' ')[1] ?? '') <= Date.now();
    if (!isDue) await system.cancelScheduledNotificationAsync(id);
  }
  const missing = alarms.filter((alarm) => !pending.includes(identify(alarm)));
  if (missing.length === 0 || (await notifications.permission()) !== 'granted') return;

  const importance = system.AndroidImportance.HIGH;
  await system.setNotificationChannelAsync(KIND, { name: labels.kind, importance });
  await system.setNotificationCategoryAsync(KIND, [
    { identifier: SNOOZE, buttonTitle: labels.snooze, options: { opensAppToForeground: true } },
  ]);
  for (const alarm of missing) {
    await system.scheduleNotificationAsync({
      identifier: identify(alarm),
      content: { title: alarm.title, body: labels.kind, categoryIdentifier: KIND, sound: true },
      trigger: {
        type: system.SchedulableTriggerInputTypes.DATE,
        date: new Date(alarm.at),
        channelId: KIND,
      },
    });
  }
};

export const notifications: Notifications = {
  async permission() {
    const { granted, canAskAgain } = await system.getPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';
  },
  async ask() {
    await system.requestPermissionsAsync();
  },

  schedule(alarms, labels) {
    const change = lastChange.then(() => replacePending(alarms, labels));
    lastChange = change.catch(() => undefined);
    return change;
  },

  listen({ onDue, onOpen, onSnooze }) {
    system.setNotificationHandler({
      handleNotification(notification) {
        onDue({ noteId: noteOf(notification), title: notification.request.content.title ?? '' });
        const shown = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true };
        return Promise.resolve({ ...shown, shouldSetBadge: false });
      },
    });
    const respond = ({ actionIdentifier, notification }: system.NotificationResponse) => {
      // Else the same press would open the note again at each start, and Back would loop.
      system.clearLastNotificationResponse();
      void system.dismissNotificationAsync(notification.request.identifier);
      (actionIdentifier === SNOOZE ? onSnooze : onOpen)(noteOf(notification));
    };
    const launchedBy = system.getLastNotificationResponse();
    if (launchedBy) respond(launchedBy);
    const subscription = system.addNotificationResponseReceivedListener(respond);
    return () => subscription.remove();
  },
};
