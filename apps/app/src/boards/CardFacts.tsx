import type { NoteDetails } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPast, shortDate } from '../i18n/dates';
import { size, space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** When a card's note is due, and its tags besides the one that the column already names. */
export function CardFacts({ note, column }: { note: NoteDetails; column: string }): ReactNode {
  const { t } = useTranslation();
  const dueAt = note.isTodo && !note.todoDone && note.dueAt;
  const tags = note.tags.filter(({ title }) => title !== column);
  if (!dueAt && !note.reminderAt && tags.length === 0) return null;
  return (
    <View style={styles.facts}>
      {!!dueAt && (
        <Text variant="caption" color={isPast(dueAt) ? 'danger' : 'muted'} selectable={false}>
          {t('note.due', { date: shortDate(dueAt) })}
        </Text>
      )}
      {!!dueAt && !!note.recurrence && (
        <Icon name="repeat" label={t('repeat.title')} size={size.smallIcon} />
      )}
      {!!note.reminderAt && (
        <Icon name="reminder" label={t('reminders.one')} size={size.smallIcon} />
      )}
      {tags.map(({ id, title }) => (
        <Text key={id} variant="caption" color="accent" numberOfLines={1} selectable={false}>
          #{title}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginTop: space.xs,
  },
});
