import { FlashList } from '@shopify/flash-list';
import type { NoteSummary } from '@shn/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { dayAndTime } from '../i18n/dates';
import { followToNote } from '../navigation/places';
import { Screen } from '../navigation/Screen';
import { size, space } from '../theme/tokens';
import { describeRule } from '../todos/describe-rule';
import { TodoBox } from '../todos/TodoBox';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListHeading } from '../ui/ListHeading';
import { Row } from '../ui/Row';
import { refreshReminders, usePermission, useReminderLists } from './queries';
import { useReminderActions } from './use-reminder-actions';

const REFRESH_MS = 30_000;

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const lists = useReminderLists();
  const permission = usePermission();
  const actions = useReminderActions();
  const { attempt } = useAttempt();
  const client = useQueryClient();
  useEffect(() => {
    const refresh = () => void refreshReminders(client);
    const timer = setInterval(refresh, REFRESH_MS);
    refresh();
    return () => clearInterval(timer);
  }, [client]);

  const rows = (['overdue', 'upcoming'] as const).flatMap((name) =>
    lists?.[name].length ? [t(`reminders.${name}`), ...lists[name]] : [],
  );
  const remedies = {
    unasked: [
      { label: t('reminders.allow'), onPress: () => attempt(() => actions.askPermission()) },
    ],
    inexact: [
      {
        label: t('reminders.openSetting'),
        onPress: () => attempt(() => actions.askForExactTimes(), 'exact'),
      },
    ],
    denied: [],
  };

  return (
    <Screen title={t('reminders.title')}>
      <View style={styles.column}>
        {permission && permission !== 'granted' && (
          <View style={styles.notice}>
            <Banner
              icon="reminderOff"
              message={t(`reminders.${permission}`)}
              actions={remedies[permission]}
            />
          </View>
        )}
        {lists && rows.length === 0 ? (
          <EmptyState icon="reminder" title={t('reminders.none')} advice={t('reminders.advice')} />
        ) : (
          <FlashList
            testID="reminders"
            data={rows}
            getItemType={(row) => typeof row}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) =>
              typeof item === 'string' ? <ListHeading title={item} /> : <Reminder note={item} />
            }
          />
        )}
      </View>
    </Screen>
  );
}

function Reminder({ note }: { note: NoteSummary }) {
  const { t } = useTranslation();
  const actions = useReminderActions();
  const { id, isTodo, dueAt, reminderAt, recurrence } = note;
  const title = note.name || t('note.untitled');
  const facts = [
    reminderAt && t('reminders.at', { date: dayAndTime(reminderAt) }),
    isTodo && dueAt && t('note.due', { date: dayAndTime(dueAt) }),
    isTodo && recurrence && describeRule(t, recurrence),
  ];
  return (
    <View style={styles.reminder}>
      <View style={styles.mark}>{isTodo ? <TodoBox note={note} /> : <Icon name="reminder" />}</View>
      <Row
        label={title}
        detail={facts.filter(Boolean).join(' · ')}
        onPress={() => followToNote({}, id)}
        style={styles.note}
      />
      <IconButton
        icon="snooze"
        label={t('reminders.snoozeNote', { title })}
        onPress={(event) => actions.offerSnooze(note, event)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.measure,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
  },
  notice: { paddingHorizontal: space.sm },
  reminder: { flexDirection: 'row', alignItems: 'center' },
  mark: { width: size.target, alignItems: 'center' },
  note: { flex: 1 },
});
