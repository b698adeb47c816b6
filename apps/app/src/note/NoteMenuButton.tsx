import type { NoteSummary } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { menuGroup, useMenu, type MenuItem } from '../dialogs/menu';
import type { Place } from '../navigation/places';
import { IconButton } from '../ui/IconButton';
import { useLeaveNote } from '../workspace/use-leave-note';
import { useNoteActions } from './use-note-actions';

interface Props {
  note: NoteSummary;
  place?: Place;
  /** What only this screen can do with the note, for the second half of the menu. */
  listTools?: () => MenuItem[];
}

/** The menu of the note that a screen shows. The screen closes if the note goes. */
export function NoteMenuButton({ note, place, listTools }: Props): ReactNode {
  const { t } = useTranslation();
  const menu = useMenu();
  const leave = useLeaveNote(place);
  const actions = useNoteActions();

  const open = (event: GestureResponderEvent) => {
    const items = actions.menuItems([note], (to) => {
      if (to === 'elsewhere') leave();
    });
    menu(
      note.name || t('note.untitled'),
      [
        ...menuGroup(items.filter(({ isDanger }) => !isDanger)),
        ...(listTools?.() ?? []),
        ...items.filter(({ isDanger }) => isDanger),
      ],
      event,
    );
  };
  return <IconButton icon="more" label={t('note.actions')} onPress={open} />;
}
