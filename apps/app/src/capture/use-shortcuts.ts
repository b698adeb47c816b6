import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { offerShortcuts } from '../platform/shortcuts';

export function useShortcuts(): void {
  const { t } = useTranslation();
  useEffect(() => {
    offerShortcuts({
      note: t('list.newNote'),
      todo: t('list.newTodo'),
      today: t('daily.openToday'),
    });
  }, [t]);
}
