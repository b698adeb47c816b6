import type { NoteSummary } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A few small words about a note. Where room is short, only one that `mayShrink` gives way. */
export function Fact(props: { icon: IconName; text: string; mayShrink?: boolean }): ReactNode {
  return (
    <View style={[styles.fact, props.mayShrink && styles.shrinking]}>
      <Icon name={props.icon} size={size.smallIcon} />
      <Text variant="caption" color="muted" numberOfLines={1} style={styles.shrinking}>
        {props.text}
      </Text>
    </View>
  );
}

/** "4 of 6". A board's cards are written as tasks, but are no checklist. */
export function Progress({ note }: { note: NoteSummary }): ReactNode {
  const { t } = useTranslation();
  if (note.tasks === 0 || note.isBoard) return null;
  return (
    <Fact icon="task" text={t('note.progress', { done: note.tasksDone, total: note.tasks })} />
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrinking: { flexShrink: 1 },
});
