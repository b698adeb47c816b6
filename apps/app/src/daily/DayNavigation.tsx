import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLive } from '../core/hooks';
import { dayInWords } from '../i18n/dates';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { useOpenDay } from './use-open-day';

/** Leafs through the days that have a note, and leads to the calendar for those that have none. */
export function DayNavigation({ day }: { day: string }): ReactNode {
  const { t } = useTranslation();
  const openDay = useOpenDay();
  const around = useLive({
    key: ['days around', day],
    topics: ['note'],
    read: (core) => core.daily.around(day),
  });
  const step = (side: 'previous' | 'next') => (
    <IconButton
      icon={side === 'next' ? 'later' : 'earlier'}
      label={t(`daily.${side}`)}
      disabled={!around?.[side]}
      onPress={() => openDay(around?.[side] ?? day)}
    />
  );
  return (
    <View style={styles.navigation}>
      <Chip
        icon="calendar"
        label={dayInWords(day)}
        onPress={() => router.navigate({ pathname: '/daily', params: { day } })}
      />
      {step('previous')}
      {step('next')}
    </View>
  );
}

const styles = StyleSheet.create({ navigation: { flexDirection: 'row', flexShrink: 1 } });
