import type { Alarm, NoteSummary, Topic } from '@shn/core';
import type { QueryClient } from '@tanstack/react-query';
import { useLive } from '../core/hooks';
import { notifications } from '../platform/notifications';
import type { NotificationPermission } from '../platform/types';

const KEY = 'reminders';
const topics: Topic[] = ['note', 'filing'];

/** The clock and the system's settings change these answers too, and no commit says so. */
export function refreshReminders(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: [KEY] });
}

export function useReminderLists(): Record<'overdue' | 'upcoming', NoteSummary[]> | undefined {
  return useLive({ key: [KEY, 'lists'], topics, read: (core) => core.reminders.list() });
}

export function useAlarms(): Alarm[] | undefined {
  return useLive({ key: [KEY, 'alarms'], topics, read: (core) => core.reminders.alarms() });
}

export function usePermission(): NotificationPermission | undefined {
  return useLive({ key: [KEY, 'permission'], topics: [], read: () => notifications.permission() });
}
