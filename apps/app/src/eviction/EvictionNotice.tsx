import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useConnection, useCore, useSettings } from '../core/hooks';
import { keeping } from '../platform/keeping';
import { Banner } from '../ui/Banner';
import type { ButtonProps } from '../ui/Button';
import { useToast } from '../ui/toast';

/** Null while the notes are safe from being erased, or this is not known yet. */
function useRisk(): { remedy: ButtonProps } | null {
  const { t } = useTranslation();
  const { attempt } = useAttempt();
  const toast = useToast();
  const { data: isAssured, refetch } = useQuery({
    queryKey: ['keeping'],
    queryFn: keeping.isAssured,
    throwOnError: false,
  });
  if (isAssured !== false) return null;
  const { ask } = keeping;
  if (!ask)
    return { remedy: { label: t('eviction.export'), onPress: () => router.push('/transfer') } };
  const askToKeep = async () => {
    toast({ message: t((await ask()) ? 'eviction.granted' : 'eviction.refused') });
    await refetch();
  };
  return { remedy: { label: t('eviction.ask'), onPress: () => attempt(askToKeep) } };
}

/** Above a list: tells someone whose notes are nowhere else, until they have taken note. */
export function EvictionNotice(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useCore();
  const { attempt } = useAttempt();
  const { knowsOfEviction } = useSettings();
  const connection = useConnection();
  const risk = useRisk();
  if (!risk || connection || knowsOfEviction) return null;
  const dismiss = {
    label: t('eviction.dismiss'),
    onPress: () => attempt(() => settings.update({ knowsOfEviction: true })),
  };
  return <Banner message={t('eviction.local')} actions={[risk.remedy, dismiss]} />;
}

/** In Settings, for as long as it is true. With a server it shows only if the browser can be asked. */
export function EvictionStatus(): ReactNode {
  const { t } = useTranslation();
  const connection = useConnection();
  const risk = useRisk();
  if (!risk || (connection && !keeping.ask)) return null;
  const message = t(connection ? 'eviction.connected' : 'eviction.local');
  return <Banner message={message} actions={[risk.remedy]} />;
}
