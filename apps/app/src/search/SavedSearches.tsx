import type { SavedSearch } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../core/hooks';
import { useAttempt } from '../core/use-attempt';
import { useMenu, type MenuItem } from '../dialogs/menu';
import { usePrompt } from '../dialogs/prompt';
import { useToast } from '../dialogs/toast';
import { useNoteCount } from '../note-list/queries';
import { PlaceRow } from '../sidebar/PlaceRow';
import { SidebarHeading } from '../sidebar/SidebarHeading';
import { secondaryPress } from '../ui/secondary-press';
import { useSavedSearches } from './queries';

export function SavedSearches({ activeQuery }: { activeQuery?: string }): ReactNode {
  const [{ t }, searches] = [useTranslation(), useSavedSearches()];
  return (
    <>
      {searches.length > 0 && <SidebarHeading title={t('search.saved')} />}
      {searches.map((saved) => (
        <SavedRow key={saved.id} saved={saved} isActive={saved.query === activeQuery} />
      ))}
    </>
  );
}

function SavedRow({ saved, isActive }: { saved: SavedSearch; isActive: boolean }) {
  const [menu, menuItems] = [useMenu(), useSavedSearchMenu()];
  return (
    <PlaceRow
      to={{ search: saved.query }}
      icon="savedSearch"
      title={saved.title}
      count={useNoteCount({ kind: 'search', text: saved.query })}
      isActive={isActive}
      {...secondaryPress((event) => menu(saved.title, menuItems(saved), event))}
    />
  );
}

export function useSavedSearchMenu(): (saved: SavedSearch) => MenuItem[] {
  const [{ t }, { search }, prompt] = [useTranslation(), useCore(), usePrompt()];
  const [toast, attempt] = [useToast(), useAttempt()];
  return ({ id, title, query }) => [
    {
      label: t('notebooks.rename'),
      icon: 'edit',
      run: () =>
        prompt({
          title: t('notebooks.rename'),
          label: t('notebooks.name'),
          action: t('notebooks.rename'),
          initial: title,
          submit: (name) => search.rename(id, name),
        }),
    },
    {
      label: t('search.remove'),
      icon: 'trash',
      isDanger: true,
      async run() {
        await search.remove(id);
        const onPress = () => attempt(() => search.save(title, query));
        toast({ message: t('search.removed'), action: { label: t('common.undo'), onPress } });
      },
    },
  ];
}
