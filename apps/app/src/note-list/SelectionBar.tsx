import type { NoteScope } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore, useLive } from '../core/hooks';
import { useMenu } from '../dialogs/menu';
import { useNoteActions } from '../note/use-note-actions';
import { Bar } from '../ui/Bar';
import { IconButton } from '../ui/IconButton';
import type { NoteSelection } from './use-selection';

export function SelectionBar({
  scope,
  selection,
}: {
  scope: NoteScope;
  selection: NoteSelection;
}): ReactNode {
  const { t } = useTranslation();
  const core = useCore();
  const { attempt } = useAttempt();
  const menu = useMenu();
  const actions = useNoteActions();
  const ids = [...(selection.ids ?? [])];
  const notes = useLive({
    key: ['selection', ids],
    topics: ['note', 'filing', 'sync'],
    read: () => core.notes.describe(ids),
  });
  const title = t('list.selected', { count: ids.length });
  const selectAll = async () =>
    selection.set((await core.notes.list({ scope })).map(({ id }) => id));

  return (
    <Bar
      title={title}
      leading={
        <IconButton icon="close" label={t('list.stopSelecting')} onPress={() => selection.stop()} />
      }
    >
      <IconButton icon="select" label={t('list.selectAll')} onPress={() => attempt(selectAll)} />
      <IconButton
        icon="more"
        label={t('list.selectionActions')}
        disabled={!notes?.length}
        onPress={(event) =>
          menu(
            title,
            actions.menuItems(notes ?? [], () => selection.stop()),
            event,
          )
        }
      />
    </Bar>
  );
}
