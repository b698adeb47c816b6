import type { TagMerge } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useToast } from '../ui/toast';

/** Says that two tags have become one, if they have, and offers Undo. */
export function useAnnounceMerge(): (merge: TagMerge | null, onUndone?: () => void) => void {
  const { t } = useTranslation();
  const toast = useToast();
  const { attemptAlways } = useAttempt();
  return (merge, onUndone) => {
    if (!merge) return;
    const { from, into, undo } = merge;
    toast({
      message: t('tags.merged', { from, into }),
      action: {
        label: t('common.undo'),
        onPress: () => attemptAlways(() => undo().then(onUndone)),
      },
    });
  };
}
