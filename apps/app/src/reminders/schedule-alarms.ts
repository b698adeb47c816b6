import type { Alarm } from '@shn/core';
import type { TFunction } from 'i18next';
import { notifications } from '../platform/notifications';

export function scheduleAlarms(t: TFunction, alarms: Alarm[]): Promise<void> {
  return notifications.schedule(
    alarms.map((alarm) => ({ ...alarm, title: alarm.title || t('note.untitled') })),
    { kind: t('reminders.one'), snooze: t('reminders.snoozeSoon') },
  );
}
