import type { SavedSearch } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useCore } from '../core/hooks';
import { useAttempt } from '../core/use-attempt';
import type { MenuItem } from '../dialogs/menu';
import { usePrompt } from '../dialogs/prompt';
import { useToast } from '../dialogs/toast';

export function useSavedSearchMenu(): (saved: SavedSearch) => MenuItem[] {
  const { t } = useTranslation();
  const { search } = useCore();
  const prompt = usePrompt();
  const toast = useToast();
  const attempt = useAttempt();
  return ({ id, title, query }) => [
    {
      label: t('common.rename'),
      icon: 'edit',
      run: () =>
        prompt({
          title: t('common.rename'),
          label: t('common.name'),
          action: t('common.rename'),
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
