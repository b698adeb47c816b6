import { useTranslation } from 'react-i18next';
import { useToast } from '../ui/toast';
import { useAttempt } from './use-attempt';

/** Says what was done, with Undo. Says nothing if there is no way back. */
export type OfferUndo = (message: string, undo: (() => Promise<unknown>) | null) => void;

export function useOfferUndo(): OfferUndo {
  const { t } = useTranslation();
  const toast = useToast();
  const { attemptAlways } = useAttempt();
  return (message, undo) => {
    if (undo)
      toast({ message, action: { label: t('common.undo'), onPress: () => attemptAlways(undo) } });
  };
}
