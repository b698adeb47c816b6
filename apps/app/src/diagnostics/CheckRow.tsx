import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../setting-rows/LinkRow';

export function CheckRow(): ReactNode {
  const { t } = useTranslation();
  return <LinkRow icon="select" label={t('check.title')} detail={t('check.detail')} to="/check" />;
}
