import { randomUUID } from 'expo-crypto';
import * as system from 'expo-notifications';
import { KIND, openChannel, TRIAL, trials } from './notifications';

const NOTICE_MS = 2000;
const LOOK_EVERY_MS = 250;

/**
 * Schedules a notification beside the reminders, and as they are scheduled. Resolves once the system
 * shows it, or `signal` gives up, and leaves nothing behind.
 */
export async function tryNotification(
  labels: { kind: string; title: string },
  signal: AbortSignal,
): Promise<void> {
  const identifier = `${TRIAL} ${randomUUID()}`;
  const isIn = (requests: system.NotificationRequest[]) =>
    requests.some((request) => request.identifier === identifier);
  const isShown = async () =>
    isIn((await system.getPresentedNotificationsAsync()).map(({ request }) => request));

  trials.add(identifier);
  try {
    await openChannel(labels.kind);
    await system.scheduleNotificationAsync({
      identifier,
      content: { title: labels.title },
      trigger: {
        type: system.SchedulableTriggerInputTypes.DATE,
        date: new Date(Date.now() + NOTICE_MS),
        channelId: KIND,
      },
    });
    if (!isIn(await system.getAllScheduledNotificationsAsync()) && !(await isShown()))
      throw new Error('The system did not schedule it');
    while (!signal.aborted && !(await isShown()))
      await new Promise((resume) => setTimeout(resume, LOOK_EVERY_MS));
  } finally {
    trials.delete(identifier);
    await system.cancelScheduledNotificationAsync(identifier);
    await system.dismissNotificationAsync(identifier);
  }
}
