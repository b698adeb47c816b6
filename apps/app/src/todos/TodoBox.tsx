import type { NoteSummary } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useSession } from '../core/hooks';
import { dayAndTime } from '../i18n/dates';
import { isReadOnly } from '../sharing/is-read-only';
import { IconButton } from '../ui/IconButton';
import { useToast } from '../ui/toast';

export function TodoBox({
  note,
  style,
}: {
  note: NoteSummary;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const { core, drafts } = useSession();
  const { attempt } = useAttempt();
  const toast = useToast();
  const { id, name, todoDone } = note;
  const tick = async () => {
    // A repeating to-do logs the tick in its text, which must not meet unsaved typing.
    await drafts.saveAll();
    const next = await core.todos.complete(id);
    if (next) toast({ message: t('todo.movedOn', { date: dayAndTime(next) }) });
  };
  const untick = () => core.notes.setTodo(id, { todoDone: false });
  return (
    <IconButton
      role="checkbox"
      aria-checked={todoDone}
      icon={todoDone ? 'checked' : 'unchecked'}
      color={todoDone ? 'accent' : 'muted'}
      label={t('note.markDone', { title: name || t('note.untitled') })}
      disabled={isReadOnly(note)}
      onPress={() => attempt(todoDone ? untick : tick, id)}
      style={style}
    />
  );
}
