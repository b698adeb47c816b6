import type { NoteSummary } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasUnsavedText } from '../sync/queries';
import { Text } from '../ui/Text';

/** Whether the open note is saved, and whether the server has it. `children` go before that. */
export function NoteState({
  note,
  children,
}: {
  note: NoteSummary;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const state = useHasUnsavedText() ? 'unsaved' : note.syncState;
  return (
    <Text variant="caption" color="muted" numberOfLines={1} testID="note-state">
      {children}
      {t(`sync.noteState.${state}`)}
    </Text>
  );
}
