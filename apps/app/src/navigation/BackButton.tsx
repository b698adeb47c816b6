import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { goBack, type Place } from './places';

export function BackButton({ place }: { place?: Place }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="back" label={t('common.back')} onPress={() => goBack(place)} />;
}
