import type { NoteSummary } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useCore } from '../core/hooks';
import { useAttempt } from '../core/use-attempt';
import { IconButton } from '../ui/IconButton';

export function TodoBox({
  note,
  style,
}: {
  note: NoteSummary;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const [{ t }, { notes }, attempt] = [useTranslation(), useCore(), useAttempt()];
  const { id, title, todoDone, deletedAt } = note;
  return (
    <IconButton
      role="checkbox"
      aria-checked={todoDone}
      icon={todoDone ? 'checked' : 'unchecked'}
      color={todoDone ? 'accent' : 'muted'}
      label={t('note.markDone', { title: title || t('note.untitled') })}
      disabled={deletedAt !== null}
      onPress={() => attempt(() => notes.setTodo(id, { todoDone: !todoDone }))}
      style={style}
    />
  );
}
