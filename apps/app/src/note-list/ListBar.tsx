import { NOTE_SORTS } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { useCore, useSettings } from '../core/hooks';
import { useOpenDay } from '../daily/use-open-day';
import { useTemplateMenu } from '../daily/use-template-menu';
import { useMenu, type MenuItem } from '../dialogs/menu';
import { useDrawer } from '../navigation/drawer';
import type { Place } from '../navigation/places';
import { useNotebooks, useWhyClosed } from '../notebooks/queries';
import { useNotebookActions } from '../notebooks/use-notebook-actions';
import { useSavedSearches } from '../search/queries';
import { useSavedSearchMenu } from '../search/use-saved-search-menu';
import { useTag } from '../tags/queries';
import { useTagMenu } from '../tags/use-tag-menu';
import { useIsWide } from '../theme/theme';
import { useTrashActions } from '../trash/use-trash-actions';
import { Bar } from '../ui/Bar';
import { IconButton } from '../ui/IconButton';
import { useNewNote } from './use-new-note';

export function ListBar({ place, onSelect }: { place: Place; onSelect: () => void }): ReactNode {
  const { t } = useTranslation();
  const { settings } = useCore();
  const { sort } = useSettings();
  const isWide = useIsWide();
  const menu = useMenu();
  const setDrawer = useDrawer();
  const newNote = useNewNote(place);
  const trash = useTrashActions();
  const notebookActions = useNotebookActions();
  const notebook = useNotebooks()?.find(({ id }) => id === place.notebook);
  const tag = useTag(place.tag);
  const saved = useSavedSearches().find(({ query }) => query === place.search);
  const savedMenu = useSavedSearchMenu();
  const fromTemplate = useTemplateMenu(place);
  const openDay = useOpenDay();
  const tagMenu = useTagMenu();
  const isTrash = place.view === 'trash';
  const canAdd = !useWhyClosed(place.notebook) && !isTrash && place.view !== 'archive';
  const title =
    place.notebook || place.tag
      ? ((notebook ?? tag)?.title ?? '')
      : (saved?.title ?? t(`places.${place.view ?? 'all'}`));

  const openMenu = (event: GestureResponderEvent) => {
    const select: MenuItem = { label: t('list.select'), icon: 'select', run: onSelect };
    const sorts = NOTE_SORTS.map((order): MenuItem => ({
      label: t(`list.sort.${order}`),
      icon: 'sort',
      isChecked: order === sort,
      run: () => settings.update({ sort: order }),
    }));
    const items: MenuItem[] = isTrash
      ? [
          select,
          { label: t('trash.empty'), icon: 'trash', isDanger: true, run: () => trash.empty() },
        ]
      : [
          ...(canAdd ? [fromTemplate] : []),
          select,
          ...(saved ? savedMenu(saved) : sorts),
          ...(notebook ? notebookActions.menuItems(notebook) : []),
          ...(tag ? tagMenu(tag) : []),
        ];
    menu(title, items, event);
  };

  return (
    <Bar
      title={title}
      leading={
        !isWide && (
          <IconButton icon="menu" label={t('places.sidebar')} onPress={() => setDrawer(true)} />
        )
      }
    >
      <IconButton icon="more" label={t('list.actions')} onPress={openMenu} />
      {!isTrash && !isWide && (
        <IconButton icon="today" label={t('daily.openToday')} onPress={() => openDay()} />
      )}
      {canAdd && (
        <IconButton icon="newTodo" label={t('list.newTodo')} onPress={() => newNote('todo')} />
      )}
      {canAdd && isWide && (
        <IconButton
          icon="newNote"
          color="accent"
          label={t('list.newNote')}
          onPress={() => newNote('note')}
        />
      )}
    </Bar>
  );
}
