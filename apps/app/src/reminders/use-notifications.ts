import type { Alarm } from '@shn/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { followToNote } from '../navigation/places';
import { notifications } from '../platform/notifications';
import { useToast } from '../ui/toast';
import { useReminderPush } from './push';
import { refreshReminders, useAlarms, usePermission } from './queries';
import { scheduleAlarms } from './schedule-alarms';
import { SNOOZES } from './use-reminder-actions';

/** Keeps the system's notifications equal to the next reminders, and acts on what is done with them. */
export function useNotifications(): void {
  const { t } = useTranslation();
  const { reminders } = useCore();
  const { attemptAlways } = useAttempt();
  const alarms = useAlarms();
  const permission = usePermission();
  const client = useQueryClient();
  const toast = useToast();
  useReminderPush();

  const schedule = useEffectEvent((next: Alarm[]) => attemptAlways(() => scheduleAlarms(t, next)));
  useEffect(() => {
    if (alarms && permission) schedule(alarms);
  }, [alarms, permission]);

  const onSnooze = useEffectEvent((id: string) =>
    attemptAlways(() => reminders.snooze(id, SNOOZES.soon)),
  );
  const onDue = useEffectEvent(({ noteId, title }: Omit<Alarm, 'at'>) => {
    const action = { label: t('common.open'), onPress: () => followToNote({}, noteId) };
    toast({ message: t('reminders.isDue', { title }), action });
    void refreshReminders(client);
  });
  useEffect(() => {
    const stop = notifications.listen({ onDue, onSnooze, onOpen: (id) => followToNote({}, id) });
    // Those that fired meanwhile have made room for later ones.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshReminders(client);
    });
    return () => {
      stop();
      subscription.remove();
    };
  }, [client]);
}
