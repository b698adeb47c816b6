import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { offerShortcuts } from '../platform/shortcuts';

export function useShortcuts(): void {
  const { t } = useTranslation();
  useEffect(() => {
    const titles = {
      note: t('list.newNote'),
      todo: t('list.newTodo'),
      today: t('daily.openToday'),
    };
    return offerShortcuts(titles, (kind) => router.push({ pathname: '/new', params: { kind } }));
  }, [t]);
}
