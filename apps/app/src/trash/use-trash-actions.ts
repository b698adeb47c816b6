import type { Selection } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useSession } from '../core/hooks';
import { useConfirm } from '../dialogs/confirm';
import type { MenuItem } from '../dialogs/menu';
import { useToast } from '../ui/toast';

export interface TrashActions {
  put(selection: Selection): Promise<void>;
  empty(): Promise<void>;
  /** Restore and Delete permanently. `onGone` runs once the selection has left Trash. */
  menuItems(selection: Selection, onGone?: () => void): [MenuItem, MenuItem];
}

export function useTrashActions(): TrashActions {
  const { t } = useTranslation();
  const { core, drafts } = useSession();
  const toast = useToast();
  const confirm = useConfirm();
  const { attemptAlways } = useAttempt();
  const { trash } = core;

  return {
    async put(selection) {
      // A save that came after would count as an edit, and bring the note back.
      await drafts.saveAll();
      await trash.put(selection);
      toast({
        message: t('trash.moved', { count: selection.noteIds?.length ?? 1 }),
        action: {
          label: t('common.undo'),
          onPress: () => attemptAlways(() => trash.restore(selection)),
        },
      });
    },

    async empty() {
      const question = {
        title: t('trash.emptyTitle'),
        message: t('trash.emptyMessage'),
        action: t('trash.empty'),
      };
      // A sync may put more in Trash while the question is open, which the user has not seen.
      const notes = await core.notes.list({ scope: { kind: 'trash' } });
      const notebooks = await trash.listNotebooks();
      if (!(await confirm(question))) return;
      await trash.deleteForever({
        noteIds: notes.map(({ id }) => id),
        notebookIds: notebooks.map(({ id }) => id),
      });
    },

    menuItems: (selection, onGone) => [
      {
        label: t('trash.restore'),
        icon: 'restore',
        async run() {
          await trash.restore(selection);
          toast({ message: t('trash.restored') });
          onGone?.();
        },
      },
      {
        label: t('trash.deleteForever'),
        icon: 'trash',
        isDanger: true,
        async run() {
          const question = {
            title: t('trash.deleteTitle'),
            message: t('trash.deleteMessage'),
            action: t('trash.deleteForever'),
          };
          if (await confirm(question)) await trash.deleteForever(selection).then(onGone);
        },
      },
    ],
  };
}
