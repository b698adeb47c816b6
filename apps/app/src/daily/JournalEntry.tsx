import { localDate, startOfDay, WEEKDAYS, type DailyNote } from '@shn/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLive } from '../core/hooks';
import { weekdayName } from '../i18n/dates';
import { useShowNote } from '../navigation/places';
import { Progress } from '../note-row/Fact';
import { Thumbnail } from '../note-row/Thumbnail';
import { size, space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MOST_LINES = 6;

/** One day of the journal: its date in the margin, beside the start of its text. */
export const JournalEntry = memo(function JournalEntry({ id, day }: DailyNote): ReactNode {
  const { t } = useTranslation();
  const showNote = useShowNote();
  const entry = useLive({
    key: ['journal entry', id],
    topics: ['note', 'files'],
    read: (core) => core.daily.entry(id),
  });
  const date = startOfDay(day);
  const weekday = WEEKDAYS[(date.getDay() + 6) % 7];
  const isToday = day === localDate(new Date());
  const title = entry?.note.title === day ? '' : entry?.note.title;
  const isBlank = entry?.lines.length === 0 && !entry.note.pictureId;

  return (
    <Touchable onPress={() => showNote({ id, day })} style={styles.entry}>
      <View style={styles.date}>
        <Text variant="heading" color={isToday ? 'accent' : 'text'}>
          {date.getDate()}
        </Text>
        <Text variant="caption" color={isToday ? 'accent' : 'muted'} numberOfLines={1}>
          {weekday && weekdayName(weekday, 'short')}
        </Text>
      </View>
      <View style={styles.text}>
        {!!title && <Text variant="strong">{title}</Text>}
        {isBlank && <Text color="muted">{t('daily.blank')}</Text>}
        {!!entry?.lines.length && <Text numberOfLines={MOST_LINES}>{entry.lines.join('\n')}</Text>}
        {entry && <Progress note={entry.note} />}
      </View>
      {entry?.note.pictureId && <Thumbnail fileId={entry.note.pictureId} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    marginHorizontal: space.sm,
    padding: space.md,
  },
  date: { minWidth: size.thumbnail - space.md, alignItems: 'flex-start' },
  text: { flex: 1, gap: space.xs, paddingTop: 2 },
});
