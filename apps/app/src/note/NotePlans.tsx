import type { NoteSummary } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DayNavigation } from '../daily/DayNavigation';
import { dayAndTime, isPast } from '../i18n/dates';
import { useReminderActions } from '../reminders/use-reminder-actions';
import { isReadOnly } from '../sharing/is-read-only';
import { space } from '../theme/tokens';
import { describeRule } from '../todos/describe-rule';
import { useSchedule } from '../todos/use-schedule';
import { Chip } from '../ui/Chip';

/** What ties a note to a time: its day, due date, recurrence and reminder. */
export function NotePlans({ note }: { note: NoteSummary }): ReactNode {
  const { t } = useTranslation();
  const schedule = useSchedule(note);
  const reminders = useReminderActions();
  const { isTodo, dueAt, recurrence, reminderAt, dailyDate } = note;
  if (note.deletedAt) return null;
  const colorOf = (time: string | null) =>
    time && isPast(time) && !(isTodo && note.todoDone) ? 'danger' : 'muted';

  return (
    <View style={styles.plans}>
      {dailyDate && note.role === 'owner' && <DayNavigation day={dailyDate} />}
      {isTodo && (
        <Chip
          icon="calendar"
          label={dueAt ? t('note.due', { date: dayAndTime(dueAt) }) : t('todo.dueDate')}
          color={colorOf(dueAt)}
          disabled={isReadOnly(note)}
          onPress={schedule.pickDue}
        />
      )}
      {isTodo && (
        <Chip
          icon="repeat"
          label={recurrence ? describeRule(t, recurrence) : t('repeat.title')}
          disabled={isReadOnly(note)}
          onPress={schedule.pickRepeat}
        />
      )}
      {(isTodo || reminderAt) && (
        <Chip
          icon="reminder"
          label={
            reminderAt ? t('reminders.at', { date: dayAndTime(reminderAt) }) : t('reminders.add')
          }
          color={colorOf(reminderAt)}
          onPress={() => reminders.pick(note)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', flexWrap: 'wrap', marginStart: -space.sm },
});
