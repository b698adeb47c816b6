import type { NoteSummary } from '@shn/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { useMenu } from '../dialogs/menu';
import { listOf, showBoard, useShowNote, type Place } from '../navigation/places';
import { useNoteActions, type NoteActions } from '../note/use-note-actions';
import { useHandler } from '../ui/use-handler';
import { useOpeningItems } from '../workspace/use-opening-items';
import { useTabActions } from '../workspace/use-tab-actions';
import type { NoteSelection } from './use-selection';

export interface RowActions extends Pick<NoteActions, 'swipes'> {
  press(note: NoteSummary, isOpen: boolean, event: GestureResponderEvent): void;
  openMenu(note: NoteSummary, event: GestureResponderEvent): void;
  openInNewTab(note: NoteSummary): void;
  /** What a drag of this note takes along: the selection, if it is in that. */
  carriedWith(note: NoteSummary): string[];
  toggle(note: NoteSummary): void;
}

/** What a list's rows do: one object for them all, which never changes. */
export function useRowActions(place: Place, selection: NoteSelection, found?: string): RowActions {
  const { t } = useTranslation();
  const showNote = useShowNote();
  const menu = useMenu();
  const tabs = useTabActions(place);
  const openingItems = useOpeningItems(place);
  const actions = useNoteActions();

  const press = useHandler(
    (note: NoteSummary, isOpen: boolean, { nativeEvent }: GestureResponderEvent) => {
      const { id } = note;
      const { ctrlKey, metaKey, shiftKey } = nativeEvent as Partial<
        Record<`${'ctrl' | 'meta' | 'shift'}Key`, boolean>
      >;
      if (selection.ids || ctrlKey || metaKey || shiftKey) selection.toggle(id);
      else if (note.isBoard && !note.deletedAt && !found) showBoard({ id });
      else if (!isOpen) showNote({ ...listOf(place), id, ...(found && { found }) });
    },
  );
  const openMenu = useHandler((note: NoteSummary, event: GestureResponderEvent) =>
    menu(
      note.name || t('note.untitled'),
      [...openingItems(note.id), ...actions.menuItems([note])],
      event,
    ),
  );
  const openInNewTab = useHandler(({ id }: NoteSummary) => tabs.openInNewTab(id));
  const carriedWith = useHandler(({ id }: NoteSummary) =>
    selection.ids?.has(id) ? [...selection.ids] : [id],
  );
  const toggle = useHandler(({ id }: NoteSummary) => selection.toggle(id));
  const swipes = useHandler((note: NoteSummary) => actions.swipes(note));
  return useMemo(
    () => ({ press, openMenu, openInNewTab, carriedWith, toggle, swipes }),
    [press, openMenu, openInNewTab, carriedWith, toggle, swipes],
  );
}
