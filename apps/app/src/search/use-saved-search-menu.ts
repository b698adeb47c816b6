import type { SavedSearch } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useCore } from '../core/hooks';
import { useAttempt } from '../core/use-attempt';
import type { MenuItem } from '../dialogs/menu';
import { usePrompt } from '../dialogs/prompt';
import { useToast } from '../dialogs/toast';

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
