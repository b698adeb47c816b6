import { hasFixedId, type Notebook } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useCore } from '../core/hooks';
import type { MenuItem } from '../dialogs/menu';
import { oneLine, usePrompt } from '../dialogs/prompt';
import { useDrawer } from '../navigation/drawer';
import { showList } from '../navigation/places';
import { isBorrowed, mayMove, mayTrash } from '../sharing/rights';
import { useShareSheet } from '../sharing/share-sheet';
import { useEnding } from '../sharing/use-ending';
import { useExportItem } from '../transfer/use-export-item';
import { useTrashActions } from '../trash/use-trash-actions';
import { useMove } from './use-move';

export interface NotebookActions {
  /** Asks for a name, and shows the new notebook. */
  create(parentId?: string): void;
  menuItems(notebook: Notebook): MenuItem[];
}

export function useNotebookActions(): NotebookActions {
  const { t } = useTranslation();
  const { notebooks } = useCore();
  const trash = useTrashActions();
  const prompt = usePrompt();
  const setDrawer = useDrawer();
  const exportItem = useExportItem();
  const move = useMove();
  const share = useShareSheet();
  const ending = useEnding();

  const create: NotebookActions['create'] = (parentId) =>
    void prompt({
      title: t('notebooks.new'),
      action: t('common.create'),
      fields: oneLine(t),
      async submit({ text }) {
        showList({ notebook: await notebooks.create(text, parentId) });
        setDrawer(false);
      },
    });

  const menuItems: NotebookActions['menuItems'] = (notebook) => {
    const { id, title, role } = notebook;
    const mayEdit = role !== 'read';
    const items: (MenuItem | false)[] = [
      !hasFixedId(id) && {
        label: t('sharing.shareNotebook'),
        icon: 'invite',
        run: () => share('notebook', notebook),
      },
      mayEdit && { label: t('notebooks.newInside'), icon: 'newNotebook', run: () => create(id) },
      mayEdit && {
        label: t('common.rename'),
        icon: 'edit',
        run: () =>
          prompt({
            title: t('common.rename'),
            action: t('common.rename'),
            fields: oneLine(t, title),
            submit: ({ text }) => notebooks.rename(id, text),
          }),
      },
      mayMove(notebook) && {
        label: t('notebooks.moveTo'),
        icon: 'move',
        run: () => move.notebook(notebook),
      },
      exportItem({ kind: 'notebook', id }, title),
      isBorrowed(notebook) && ending.leaveItem('notebook', [id], () => showList({})),
      mayTrash(notebook) && {
        label: t('trash.put'),
        icon: 'trash',
        isDanger: true,
        run() {
          // First, so that a long move does not pull the user away from wherever they go next.
          showList({});
          return trash.put({ notebookIds: [id] });
        },
      },
    ];
    return items.filter((item) => item !== false);
  };

  return { create, menuItems };
}
