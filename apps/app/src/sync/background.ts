import { useEffect } from 'react';
import { useConnection } from '../core/hooks';
import { holdSession } from '../core/hold-session';
import { i18n } from '../i18n/i18n';
import { backgroundTask } from '../platform/background-task';
import { log } from '../platform/log';
import { scheduleAlarms } from '../reminders/schedule-alarms';

backgroundTask.define(async () => {
  const { session, release } = holdSession();
  try {
    const { core } = await session;
    // The system may end the task at any moment, so files come last.
    await core.sync.now();
    await scheduleAlarms(i18n.t, await core.reminders.alarms());
    await core.sync.withFiles();
  } finally {
    await release();
  }
});

/** Has the system sync now and then, for as long as the device is signed in. */
export function useBackgroundSync(): void {
  const isSignedIn = useConnection()?.isExpired === false;
  useEffect(() => {
    // A system that refuses leaves every other way of syncing as it was.
    backgroundTask.setEnabled(isSignedIn).catch(log.failed('asking for background sync'));
  }, [isSignedIn]);
}
