import type { Alarm } from '@shn/core';
import { startActivityAsync } from 'expo-intent-launcher';
import * as system from 'expo-notifications';
import { androidSystem } from './android-system';
import { log } from './log';
import type { Notifications } from './types';

// Local notifications only. Nothing here may ask for a push token, which would call Google or Apple.

export const KIND = 'reminder';
const SNOOZE = 'snooze';
/** Android may deliver an alarm this late, so one that has fallen due is left to arrive. */
const LONGEST_DELAY_MS = 24 * 60 * 60_000;
/** iOS rounds a time down to the second. */
const SHORTEST_NOTICE_MS = 1000;

/** Starts the identifier of a notification that tries the system out, and belongs to no note. */
export const TRIAL = 'trial';
/** The trials that are under way. One that an ended run has left is cancelled like any stray. */
export const trials = new Set<string>();

export async function openChannel(name: string): Promise<void> {
  await system.setNotificationChannelAsync(KIND, {
    name,
    importance: system.AndroidImportance.HIGH,
  });
}

const identify = ({ noteId, at, title }: Alarm) => `${noteId} ${at} ${title}`;
const noteOf = ({ request }: system.Notification) => request.identifier.split(' ')[0] ?? '';

/** Two changes at once would each work from a list of pending ones that the other is altering. */
let lastChange: Promise<unknown> = Promise.resolve();

const replacePending: Notifications['schedule'] = async (alarms, labels) => {
  const wanted = alarms.map(identify);
  for (const { identifier: id } of await system.getAllScheduledNotificationsAsync()) {
    const lateness = Date.now() - Date.parse(id.split(' ')[1] ?? '');
    const mayStillArrive = lateness >= 0 && lateness < LONGEST_DELAY_MS;
    const isWanted = wanted.includes(id) || trials.has(id);
    if (!isWanted && !mayStillArrive) await system.cancelScheduledNotificationAsync(id);
  }
  if (alarms.length === 0 || !(await system.getPermissionsAsync()).granted) return;

  await openChannel(labels.kind);
  await system.setNotificationCategoryAsync(KIND, [
    { identifier: SNOOZE, buttonTitle: labels.snooze, options: { opensAppToForeground: true } },
  ]);
  // Those that are listed are set again too. Android lists an alarm that a force-stop has cancelled,
  // and one that was set before exact times were allowed stays inexact.
  for (const alarm of alarms) {
    // For a time that has passed, iOS throws, and Android drops the alarm that is on its way.
    if (Date.parse(alarm.at) - Date.now() < SHORTEST_NOTICE_MS) continue;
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
    if (!granted) return canAskAgain ? 'unasked' : 'denied';
    return androidSystem?.canScheduleExactAlarms() === false ? 'inexact' : 'granted';
  },
  async ask() {
    await system.requestPermissionsAsync();
  },
  async askForExactTimes() {
    const data = `package:${androidSystem?.packageName}`;
    await startActivityAsync('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data });
  },

  schedule(alarms, labels) {
    const change = lastChange.then(() => replacePending(alarms, labels));
    lastChange = change.catch(log.failed('scheduling reminders'));
    return change;
  },

  listen({ onDue, onOpen, onSnooze }) {
    system.setNotificationHandler({
      handleNotification(notification) {
        const noteId = noteOf(notification);
        if (noteId !== TRIAL) onDue({ noteId, title: notification.request.content.title ?? '' });
        const shown = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true };
        return Promise.resolve({ ...shown, shouldSetBadge: false });
      },
    });
    const respond = ({ actionIdentifier, notification }: system.NotificationResponse) => {
      // Else the same press would open the note again at each start, and Back would loop.
      system.clearLastNotificationResponse();
      system
        .dismissNotificationAsync(notification.request.identifier)
        .catch(log.failed('dismissing a notification'));
      const noteId = noteOf(notification);
      if (noteId !== TRIAL) (actionIdentifier === SNOOZE ? onSnooze : onOpen)(noteId);
    };
    const launchedBy = system.getLastNotificationResponse();
    if (launchedBy) respond(launchedBy);
    const subscription = system.addNotificationResponseReceivedListener(respond);
    return () => subscription.remove();
  },
};
