import type { TagMerge } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../core/use-attempt';
import { useToast } from '../dialogs/toast';

/** Says that two tags have become one, if they have, and offers Undo. */
export function useAnnounceMerge(): (merge: TagMerge | null, onUndone?: () => void) => void {
  const { t } = useTranslation();
  const toast = useToast();
  const attempt = useAttempt();
  return (merge, onUndone) => {
    if (!merge) return;
    const { from, into, undo } = merge;
    toast({
      message: t('tags.merged', { from, into }),
      action: { label: t('common.undo'), onPress: () => attempt(() => undo().then(onUndone)) },
    });
  };
}
