import { localDate } from '@shn/core';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { Calendar, monthOf } from '../calendar/Calendar';
import { useCore, useLive } from '../core/hooks';
import { useShowNote, type Place } from '../navigation/places';
import { Screen } from '../navigation/Screen';
import { size, space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Journal } from './Journal';
import { useOpenDay } from './use-open-day';

export function DailyScreen(): ReactNode {
  const { t } = useTranslation();
  const { templates } = useCore();
  const { attempt } = useAttempt();
  const hasRoomBeside = useWindowDimensions().width >= WIDTH_FOR_BOTH;
  const openDay = useOpenDay();
  const showNote = useShowNote();
  const { day } = useLocalSearchParams<Place>();
  const [month, setMonth] = useState(() =>
    monthOf(day && Date.parse(day) ? day : localDate(new Date())),
  );
  const days = useLive({
    key: ['days'],
    topics: ['note', 'filing', 'sync'],
    read: (core) => core.daily.list(),
  });
  const editTemplate = () =>
    attempt(async () => showNote({ id: await templates.openDaily(DAILY_TEMPLATE) }));

  // The feed runs back in time from the month that the calendar shows.
  const shown = useMemo(() => days?.filter((it) => monthOf(it.day) <= month), [days, month]);
  const calendar = (
    <View style={styles.calendar}>
      <Calendar
        month={month}
        onMonth={setMonth}
        marked={days?.map((it) => it.day)}
        onPick={openDay}
      />
      <Button kind="primary" label={t('daily.openToday')} onPress={() => openDay()} />
    </View>
  );

  return (
    <Screen
      title={t('daily.title')}
      actions={<IconButton icon="template" label={t('templates.daily')} onPress={editTemplate} />}
    >
      {hasRoomBeside ? (
        <View style={styles.sides}>
          <ScrollView style={styles.beside}>{calendar}</ScrollView>
          <View style={styles.feed}>
            {/* Another month starts at its top. */}
            <Journal key={month} days={shown} />
          </View>
        </View>
      ) : (
        <Journal days={shown} header={calendar} />
      )}
    </Screen>
  );
}

/** In a narrower window the feed would be too thin to read, and goes below the calendar. */
const WIDTH_FOR_BOTH = size.sidebar + size.list + size.narrowestNote;
const DAILY_TEMPLATE = '## {{date:dddd D MMMM}}\n\n';

const styles = StyleSheet.create({
  sides: { flex: 1, flexDirection: 'row' },
  beside: { flexGrow: 0, width: size.list },
  feed: { flex: 1, maxWidth: size.measure },
  calendar: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.xl },
});
