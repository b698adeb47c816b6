import type { NoteSummary } from '@shn/core';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { useTimePicker } from '../calendar/time-picker';
import { useCore } from '../core/hooks';
import { useMenu } from '../dialogs/menu';
import { notifications } from '../platform/notifications';
import { refreshReminders } from './queries';
import { isPast } from '../i18n/dates';

export const SNOOZES = { soon: 10, hour: 60, day: 24 * 60 } as const;

interface ReminderActions {
  pick(note: NoteSummary): void;
  offerSnooze(note: NoteSummary, event: GestureResponderEvent): void;
  askPermission(): Promise<void>;
  askForExactTimes(): Promise<void>;
}

export function useReminderActions(): ReminderActions {
  const { t } = useTranslation();
  const { reminders } = useCore();
  const pickTime = useTimePicker();
  const menu = useMenu();
  const client = useQueryClient();
  const askPermission = () => notifications.ask().then(() => refreshReminders(client));
  const askForExactTimes = async () => {
    await notifications.askForExactTimes?.();
    await refreshReminders(client);
  };

  const pick: ReminderActions['pick'] = ({ id, reminderAt, dueAt }) =>
    pickTime({
      title: t('reminders.add'),
      initial: [reminderAt, dueAt].find((time) => time && !isPast(time)) ?? null,
      removal: !!reminderAt && t('reminders.remove'),
      async save(time) {
        await reminders.set(id, time);
        // The reminder is kept whatever the answer, so nothing waits for it.
        if (time) void askPermission();
      },
    });

  const offerSnooze: ReminderActions['offerSnooze'] = (note, event) =>
    menu(
      t('reminders.snooze'),
      [
        ...(['soon', 'hour', 'day'] as const).map((length) => ({
          label: t(`reminders.snoozes.${length}`),
          run: () => reminders.snooze(note.id, SNOOZES[length]),
        })),
        { label: t('reminders.pick'), run: () => pick(note) },
        !!note.reminderAt && {
          label: t('reminders.remove'),
          isDanger: true,
          run: () => reminders.set(note.id, null),
        },
      ],
      event,
    );

  return { pick, offerSnooze, askPermission, askForExactTimes };
}
