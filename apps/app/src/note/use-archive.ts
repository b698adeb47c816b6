import type { NoteSummary } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { idsOf } from '../sharing/rights';
import { useToast } from '../ui/toast';

/** Puts notes in Archive or takes them out, with Undo. */
export function useArchive(): (notes: NoteSummary[], archived: boolean) => Promise<void> {
  const { t } = useTranslation();
  const core = useCore();
  const toast = useToast();
  const { attemptAlways } = useAttempt();
  return async (notes, archived) => {
    // Undo must leave alone those that were so already.
    const ids = idsOf(notes.filter((note) => note.archived !== archived));
    await core.notes.setArchived(ids, archived);
    toast({
      message: t(archived ? 'archive.putDone' : 'archive.takeOutDone'),
      action: {
        label: t('common.undo'),
        onPress: () => attemptAlways(() => core.notes.setArchived(ids, !archived)),
      },
    });
  };
}
