import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerData } from '../account/use-server-data';
import { useCore } from '../core/hooks';
import { LinkRow } from '../setting-rows/LinkRow';

/** Shown to an operator, once the server has said that they are one. */
export function AdminRow(): ReactNode {
  const { t } = useTranslation();
  const { security } = useCore().account;
  const account = useServerData('account', () => security.summary()).data;
  if (!account?.isAdmin) return null;
  return (
    <LinkRow
      icon="server"
      label={t('admin.title')}
      detail={t('admin.settingsDetail')}
      to="/admin"
    />
  );
}
