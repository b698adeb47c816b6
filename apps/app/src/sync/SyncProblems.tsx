import type { SyncStanding } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { useStuckFiles, useSyncStanding } from './queries';

/** A full quota can hold up thousands, for one and the same reason. */
const MOST_SHOWN = 20;

/** Each note and file that sync has stepped over, and why. */
export function SyncProblems(): ReactNode {
  const { t } = useTranslation();
  const explain = ({ problem, owner }: SyncStanding['problems'][number]) =>
    problem === 'quota-exceeded' && owner
      ? t('sync.ownerIsFull', { owner })
      : t(`sync.problem.${problem}`);
  const rows = [
    ...(useSyncStanding()?.problems ?? []).map((item) => ({ ...item, cause: explain(item) })),
    ...useStuckFiles().map(({ id, filename: name, state }) => ({
      id,
      title: name,
      cause: t(`attachments.${state === 'too-large' ? 'tooLarge' : state}`, { name }),
    })),
  ];
  return rows.slice(0, MOST_SHOWN).map(({ id, title, cause }) => (
    <View key={id}>
      <Text variant="label">{title ?? t('sync.unknownItem')}</Text>
      <Text variant="small" color="muted">
        {cause}
      </Text>
    </View>
  ));
}
