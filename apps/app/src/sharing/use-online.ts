import { hasCode } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useToast } from '../ui/toast';

/** Runs work that needs the server now. The usual words for being offline would say that it is kept for later. */
export function useOnline(): (work: () => Promise<void>) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  return (work) =>
    work().catch((error: unknown) => {
      if (!hasCode(error, 'offline')) throw error;
      toast({ message: t('sharing.offline') });
    });
}
