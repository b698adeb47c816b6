import type { Selection } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useSession } from '../core/hooks';
import { useConfirm } from '../dialogs/confirm';
import type { MenuItem } from '../dialogs/menu';
import { idsOf, isOwn, mayTrash, partly, type Held } from '../sharing/rights';
import { useToast } from '../ui/toast';

export interface TrashActions {
  put(selection: Selection): Promise<void>;
  restore(selection: Selection): Promise<void>;
  empty(): Promise<void>;
  /** Restore and Delete permanently, as far as the user may. `onGone` runs once they have left Trash. */
  menuItems(kind: 'note' | 'notebook', items: Held[], onGone?: () => void): MenuItem[];
}

export function useTrashActions(): TrashActions {
  const { t } = useTranslation();
  const { core, drafts } = useSession();
  const toast = useToast();
  const confirm = useConfirm();
  const { attemptAlways } = useAttempt();
  const { trash } = core;

  async function restore(selection: Selection) {
    await trash.restore(selection);
    toast({ message: t('trash.restored') });
  }

  /** Adds to a warning that others lose these too, if they do. */
  const warnOf = (items: Held[], warning: string) =>
    items.some(({ spaceId }) => spaceId) ? `${warning} ${t('trash.membersLose')}` : warning;

  return {
    restore,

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
      // A sync may put more in Trash while the question is open, which the user has not seen.
      const notes = await core.notes.list({ scope: { kind: 'trash' } });
      const notebooks = await trash.listNotebooks();
      const all = [...notes, ...notebooks];
      const own = all.filter(isOwn);
      const isPartial = own.length < all.length;
      if (isPartial && own.length === 0) {
        toast({ message: t('trash.othersStay') });
        return;
      }
      const warning = warnOf(own, t('trash.emptyMessage'));
      const question = {
        title: t('trash.emptyTitle'),
        message: isPartial ? `${warning}\n\n${t('trash.othersStay')}` : warning,
        action: t('trash.empty'),
      };
      if (!(await confirm(question))) return;
      await trash.deleteForever({
        noteIds: idsOf(notes.filter(isOwn)),
        notebookIds: idsOf(notebooks.filter(isOwn)),
      });
    },

    menuItems(kind, items, onGone) {
      const select = (some: Held[]): Selection =>
        kind === 'note' ? { noteIds: idsOf(some) } : { notebookIds: idsOf(some) };
      const [restorable, own] = [items.filter(mayTrash), items.filter(isOwn)];
      const restoring: MenuItem = {
        label: t('trash.restore'),
        detail: partly(t, restorable, items),
        icon: 'restore',
        run: () => restore(select(restorable)).then(onGone),
      };
      const deleting: MenuItem = {
        label: t('trash.deleteForever'),
        detail: partly(t, own, items),
        icon: 'trash',
        isDanger: true,
        async run() {
          const question = {
            title: t('trash.deleteTitle'),
            message: warnOf(own, t('trash.deleteMessage')),
            action: t('trash.deleteForever'),
          };
          if (await confirm(question)) await trash.deleteForever(select(own)).then(onGone);
        },
      };
      if (own.length > 0) return [restoring, deleting];
      // An empty menu would explain nothing.
      const refusal = { label: t('trash.readOnly'), disabled: true, run: () => undefined };
      return [restorable.length > 0 ? restoring : refusal];
    },
  };
}
