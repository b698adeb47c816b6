import { localDate } from '@shn/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { Calendar, monthOf } from '../calendar/Calendar';
import { useCore, useLive } from '../core/hooks';
import { useIsEncrypted } from '../encryption/queries';
import { useShowNote, type Place } from '../navigation/places';
import { Screen } from '../navigation/Screen';
import { NoteRow } from '../note-row/NoteRow';
import { size, space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useOpenDay } from './use-open-day';

export function DailyScreen(): ReactNode {
  const { t } = useTranslation();
  const { templates } = useCore();
  const { attempt } = useAttempt();
  const isEncrypted = useIsEncrypted();
  const openDay = useOpenDay();
  const showNote = useShowNote();
  const { day } = useLocalSearchParams<Place>();
  const [month, setMonth] = useState(() =>
    monthOf(day && Date.parse(day) ? day : localDate(new Date())),
  );
  const notes = useLive({
    key: ['month', month],
    topics: ['note', 'filing', 'sync'],
    read: (core) => core.daily.inMonth(month),
  });
  const editTemplate = () =>
    attempt(async () => showNote({ id: await templates.openDaily(DAILY_TEMPLATE) }));

  return (
    <Screen
      title={t('daily.title')}
      actions={<IconButton icon="template" label={t('templates.daily')} onPress={editTemplate} />}
    >
      <Column width={size.settings}>
        <Calendar
          month={month}
          onMonth={setMonth}
          marked={notes?.map(({ dailyDate }) => dailyDate)}
          onPick={openDay}
        />
        <Button kind="primary" label={t('daily.openToday')} onPress={() => openDay()} />
        {notes?.length === 0 && (
          <Text variant="small" color="muted" style={styles.advice}>
            {t('daily.none')}
          </Text>
        )}
        <View style={styles.notes}>
          {notes?.map((note) => (
            <NoteRow
              key={note.id}
              {...{ note, isEncrypted }}
              onPress={() => showNote({ id: note.id })}
            />
          ))}
        </View>
      </Column>
    </Screen>
  );
}

const DAILY_TEMPLATE = '## {{date:dddd D MMMM}}\n\n';

const styles = StyleSheet.create({
  advice: { textAlign: 'center' },
  notes: { marginHorizontal: -space.sm },
});
