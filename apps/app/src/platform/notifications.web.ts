import type { Alarm } from '@shn/core';
import { log } from './log.web';
import type { NotificationListener, Notifications } from './types';

// A page cannot hand a notification to the browser for later, so these fire while it is open.

/** Looking at the clock, unlike one long timer, survives a computer's sleep. */
const LOOK_EVERY_MS = 1000;

let waiting: Alarm[] = [];
let body = '';
let listener: NotificationListener | undefined;

const isSupported = 'Notification' in globalThis;

function fireWhatIsDue(): void {
  const now = new Date().toISOString();
  const due = waiting.filter(({ at }) => at <= now);
  waiting = waiting.filter(({ at }) => at > now);
  for (const alarm of due) {
    listener?.onDue(alarm);
    if (isSupported && Notification.permission === 'granted') show(alarm);
  }
}

function show({ noteId, title }: Alarm): void {
  try {
    const notification = new Notification(title, { body, tag: noteId, requireInteraction: true });
    notification.onclick = () => {
      focus();
      notification.close();
      listener?.onOpen(noteId);
    };
  } catch (error) {
    // Browsers on Android refuse a page's own notifications. The app has shown its message.
    log.failed('showing a notification')(error);
  }
}

export const notifications: Notifications = {
  permission() {
    const answer = isSupported ? Notification.permission : 'denied';
    return Promise.resolve(answer === 'default' ? 'unasked' : answer);
  },
  async ask() {
    if (isSupported) await Notification.requestPermission();
  },
  schedule(alarms, labels) {
    fireWhatIsDue();
    [waiting, body] = [alarms, labels.kind];
    return Promise.resolve();
  },
  listen(given) {
    listener = given;
    const timer = setInterval(fireWhatIsDue, LOOK_EVERY_MS);
    return () => {
      clearInterval(timer);
      [waiting, listener] = [[], undefined];
    };
  },
};
