import { addDays, localDate, startOfDay, WEEKDAYS } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayInWords, monthInWords, weekdayName } from '../i18n/dates';
import { themedStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  /** YYYY-MM. Days are YYYY-MM-DD throughout, so no time zone can shift them. */
  month: string;
  onMonth: (month: string) => void;
  chosen?: string;
  /** The days that have a note. */
  marked?: (string | null)[];
  onPick: (day: string) => void;
}

export const monthOf = (day: string): string => day.slice(0, 7);

export function Calendar({ month, onMonth, chosen, marked = [], onPick }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [first, today] = [`${month}-01`, localDate(new Date())];
  const monday = addDays(first, -((startOfDay(first).getDay() + 6) % 7));
  // Always six weeks, so that the arrows stay under the finger from month to month.
  const weeks = Array.from({ length: 6 }, (_, week) =>
    WEEKDAYS.map((_name, weekday) => addDays(monday, week * 7 + weekday)),
  );

  const cell = (day: string) => {
    const [isMarked, name] = [marked.includes(day), dayInWords(day)];
    const isStressed = day === today || day === chosen;
    return (
      <Touchable
        key={day}
        aria-label={isMarked ? t('daily.withNote', { day: name }) : name}
        accessibilityState={{ selected: day === chosen }}
        aria-pressed={day === chosen}
        isActive={day === chosen}
        onPress={() => onPick(day)}
        style={styles.cell}
      >
        <Text
          variant={isStressed ? 'strong' : 'body'}
          color={isStressed ? 'accent' : monthOf(day) === month ? 'text' : 'muted'}
        >
          {Number(day.slice(8))}
        </Text>
        {isMarked && <View style={styles.dot} />}
      </Touchable>
    );
  };

  return (
    <View>
      <View style={styles.line}>
        <Text variant="strong" aria-live="polite" style={styles.month}>
          {monthInWords(month)}
        </Text>
        <IconButton
          icon="earlier"
          label={t('calendar.previous')}
          onPress={() => onMonth(monthOf(addDays(first, -1)))}
        />
        <IconButton
          icon="later"
          label={t('calendar.next')}
          onPress={() => onMonth(monthOf(addDays(first, 31)))}
        />
      </View>
      <View style={styles.line} aria-hidden>
        {WEEKDAYS.map((day) => (
          <Text key={day} variant="caption" color="muted" style={styles.weekday}>
            {weekdayName(day, 'short')}
          </Text>
        ))}
      </View>
      {weeks.map((days) => (
        <View key={days[0]} style={styles.line}>
          {days.map(cell)}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, paddingStart: space.md },
  weekday: { flex: 1, paddingVertical: space.xs, textAlign: 'center' },
  cell: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    bottom: space.xs,
    width: space.xs + 1,
    height: space.xs + 1,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
