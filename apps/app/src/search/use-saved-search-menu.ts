import type { SavedSearch } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import type { MenuItem } from '../dialogs/menu';
import { oneLine, usePrompt } from '../dialogs/prompt';
import { useToast } from '../ui/toast';

export function useSavedSearchMenu(): (saved: SavedSearch) => MenuItem[] {
  const { t } = useTranslation();
  const { search } = useCore();
  const prompt = usePrompt();
  const toast = useToast();
  const { attemptAlways } = useAttempt();
  return ({ id, title, query }) => [
    {
      label: t('common.rename'),
      icon: 'edit',
      run: () =>
        prompt({
          title: t('common.rename'),
          action: t('common.rename'),
          fields: oneLine(t, title),
          submit: ({ text }) => search.rename(id, text),
        }),
    },
    {
      label: t('search.remove'),
      icon: 'trash',
      isDanger: true,
      async run() {
        await search.remove(id);
        const onPress = () => attemptAlways(() => search.save(title, query));
        toast({ message: t('search.removed'), action: { label: t('common.undo'), onPress } });
      },
    },
  ];
}
