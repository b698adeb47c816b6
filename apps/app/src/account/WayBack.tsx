import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../core/hooks';
import { goBack } from '../navigation/places';
import { Bar } from '../ui/Bar';
import { IconButton } from '../ui/IconButton';

/** The bar of a screen that can be opened by its address before there is a list to go back to. */
export function WayBack(): ReactNode {
  const { t } = useTranslation();
  const { isWelcomed } = useSettings();
  const leave = () => (isWelcomed || router.canGoBack() ? goBack() : router.replace('/welcome'));
  return <Bar leading={<IconButton icon="back" label={t('common.back')} onPress={leave} />} />;
}
